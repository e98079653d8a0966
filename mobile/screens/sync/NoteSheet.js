import { overrideDecisionSchema } from "@doodhbahi/domain/schemas/overrideRequests";
import { TextField } from "../../components/fields";
import { FormSheet } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";

/** Asks for the optional `note` of an override request or of its decision. */
export default function NoteSheet(props) {
  const { t } = useLocale();
  const form = useSchemaForm(overrideDecisionSchema, { note: "" });
  return (
    <FormSheet form={form} {...props}>
      <TextField form={form} name="note" label={t("fields.note")} hint={t("common.optional")} />
    </FormSheet>
  );
}
