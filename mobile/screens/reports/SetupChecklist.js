import { useNavigation } from "@react-navigation/native";
import { ProgressBar } from "../../components/cards";
import ListRow from "../../components/ListRow";
import { useLocale } from "../../hooks/useLocale";

const STEPS = [
  { flag: "has_site", labelKey: "sites.addFirst", icon: "business-outline", screen: "SiteForm" },
  { flag: "has_farmer", labelKey: "setup.farmers", icon: "people-outline", screen: "Farmers" },
  {
    flag: "has_rate_chart",
    labelKey: "rates.create",
    icon: "pricetags-outline",
    screen: "NewRateChart",
  },
  {
    flag: "has_collection",
    labelKey: "setup.collection",
    icon: "water-outline",
    screen: "CollectTab",
  },
];

export function isSetupComplete(progress) {
  return STEPS.every(({ flag }) => progress[flag]);
}

export default function SetupChecklist({ progress }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <>
      <ProgressBar
        label={t("setup.title")}
        completedCount={STEPS.filter(({ flag }) => progress[flag]).length}
        totalCount={STEPS.length}
      />
      {STEPS.map(({ flag, labelKey, icon, screen }) =>
        progress[flag] ? (
          <ListRow
            key={flag}
            icon="checkmark"
            title={t(labelKey)}
            pill={{ label: t("common.done"), tint: "success" }}
          />
        ) : (
          <ListRow
            key={flag}
            icon={icon}
            tint="info"
            title={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ),
      )}
    </>
  );
}
