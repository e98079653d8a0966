import { registrationSchema } from "@doodhbahi/domain/schemas/accounts";
import { useDispatch } from "react-redux";
import { useRegisterMutation } from "../../api/accounts";
import { EmailField, PasswordField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn } from "../../store/sessionActions";
import CodeField from "./CodeField";

export default function RegisterScreen() {
  const dispatch = useDispatch();
  const { t, language } = useLocale();
  const [register] = useRegisterMutation();
  const form = useSchemaForm(registrationSchema, {
    name: "",
    email: "",
    password: "",
    code: "",
    language,
  });

  async function handleSubmit(values) {
    await dispatch(signIn([await register(values).unwrap()]));
  }

  return (
    <FormScreen
      form={form}
      title={t("auth.register")}
      submitLabel={t("auth.createAccount")}
      onSubmit={handleSubmit}
    >
      <TextField
        form={form}
        name="name"
        label={t("auth.yourName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} />
      <PasswordField form={form} label={t("auth.password")} hint={t("auth.passwordHint")} />
      <CodeField form={form} destinationField="email" hint={t("auth.emailCodeHint")} />
    </FormScreen>
  );
}
