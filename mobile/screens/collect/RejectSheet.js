import { MANUAL_REJECT_REASONS } from "@doodhbahi/domain/collectionRules";
import { describeCheck, makeOptional, reasonSchema } from "@doodhbahi/domain/schemas/fields";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { ChoiceField, TextField } from "../../components/fields";
import { FormSheet } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildOptions } from "../../utils/labels";

const OTHER_REASON = "other";

const rejectionSchema = z
  .object({ reason: reasonSchema, text: makeOptional(reasonSchema) })
  .refine(
    ({ reason, text }) => reason !== OTHER_REASON || text,
    describeCheck("required", "is required for another reason", ["text"]),
  );

export default function RejectSheet({ onReject, onClose }) {
  const { t } = useLocale();
  const form = useSchemaForm(rejectionSchema, { reason: "", text: "" });
  const isOther = useWatch({ control: form.control, name: "reason" }) === OTHER_REASON;

  return (
    <FormSheet
      form={form}
      title={t("collect.rejectTitle")}
      submitLabel={t("collect.rejectMilk")}
      onSubmit={({ reason, text }) => onReject(isOther ? text : reason)}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="reason"
        options={buildOptions([...MANUAL_REJECT_REASONS, OTHER_REASON], (reason) =>
          t(`rejectReasons.${reason}`),
        )}
      />
      {isOther && <TextField form={form} name="text" label={t("fields.reason")} autoFocus />}
    </FormSheet>
  );
}
