import { loginSchema } from "@doodhbahi/domain/schemas/accounts";
import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { useLogInMutation } from "../../api/accounts";
import Button from "../../components/Button";
import { EmailField, PasswordField } from "../../components/fields";
import { FormError } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn } from "../../store/sessionActions";

export default function EmailSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useLocale();
  const [logIn] = useLogInMutation();
  const form = useSchemaForm(loginSchema, { email: "", password: "" });

  const handleSubmit = form.submitWith(async (credentials) =>
    dispatch(signIn([await logIn(credentials).unwrap()])),
  );

  return (
    <>
      <EmailField form={form} />
      <PasswordField
        form={form}
        label={t("auth.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => handleSubmit()}
      />
      <FormError form={form} />
      <Button label={t("auth.signIn")} onPress={handleSubmit} />
      <Button
        variant="link"
        label={t("auth.forgotPassword")}
        onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
      />
    </>
  );
}
