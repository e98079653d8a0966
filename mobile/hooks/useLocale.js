import { useSelector } from "react-redux";
import { getLocale } from "../i18n/locale";
import { selectActiveAccount } from "../store/session";

/** Returns `t` and the formatters of the current language and organisation. */
export function useLocale() {
  return useSelector((state) =>
    getLocale(state.settings.language, selectActiveAccount(state)?.organisation),
  );
}
