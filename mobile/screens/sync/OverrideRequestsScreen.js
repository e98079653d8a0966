import { useState } from "react";
import { useListOverrideRequestsInfiniteQuery } from "../../api/collections";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { buildOptions, describeFarmer, joinLines, joinParts } from "../../utils/labels";

const STATUSES = ["open", "approved", "declined"];

export default function OverrideRequestsScreen({ navigation }) {
  const { t, formatShift } = useLocale();
  const [status, setStatus] = useState("open");
  const query = useListOverrideRequestsInfiniteQuery({ status });

  return (
    <Screen title={t("overrides.title")}>
      <QueryList
        query={query}
        header={
          <ChoiceChips
            options={buildOptions(STATUSES, (value) => t(`requestStatuses.${value}`))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t("overrides.empty")}
            message={t("overrides.emptyHint")}
          />
        }
        renderItem={(request) => (
          <ListRow
            title={describeFarmer(request)}
            detail={joinLines(
              joinParts(request.site_name, formatShift(request)),
              t(`errors.${request.error_code}`),
            )}
            onPress={() => navigation.navigate("OverrideRequest", { id: request.id })}
          />
        )}
      />
    </Screen>
  );
}
