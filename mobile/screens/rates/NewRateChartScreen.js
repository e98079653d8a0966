import { buildGrid, convertCellsToGrid, MAX_BOUNDS } from "@doodhbahi/domain/rateGrid";
import { useState } from "react";
import { useImportRateChartMutation } from "../../api/imports";
import Banner from "../../components/Banner";
import { SectionTitle } from "../../components/layout";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { joinParts, translateError } from "../../utils/labels";
import FormulaSheet from "./FormulaSheet";

const BLANK_GRID = buildGrid(
  ["3.0", "3.5", "4.0", "4.5", "5.0", MAX_BOUNDS.fat],
  ["8.0", "8.5", "9.0", MAX_BOUNDS.snf],
  () => null,
);

export default function NewRateChartScreen({ navigation }) {
  const { t, formatFatAndSnf } = useLocale();
  const { files } = useAdapters();
  const [importRateChart, { data: imported, error }] = useImportRateChartMutation();
  const [method, setMethod] = useState(null);

  function openEditor(grid, name = "") {
    setMethod(null);
    navigation.navigate("RateChartEditor", { grid, details: { name } });
  }

  function openImportedGrid({ name, cells }) {
    openEditor(convertCellsToGrid(cells), name);
  }

  async function importFile() {
    const file = await files.pickFile();
    const data = file && (await importRateChart(file)).data;
    if (data?.grids.length === 1 && data.skipped_sheets.length === 0)
      openImportedGrid(data.grids[0]);
  }

  return (
    <Screen title={t("rates.create")}>
      <ScrollContent>
        {error && <Banner tint="danger" title={translateError(t, error)} />}
        {imported && <SectionTitle title={t("imports.chooseGrid")} />}
        {imported?.grids.map((grid, index) => (
          <ListRow
            key={index}
            title={joinParts(t("imports.grid", { number: index + 1 }), grid.name)}
            detail={t("imports.gridDetail", {
              count: grid.cells.length,
              start: formatFatAndSnf(grid.cells[0].fat_from, grid.cells[0].snf_from),
            })}
            onPress={() => openImportedGrid(grid)}
          />
        ))}
        {imported?.skipped_sheets.map((sheet) => (
          <Banner
            key={sheet.name}
            title={t("imports.skippedSheet", { name: sheet.name })}
            detail={translateError(t, sheet.error)}
          />
        ))}
        <ListRow
          icon="calculator-outline"
          title={t("formulas.solids")}
          detail={t("rates.solidsHint")}
          onPress={() => setMethod("solids")}
        />
        <ListRow
          icon="trending-up-outline"
          tint="info"
          title={t("formulas.steps")}
          detail={t("rates.stepsHint")}
          onPress={() => setMethod("steps")}
        />
        <ListRow
          icon="document-attach-outline"
          tint="violet"
          title={t("imports.fromFile")}
          detail={t("rates.importHint")}
          onPress={importFile}
        />
        <ListRow
          icon="create-outline"
          tint="warning"
          title={t("rates.byHand")}
          detail={t("rates.byHandHint")}
          onPress={() => openEditor(BLANK_GRID)}
        />
      </ScrollContent>
      {method && (
        <FormulaSheet method={method} onGenerate={openEditor} onClose={() => setMethod(null)} />
      )}
    </Screen>
  );
}
