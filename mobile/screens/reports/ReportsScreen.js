import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useLocale } from "../../hooks/useLocale";
import { REPORTS } from "./reportDefinitions";

export default function ReportsScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <Screen title={t("reports.title")}>
      <ScrollContent>
        {Object.entries(REPORTS).map(([name, { icon, tint }]) => (
          <ListRow
            key={name}
            icon={icon}
            tint={tint}
            title={t(`reportNames.${name}`)}
            detail={t(`reportHints.${name}`)}
            onPress={() => navigation.navigate("Report", { name })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
