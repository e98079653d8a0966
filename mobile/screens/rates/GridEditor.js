import { convertCellsToGrid, convertGridToCells, setGridRate } from "@doodhbahi/domain/rateGrid";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import { Chip, ChipWrap } from "../../components/Chips";
import { useLocale } from "../../hooks/useLocale";
import { spacing } from "../../theme";
import BandsSheet from "./BandsSheet";
import RateGrid, { formatBand } from "./RateGrid";
import RateSheet from "./RateSheet";

const AXIS_LABEL_KEYS = { fatBounds: "rates.fatBands", snfBounds: "rates.snfBands" };

export default function GridEditor({ grid, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const formatLastBand = (bounds) => formatBand(bounds, bounds.length - 2, locale);
  const [selectedCell, setSelectedCell] = useState(null);
  const [editedAxis, setEditedAxis] = useState(null);

  function applyBounds(bounds) {
    onChange(convertCellsToGrid(convertGridToCells(grid), { ...grid, [editedAxis]: bounds }));
    setEditedAxis(null);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <ChipWrap>
          {Object.entries(AXIS_LABEL_KEYS).map(([axis, labelKey]) => (
            <Chip
              key={axis}
              label={t(labelKey)}
              endIcon="create-outline"
              onPress={() => setEditedAxis(axis)}
            />
          ))}
        </ChipWrap>
        <AppText variant="detail">{t("rates.tapCell")}</AppText>
        <AppText variant="caption">
          {t("rates.lastBands", {
            fat: formatLastBand(grid.fatBounds),
            snf: formatLastBand(grid.snfBounds),
          })}
        </AppText>
      </View>
      <RateGrid grid={grid} onCellPress={setSelectedCell} />
      {selectedCell && (
        <RateSheet
          grid={grid}
          cell={selectedCell}
          onChange={(rate) => onChange(setGridRate(grid, selectedCell, rate))}
          onSelectCell={setSelectedCell}
        />
      )}
      {editedAxis && (
        <BandsSheet
          title={t(AXIS_LABEL_KEYS[editedAxis])}
          axis={editedAxis}
          initialBounds={grid[editedAxis]}
          onApply={applyBounds}
          onClose={() => setEditedAxis(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
});
