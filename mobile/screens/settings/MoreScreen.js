import ListRow from "../../components/ListRow";
import NotificationBell from "../../components/NotificationBell";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import SyncBanner from "../../components/SyncBanner";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { DESTINATIONS, ROLE_DESTINATIONS } from "../../navigation/destinations";
import AccountRow from "../auth/AccountRow";

export default function MoreScreen({ navigation }) {
  const { t } = useLocale();
  const account = useAccount();

  return (
    <Screen title={t("more.title")} actions={<NotificationBell />}>
      <ScrollContent>
        <SyncBanner />
        <AccountRow
          account={account}
          tint="info"
          endIcon="swap-horizontal"
          accessibilityHint={t("auth.accounts")}
          onPress={() => navigation.navigate("Accounts")}
        />
        {ROLE_DESTINATIONS[account.user.role].more.map((name) => (
          <ListRow
            key={name}
            icon={`${DESTINATIONS[name].icon}-outline`}
            title={t(DESTINATIONS[name].labelKey)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
