import { classifyIssue } from "@doodhbahi/domain/schemas/issues";
import { useForm } from "react-hook-form";
import { useErrorMessage } from "./useAction";
import { useLocale } from "./useLocale";

export function translateValidation(t, { code, ...parameters }) {
  return t([`validation.${code}`, `errors.${code}`, "validation.invalid"], { replace: parameters });
}

/** Translates a code of the server's `error.fields`, which may come without its limits' values. */
export function translateFieldCode(t, code, details) {
  const lacksLimits = !details && /^(too_|out_of_range)/.test(code);
  return translateValidation(t, { ...details, code: lacksLimits ? "past_limit" : code });
}

/** Returns `{ data }`, or `{ messages }` with the translated problem of each invalid field. */
export function validateValues(t, schema, values) {
  const { data, error } = schema.safeParse(values, { reportInput: true });
  if (!error) return { data };
  const messages = {};
  for (const issue of error.issues)
    messages[issue.path[0]] ??= translateValidation(t, classifyIssue(issue));
  return { messages };
}

/**
 * Returns a react-hook-form instance that validates with the zod `schema`, plus `submitWith(save)`.
 * That returns a handler which passes the parsed values to `save` and shows its failure in the form.
 */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useLocale();
  const getErrorMessage = useErrorMessage();
  const form = useForm({
    defaultValues,
    resolver(values) {
      const { data = {}, messages = {} } = validateValues(t, schema, values);
      return {
        values: data,
        errors: Object.fromEntries(
          Object.entries(messages).map(([field, message]) => [field, { type: "schema", message }]),
        ),
      };
    },
  });

  function showFailure(error) {
    const fieldCodes = Object.entries(error?.fields ?? {}).filter(
      ([field]) => field in defaultValues,
    );
    for (const [field, code] of fieldCodes)
      form.setError(field, { message: translateFieldCode(t, code) }, { shouldFocus: true });
    if (fieldCodes.length === 0) form.setError("root", { message: getErrorMessage(error) });
  }

  function submitWith(save) {
    return form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showFailure(error);
      }
    });
  }
  return { ...form, showFailure, submitWith };
}
