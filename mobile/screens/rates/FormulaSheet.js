import { generateGrid } from "@doodhbahi/domain/rateFormula";
import { LITRE_WEIGHTS, rateFormulaSchema } from "@doodhbahi/domain/schemas/rateFormula";
import { ChoiceField, NumberField } from "../../components/fields";
import { FormSheet } from "../../components/Form";
import { Columns } from "../../components/layout";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildOptions } from "../../utils/labels";

const DEFAULT_VALUES = {
  fat_price: "",
  snf_price: "",
  kilograms_per_litre: null,
  base_rate: "",
  base_fat: "3.5",
  base_snf: "8.5",
  fat_increment: "",
  snf_increment: "",
  fat_from: "3.0",
  fat_to: "10.0",
  snf_from: "8.0",
  snf_to: "9.5",
  step: "0.1",
};

const METHOD_FIELD_ROWS = {
  solids: [["fat_price"], ["snf_price"]],
  steps: [["base_rate"], ["base_fat", "base_snf"], ["fat_increment", "snf_increment"]],
};
const RANGE_FIELD_ROWS = [["fat_from", "fat_to"], ["snf_from", "snf_to"], ["step"]];

export default function FormulaSheet({ method, onGenerate, onClose }) {
  const { t, formatKilograms } = useLocale();
  const form = useSchemaForm(rateFormulaSchema, { ...DEFAULT_VALUES, method });

  function renderFieldRow(names) {
    return (
      <Columns key={names[0]}>
        {names.map((name) => (
          <NumberField key={name} form={form} name={name} label={t(`formulaFields.${name}`)} />
        ))}
      </Columns>
    );
  }

  return (
    <FormSheet
      form={form}
      title={t(`formulas.${method}`)}
      submitLabel={t("rates.generate")}
      onSubmit={(formula) => onGenerate(generateGrid(formula))}
      onClose={onClose}
    >
      {METHOD_FIELD_ROWS[method].map(renderFieldRow)}
      {method === "solids" && (
        <ChoiceField
          form={form}
          name="kilograms_per_litre"
          label={t("rates.litreWeight")}
          options={buildOptions(LITRE_WEIGHTS, formatKilograms)}
        />
      )}
      {RANGE_FIELD_ROWS.map(renderFieldRow)}
    </FormSheet>
  );
}
