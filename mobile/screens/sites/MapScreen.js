import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import SiteMap from "./SiteMap";

export default function MapScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t("map.title")}>
      <SiteMap />
    </Screen>
  );
}
