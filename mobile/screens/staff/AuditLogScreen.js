import { AUDITED_RECORD_TYPES } from "@doodhbahi/domain/constants";
import { useState } from "react";
import { useListAuditEventsInfiniteQuery } from "../../api/accounts";
import AuditEventCard from "../../components/AuditEventCard";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { buildOptions } from "../../utils/labels";

export default function AuditLogScreen() {
  const { t } = useLocale();
  const [recordType, setRecordType] = useState();
  const query = useListAuditEventsInfiniteQuery({ record_type: recordType });
  const options = [
    { label: t("common.all") },
    ...buildOptions(AUDITED_RECORD_TYPES, (type) => t(`recordTypes.${type}`)),
  ];

  return (
    <Screen title={t("audit.title")}>
      <QueryList
        query={query}
        header={
          <ChoiceChips isScrollable options={options} value={recordType} onChange={setRecordType} />
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t("audit.empty")}
            message={t("audit.emptyHint")}
          />
        }
        renderItem={(event) => <AuditEventCard event={event} />}
      />
    </Screen>
  );
}
