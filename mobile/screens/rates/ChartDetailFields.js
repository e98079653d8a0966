import { MILK_TYPES } from "@doodhbahi/domain/constants";
import {
  ChoiceField,
  DateField,
  NumberField,
  SelectField,
  TextField,
} from "../../components/fields";
import { Columns } from "../../components/layout";
import ScrollContent from "../../components/ScrollContent";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { buildOptions } from "../../utils/labels";

export default function ChartDetailFields({ form }) {
  const { t } = useLocale();
  const { siteOptions } = useSites();
  return (
    <ScrollContent>
      <TextField form={form} name="name" label={t("fields.name")} />
      <ChoiceField
        form={form}
        name="milk_type"
        label={t("fields.milk_type")}
        options={buildOptions(MILK_TYPES, (type) => t(`milkTypes.${type}`))}
      />
      <DateField
        form={form}
        name="effective_from"
        label={t("fields.effective_from")}
        hint={t("rates.repriceHint")}
      />
      <SelectField
        form={form}
        name="site_id"
        label={t("rates.appliesTo")}
        hint={t("rates.siteHint")}
        options={[{ value: null, label: t("filters.allSites") }, ...siteOptions]}
      />
      <Columns>
        <NumberField form={form} name="min_fat" label={t("fields.min_fat")} />
        <NumberField form={form} name="min_snf" label={t("fields.min_snf")} />
      </Columns>
      <NumberField
        form={form}
        name="max_water_pct"
        label={t("fields.max_water_pct")}
        hint={t("rates.limitsHint")}
      />
    </ScrollContent>
  );
}
