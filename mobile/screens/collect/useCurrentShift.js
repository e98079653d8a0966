import { getBusinessDate, getShift } from "@doodhbahi/domain/dates";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useAccount } from "../../hooks/useAccount";
import { useNow } from "../../hooks/useToday";
import { selectCurrentSite, selectShiftChoice } from "../../store/counter";

/** After this long without a save, a chosen date and shift give way to the clock's again. */
const SHIFT_CHOICE_LIFETIME_MS = 60 * 60 * 1000;

/** Returns the `site` and the `shiftKey` (`{ site_id, date, shift }`) that new entries belong to. */
export function useCurrentShift() {
  const now = useNow();
  const { utc_offset_minutes } = useAccount().organisation;
  const site = useSelector(selectCurrentSite);
  const choice = useSelector(selectShiftChoice);

  const clockShift = {
    date: getBusinessDate(now, utc_offset_minutes),
    shift: getShift(now, utc_offset_minutes),
  };
  const { date, shift } =
    choice && now - choice.lastUsedAtMs < SHIFT_CHOICE_LIFETIME_MS ? choice : clockShift;
  const shiftKey = useMemo(() => ({ site_id: site?.id, date, shift }), [site?.id, date, shift]);
  return { site, shiftKey, isOffClock: date !== clockShift.date || shift !== clockShift.shift };
}
