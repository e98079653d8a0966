import { sortBounds } from "@doodhbahi/domain/rateGrid";
import { fatBoundSchema, snfBoundSchema } from "@doodhbahi/domain/schemas/rateCharts";
import { useState } from "react";
import { z } from "zod";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { Chip, ChipWrap } from "../../components/Chips";
import { NumberField } from "../../components/fields";
import Sheet from "../../components/Sheet";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const BOUND_SCHEMAS = {
  fatBounds: z.object({ bound: fatBoundSchema }),
  snfBounds: z.object({ bound: snfBoundSchema }),
};
const MIN_BOUND_COUNT = 2;

/** Edits the boundaries of `axis`, which is "fatBounds" or "snfBounds". */
export default function BandsSheet({ title, axis, initialBounds, onApply, onClose }) {
  const { t, formatQuality } = useLocale();
  const [bounds, setBounds] = useState(initialBounds);
  const form = useSchemaForm(BOUND_SCHEMAS[axis], { bound: "" });

  const addBound = form.submitWith(({ bound }) => {
    setBounds(sortBounds([...bounds, bound]));
    form.reset();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onApply(bounds)} />}
    >
      <NumberField
        form={form}
        name="bound"
        label={t("rates.newBound")}
        accessory={<Button variant="link" label={t("common.add")} onPress={addBound} />}
      />
      <AppText variant="detail">{t("rates.boundsHint")}</AppText>
      <ChipWrap>
        {bounds.map((bound) => (
          <Chip
            key={bound}
            label={formatQuality(bound)}
            accessibilityHint={t("common.delete")}
            endIcon="close"
            disabled={bounds.length <= MIN_BOUND_COUNT}
            onPress={() => setBounds(bounds.filter((other) => other !== bound))}
          />
        ))}
      </ChipWrap>
    </Sheet>
  );
}
