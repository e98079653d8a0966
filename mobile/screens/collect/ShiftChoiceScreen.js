import { SHIFTS } from "@doodhbahi/domain/constants";
import { dateSchema, idSchema } from "@doodhbahi/domain/schemas/fields";
import { useDispatch } from "react-redux";
import { z } from "zod";
import { ChoiceField, DateField, SelectField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { useToday } from "../../hooks/useToday";
import { shiftChosen } from "../../store/counter";
import { changeSettings } from "../../store/settings";
import { requestSync } from "../../store/sync/requestSync";
import { buildOptions } from "../../utils/labels";
import { useCurrentShift } from "./useCurrentShift";

const shiftKeySchema = z.object({ site_id: idSchema, date: dateSchema, shift: z.enum(SHIFTS) });

export default function ShiftChoiceScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const today = useToday();
  const { siteOptions } = useSites();
  const form = useSchemaForm(shiftKeySchema, useCurrentShift().shiftKey);

  async function handleSubmit({ site_id, date, shift }) {
    dispatch(shiftChosen({ date, shift }));
    await dispatch(changeSettings({ siteId: site_id }));
    dispatch(requestSync({ refresh: true }));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("collect.changeShift")}
      submitLabel={t("common.done")}
      onSubmit={handleSubmit}
    >
      <SelectField form={form} name="site_id" label={t("fields.site_id")} options={siteOptions} />
      <DateField form={form} name="date" label={t("fields.date")} maxDate={today} />
      <ChoiceField
        form={form}
        name="shift"
        label={t("fields.shift")}
        hint={t("collect.rolloverHint")}
        options={buildOptions(SHIFTS, (shift) => t(`shifts.${shift}`))}
      />
    </FormScreen>
  );
}
