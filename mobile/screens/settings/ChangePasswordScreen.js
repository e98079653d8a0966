import { passwordChangeSchema } from "@doodhbahi/domain/schemas/accounts";
import { useChangePasswordMutation } from "../../api/accounts";
import { PasswordField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useToast } from "../../components/Toast";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { current_password: "", password: "" });

  async function handleSubmit(values) {
    await changePassword(values).unwrap();
    showToast(t("auth.passwordChanged"));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t("auth.changePassword")} onSubmit={handleSubmit}>
      <PasswordField
        form={form}
        name="current_password"
        label={t("auth.currentPassword")}
        autoComplete="current-password"
      />
      <PasswordField form={form} label={t("auth.newPassword")} hint={t("auth.passwordHint")} />
    </FormScreen>
  );
}
