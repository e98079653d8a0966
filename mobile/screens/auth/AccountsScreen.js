import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import SyncBanner from "../../components/SyncBanner";
import { useLocale } from "../../hooks/useLocale";
import { selectAccounts } from "../../store/session";
import { signIn } from "../../store/sessionActions";
import AccountRow from "./AccountRow";

export default function AccountsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const [activeAccount, ...otherAccounts] = useSelector(selectAccounts);

  return (
    <Screen
      title={t("auth.accounts")}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t("auth.addAccount")}
          onPress={() => navigation.navigate("SignIn")}
        />
      }
    >
      <ScrollContent>
        <SyncBanner />
        <AccountRow account={activeAccount} pill={{ label: t("auth.inUse"), tint: "success" }} />
        {otherAccounts.map((account) => (
          <AccountRow
            key={account.user.id}
            account={account}
            onPress={() => dispatch(signIn([account]))}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
