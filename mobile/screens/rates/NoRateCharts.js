import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";

export default function NoRateCharts() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isAdmin } = useAccount();
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t("rates.empty")}
      message={isAdmin ? t("rates.emptyHint") : t("rates.askAdmin")}
    >
      {isAdmin && (
        <Button label={t("rates.create")} onPress={() => navigation.navigate("NewRateChart")} />
      )}
    </EmptyState>
  );
}
