import { useEffect, useState } from "react";
import { useRequestCodeMutation } from "../../api/accounts";
import Button from "../../components/Button";
import { TextField } from "../../components/fields";
import { useLocale } from "../../hooks/useLocale";

const RESEND_DELAY_SECONDS = 30;

/** The input of a one-time code. It can request one for the form's `destinationField`, if given. */
export default function CodeField({ form, destinationField, hint }) {
  const { t, language } = useLocale();
  const [requestCode, { isSuccess }] = useRequestCodeMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function handleRequest() {
    if (!(await form.trigger(destinationField))) return;
    const { error } = await requestCode({
      [destinationField]: form.getValues(destinationField),
      language,
    });
    if (error) {
      form.showFailure(error);
      return;
    }
    form.clearErrors();
    form.setFocus("code");
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  const requestButton = (
    <Button
      variant="link"
      label={isSuccess ? t("auth.resendCode") : t("auth.sendCode")}
      disabled={remainingSeconds > 0}
      onPress={handleRequest}
    />
  );
  return (
    <TextField
      form={form}
      name="code"
      label={t("auth.code")}
      hint={remainingSeconds > 0 ? t("auth.resendIn", { count: remainingSeconds }) : hint}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      maxLength={6}
      accessory={destinationField && requestButton}
    />
  );
}
