import { CYCLE_TYPES } from "@doodhbahi/domain/constants";
import { listRecentWindows } from "@doodhbahi/domain/cycleWindows";
import { idSchema } from "@doodhbahi/domain/schemas/fields";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { z } from "zod";
import { useCreateCycleMutation } from "../../api/cycles";
import { ChoiceField, SelectField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { useToday } from "../../hooks/useToday";
import { selectCurrentSite } from "../../store/counter";
import { buildOptions } from "../../utils/labels";

const OFFERED_WINDOW_COUNT = 72;
const LAST_ENDED_WINDOW_INDEX = 1;

const windowChoiceSchema = z.object({ type: z.enum(CYCLE_TYPES), windowIndex: z.int() });
const cycleChoiceSchema = windowChoiceSchema.extend({ site_id: idSchema });

export default function NewCycleScreen({ navigation, route }) {
  const isForAllSites = route.params?.isForAllSites;
  const { t, formatDateRange } = useLocale();
  const today = useToday();
  const { siteOptions } = useSites();
  const currentSite = useSelector(selectCurrentSite);
  const [createCycle] = useCreateCycleMutation();
  const form = useSchemaForm(isForAllSites ? windowChoiceSchema : cycleChoiceSchema, {
    site_id: currentSite?.id,
    type: "d10",
    windowIndex: LAST_ENDED_WINDOW_INDEX,
  });
  const windows = listRecentWindows(
    useWatch({ control: form.control, name: "type" }),
    today,
    OFFERED_WINDOW_COUNT,
  );
  const windowOptions = windows.map(({ start, end }, index) => ({
    value: index,
    label: formatDateRange(start, end),
    detail: index === 0 ? t("payments.notEnded") : undefined,
  }));

  async function handleSubmit({ site_id, type, windowIndex }) {
    const window = { type, ...windows[windowIndex] };
    if (isForAllSites) navigation.replace("PaymentRun", window);
    else
      navigation.replace("Cycle", { id: (await createCycle({ site_id, ...window }).unwrap()).id });
  }

  return (
    <FormScreen
      form={form}
      title={isForAllSites ? t("payments.payAllSites") : t("payments.newCycle")}
      submitLabel={t("payments.preview")}
      onSubmit={handleSubmit}
    >
      {!isForAllSites && (
        <SelectField form={form} name="site_id" label={t("fields.site_id")} options={siteOptions} />
      )}
      <ChoiceField
        form={form}
        name="type"
        label={t("payments.cycleType")}
        options={buildOptions(CYCLE_TYPES, (type) => t(`cycleTypes.${type}`))}
      />
      <SelectField
        form={form}
        name="windowIndex"
        label={t("filters.period")}
        options={windowOptions}
      />
    </FormScreen>
  );
}
