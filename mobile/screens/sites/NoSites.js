import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";

export default function NoSites() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isAdmin } = useAccount();
  return (
    <EmptyState
      icon="business-outline"
      title={t("sites.empty")}
      message={isAdmin ? t("sites.emptyHint") : t("sites.askAdmin")}
    >
      {isAdmin && (
        <Button label={t("sites.addFirst")} onPress={() => navigation.navigate("SiteForm")} />
      )}
    </EmptyState>
  );
}
