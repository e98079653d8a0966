import { passwordResetSchema } from "@doodhbahi/domain/schemas/accounts";
import { useDispatch } from "react-redux";
import { useResetPasswordMutation } from "../../api/accounts";
import { EmailField, PasswordField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn } from "../../store/sessionActions";
import CodeField from "./CodeField";

export default function ResetPasswordScreen({ route }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm(passwordResetSchema, {
    email: route.params.email,
    code: "",
    password: "",
  });

  async function handleSubmit(values) {
    await dispatch(signIn([await resetPassword(values).unwrap()]));
  }

  return (
    <FormScreen form={form} title={t("auth.resetPassword")} onSubmit={handleSubmit}>
      <EmailField form={form} />
      <CodeField form={form} destinationField="email" hint={t("auth.emailCodeHint")} />
      <PasswordField form={form} label={t("auth.newPassword")} hint={t("auth.passwordHint")} />
    </FormScreen>
  );
}
