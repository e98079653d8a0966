import { useGetCycleQuery } from "../../api/cycles";
import { QueryScreen } from "../../components/QueryState";
import { useLocale } from "../../hooks/useLocale";
import DraftCycle from "./DraftCycle";
import FinalisedCycle from "./FinalisedCycle";

export default function CycleScreen({ route }) {
  const { t } = useLocale();
  const query = useGetCycleQuery(route.params.id);
  return (
    <QueryScreen title={t("recordTypes.cycle")} query={query}>
      {(cycle) =>
        cycle.status === "draft" ? <DraftCycle cycle={cycle} /> : <FinalisedCycle cycle={cycle} />
      }
    </QueryScreen>
  );
}
