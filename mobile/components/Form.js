import { useFormState } from "react-hook-form";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { useLocale } from "../hooks/useLocale";
import Banner from "./Banner";
import Button from "./Button";
import DeleteButton from "./DeleteButton";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";
import Sheet from "./Sheet";

/** Shows the failure of the last submission, or points to invalid fields that may be off screen. */
export function FormError({ form, pointsToFields }) {
  const { t } = useLocale();
  const { errors } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).length > 0;
  const message =
    errors.root?.message ?? (pointsToFields && hasFieldErrors && t("common.checkFields"));
  return message ? <Banner tint="danger" title={message} /> : null;
}

/** A screen for one form. `deletion` optionally holds the props of a DeleteButton. */
export function FormScreen({ form, submitLabel, onSubmit, deletion, children, ...screenProps }) {
  const { t } = useLocale();
  const { isDirty } = useFormState({ control: form.control });
  const runUnguarded = useDiscardGuard(isDirty);
  const footer = (
    <>
      <FormError form={form} pointsToFields />
      <Button
        label={submitLabel ?? t("common.save")}
        onPress={() => runUnguarded(form.submitWith(onSubmit))}
      />
    </>
  );
  return (
    <Screen
      footer={footer}
      actions={
        deletion && <DeleteButton {...deletion} onDelete={() => runUnguarded(deletion.onDelete)} />
      }
      {...screenProps}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function FormSheet({ form, submitLabel, onSubmit, children, ...sheetProps }) {
  const footer = (
    <>
      <FormError form={form} />
      <Button label={submitLabel} onPress={form.submitWith(onSubmit)} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      {children}
    </Sheet>
  );
}
