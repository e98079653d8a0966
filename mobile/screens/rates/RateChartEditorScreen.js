import { convertGridToCells } from "@doodhbahi/domain/rateGrid";
import { rateChartSchema } from "@doodhbahi/domain/schemas/rateCharts";
import { useState } from "react";
import { useSaveRateChartMutation } from "../../api/rateCharts";
import Button from "../../components/Button";
import { FormError } from "../../components/Form";
import { Columns } from "../../components/layout";
import Screen from "../../components/Screen";
import { useToast } from "../../components/Toast";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm, validateValues } from "../../hooks/useSchemaForm";
import { useToday } from "../../hooks/useToday";
import ChartDetailFields from "./ChartDetailFields";
import ChartImpact from "./ChartImpact";
import GridEditor from "./GridEditor";

const STEP_TITLE_KEYS = ["rates.stepRates", "rates.stepDetails", "rates.stepImpact"];
const DEFAULT_MAX_WATER_PCT = "5.0";

const detailsSchema = rateChartSchema.omit({ cells: true });
const cellsSchema = rateChartSchema.pick({ cells: true });

/** Parameters: the starting `grid`, optional `details`, and `replacesId` when editing a chart. */
export default function RateChartEditorScreen({ navigation, route }) {
  const { grid: initialGrid, details, replacesId } = route.params;
  const { t } = useLocale();
  const today = useToday();
  const showToast = useToast();
  const [saveRateChart] = useSaveRateChartMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const [grid, setGrid] = useState(initialGrid);
  const [chart, setChart] = useState(null);
  const form = useSchemaForm(detailsSchema, {
    name: "",
    milk_type: "cow",
    effective_from: today,
    site_id: null,
    min_fat: initialGrid.fatBounds[0],
    min_snf: initialGrid.snfBounds[0],
    max_water_pct: DEFAULT_MAX_WATER_PCT,
    ...details,
  });
  const runUnguarded = useDiscardGuard(grid !== initialGrid || stepIndex > 0);

  function finishRates() {
    const cells = convertGridToCells(grid);
    const problem =
      cells.length === 0
        ? t("rates.needsRate")
        : validateValues(t, cellsSchema, { cells }).messages?.cells;
    if (problem) showToast(problem);
    else setStepIndex(1);
  }

  const finishDetails = form.submitWith((values) => {
    setChart({ ...values, cells: convertGridToCells(grid), replaces_id: replacesId });
    setStepIndex(2);
  });

  function saveChart() {
    return runUnguarded(async () => {
      await saveRateChart({ ...chart, id: replacesId }).unwrap();
      showToast(t("rates.saved"));
      // Also leaves the screen that started the editor: the old chart, or the choice of a method.
      navigation.pop(2);
    });
  }

  const isLastStep = stepIndex === STEP_TITLE_KEYS.length - 1;
  const footer = (
    <>
      {stepIndex === 1 && <FormError form={form} pointsToFields />}
      <Columns>
        {stepIndex > 0 && (
          <Button
            variant="secondary"
            label={t("common.previous")}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        <Button
          label={isLastStep ? t("common.save") : t("common.next")}
          onPress={[finishRates, finishDetails, saveChart][stepIndex]}
        />
      </Columns>
    </>
  );
  return (
    <Screen
      overline={t("rates.step", { step: stepIndex + 1, total: STEP_TITLE_KEYS.length })}
      title={t(STEP_TITLE_KEYS[stepIndex])}
      footer={footer}
    >
      {stepIndex === 0 && <GridEditor grid={grid} onChange={setGrid} />}
      {stepIndex === 1 && <ChartDetailFields form={form} />}
      {isLastStep && <ChartImpact chart={chart} />}
    </Screen>
  );
}
