import { getLocale } from "../../i18n/locale";
import { press } from "./screens";

/** Chooses the site Rampur and a window on the New cycle screen. */
export async function chooseWindow(start, end) {
  await press("Site", "Rampur", "Dates", getLocale("en").formatDateRange(start, end));
}
