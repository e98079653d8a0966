import { makeOptional } from "@doodhbahi/domain/schemas/fields";
import { rateSchema } from "@doodhbahi/domain/schemas/rateCharts";
import { z } from "zod";
import Button from "../../components/Button";
import { NumberField } from "../../components/fields";
import { Columns } from "../../components/layout";
import Sheet from "../../components/Sheet";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { formatBand } from "./RateGrid";

// Android opens no keyboard for an input that gets focus while its modal is still appearing.
const FOCUS_DELAY_MS = 100;

const cellSchema = z.object({ rate: makeOptional(rateSchema) });

function findNextCell({ rates }, { fatIndex, snfIndex }) {
  if (snfIndex + 1 < rates[fatIndex].length) return { fatIndex, snfIndex: snfIndex + 1 };
  return fatIndex + 1 < rates.length ? { fatIndex: fatIndex + 1, snfIndex: 0 } : null;
}

/** Edits the rate of `cell`. `onSelectCell` moves on to another cell, or closes with null. */
export default function RateSheet({ grid, cell, onChange, onSelectCell }) {
  const locale = useLocale();
  const { t } = locale;
  const getValues = ({ fatIndex, snfIndex }) => ({ rate: grid.rates[fatIndex][snfIndex] ?? "" });
  const form = useSchemaForm(cellSchema, getValues(cell));
  const nextCell = findNextCell(grid, cell);

  function createSaveHandler(followingCell) {
    return form.submitWith(({ rate }) => {
      onChange(rate);
      onSelectCell(followingCell);
      if (followingCell) form.reset(getValues(followingCell));
    });
  }

  const footer = (
    <Columns>
      {nextCell && (
        <Button
          variant="secondary"
          label={t("rates.nextCell")}
          onPress={createSaveHandler(nextCell)}
        />
      )}
      <Button label={t("common.done")} onPress={createSaveHandler(null)} />
    </Columns>
  );
  const title = t("units.quality", {
    fat: formatBand(grid.fatBounds, cell.fatIndex, locale),
    snf: formatBand(grid.snfBounds, cell.snfIndex, locale),
  });
  return (
    <Sheet
      title={title}
      onShow={() => setTimeout(() => form.setFocus("rate"), FOCUS_DELAY_MS)}
      footer={footer}
      onClose={() => onSelectCell(null)}
    >
      <NumberField
        form={form}
        name="rate"
        label={t("rates.ratePerLitre")}
        hint={t("rates.blankHint")}

        selectTextOnFocus
      />
    </Sheet>
  );
}
