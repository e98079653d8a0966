import { SHIFTS, SITE_TYPES } from "@doodhbahi/domain/constants";
import { useLocale } from "../hooks/useLocale";
import { useSites } from "../hooks/useSites";
import { buildOptions } from "../utils/labels";
import { FilterChip } from "./Chips";

/** Renders nothing for a user with one site. */
export function SiteFilter(props) {
  const { t } = useLocale();
  const { siteOptions } = useSites();
  if (siteOptions.length < 2) return null;
  return (
    <FilterChip
      title={t("fields.site_id")}
      allLabel={t("filters.allSites")}
      options={siteOptions}
      {...props}
    />
  );
}

export function SiteTypeFilter(props) {
  const { t } = useLocale();
  return (
    <FilterChip
      title={t("sites.type")}
      allLabel={t("filters.allTypes")}
      options={buildOptions(SITE_TYPES, (type) => t(`siteTypes.${type}`))}
      {...props}
    />
  );
}

export function ShiftFilter(props) {
  const { t } = useLocale();
  return (
    <FilterChip
      title={t("fields.shift")}
      allLabel={t("filters.bothShifts")}
      options={buildOptions(SHIFTS, (shift) => t(`shifts.${shift}`))}
      {...props}
    />
  );
}
