import { codeVerificationSchema } from "@doodhbahi/domain/schemas/accounts";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { useGetAuthOptionsQuery, useVerifyCodeMutation } from "../../api/accounts";
import Button from "../../components/Button";
import { TextField } from "../../components/fields";
import { FormError } from "../../components/Form";
import Sheet from "../../components/Sheet";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn } from "../../store/sessionActions";
import AccountRow from "./AccountRow";
import CodeField from "./CodeField";

export default function PhoneSignIn() {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { data: options } = useGetAuthOptionsQuery();
  const [verifyCode] = useVerifyCodeMutation();
  const [accounts, setAccounts] = useState(null);
  const form = useSchemaForm(codeVerificationSchema, { phone: "", code: "" });
  const canSendSms = options?.sms_enabled !== false;

  const handleSubmit = form.submitWith(async (values) => {
    const { sessions } = await verifyCode(values).unwrap();
    if (sessions.length === 1) await dispatch(signIn(sessions));
    else setAccounts(sessions);
  });

  function chooseAccount(account) {
    return dispatch(signIn([account, ...accounts.filter((other) => other !== account)]));
  }

  return (
    <>
      <TextField
        form={form}
        name="phone"
        label={t("fields.phone")}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <CodeField
        form={form}
        destinationField={canSendSms && "phone"}
        hint={!canSendSms && t("auth.askCenter")}
      />
      <FormError form={form} />
      <Button label={t("auth.signIn")} onPress={handleSubmit} />
      {accounts && (
        <Sheet title={t("auth.chooseAccount")} onClose={() => chooseAccount(accounts[0])}>
          {accounts.map((account) => (
            <AccountRow
              key={account.user.id}
              account={account}
              onPress={() => chooseAccount(account)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
