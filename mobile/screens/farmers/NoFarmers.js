import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { useLocale } from "../../hooks/useLocale";

export default function NoFarmers({ siteId }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <EmptyState icon="people-outline" title={t("farmers.empty")}>
      <Button
        label={t("farmers.register")}
        onPress={() => navigation.navigate("FarmerForm", { siteId })}
      />
      <Button
        variant="secondary"
        label={t("imports.fromFile")}
        onPress={() => navigation.navigate("FarmerImport", { siteId })}
      />
    </EmptyState>
  );
}
