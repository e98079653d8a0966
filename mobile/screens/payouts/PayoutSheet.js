import {
  batchCompletionSchema,
  PAYOUT_METHODS,
  payoutSchema,
} from "@doodhbahi/domain/schemas/payouts";
import { ChoiceField, DateField, TextField } from "../../components/fields";
import { FormSheet } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useToday } from "../../hooks/useToday";
import { buildOptions } from "../../utils/labels";

const payoutFormSchema = payoutSchema.omit({ receipt_ids: true });

/** Asks when and how `amount` was handed over, passes that to `onSubmit`, and closes. */
export default function PayoutSheet({ amount, isBankFile, onSubmit, onClose }) {
  const { t, formatMoney } = useLocale();
  const today = useToday();
  const form = useSchemaForm(isBankFile ? batchCompletionSchema : payoutFormSchema, {
    method: "cash",
    date: today,
    reference: "",
  });

  async function handleSubmit(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={formatMoney(amount)}
      submitLabel={t("payouts.confirm")}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {!isBankFile && (
        <ChoiceField
          form={form}
          name="method"
          label={t("fields.method")}
          options={buildOptions(PAYOUT_METHODS, (method) => t(`payoutMethods.${method}`))}
        />
      )}
      <DateField form={form} name="date" label={t("fields.date")} maxDate={today} />
      <TextField
        form={form}
        name="reference"
        label={t("fields.reference")}
        hint={t("common.optional")}
      />
    </FormSheet>
  );
}
