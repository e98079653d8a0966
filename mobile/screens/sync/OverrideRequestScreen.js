import { isAcceptedOrPaid } from "@doodhbahi/domain/collectionRules";
import { useState } from "react";
import {
  useDecideOverrideRequestMutation,
  useGetOverrideRequestQuery,
} from "../../api/collections";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { Card, Columns, SectionTitle, ValueRow } from "../../components/layout";
import ListRow from "../../components/ListRow";
import { QueryContent } from "../../components/QueryState";
import { CollectionRow } from "../../components/records";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { describeFarmer, joinLines } from "../../utils/labels";
import NoteSheet from "./NoteSheet";

const STATUS_TINTS = { open: "warning", approved: "success", declined: "danger" };

function DecisionButtons({ request }) {
  const { t } = useLocale();
  const [decideRequest] = useDecideOverrideRequestMutation();
  const [decision, setDecision] = useState(null);
  const hasOtherEntry = request.collections.some(
    (collection) => collection.id !== request.operations[0].id && isAcceptedOrPaid(collection),
  );
  const approvals = hasOtherEntry
    ? [
        { label: t("overrides.keepBoth"), resolution: "keep_both" },
        { label: t("overrides.replace"), resolution: "replace" },
      ]
    : [{ label: t("overrides.approve") }];

  async function submitDecision({ note }) {
    await decideRequest({
      id: request.id,
      action: decision.action,
      resolution: decision.resolution,
      note,
    }).unwrap();
    setDecision(null);
  }

  return (
    <>
      <Columns>
        {approvals.map((approval) => (
          <Button
            key={approval.label}
            label={approval.label}
            onPress={() => setDecision({ ...approval, action: "approve" })}
          />
        ))}
      </Columns>
      <Button
        variant="danger"
        label={t("overrides.decline")}
        onPress={() => setDecision({ label: t("overrides.decline"), action: "decline" })}
      />
      {decision && (
        <NoteSheet
          title={decision.label}
          submitLabel={t("common.confirm")}
          onSubmit={submitDecision}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}

export default function OverrideRequestScreen({ route }) {
  const { t, formatMilk, formatShift } = useLocale();
  const { isAdmin } = useAccount();
  const query = useGetOverrideRequestQuery(route.params.id);
  const canDecide = isAdmin && query.currentData?.status === "open";

  return (
    <Screen
      title={t("overrides.request")}
      footer={canDecide && <DecisionButtons request={query.currentData} />}
    >
      <QueryContent query={query}>
        {(request) => (
          <>
            <Banner
              tint={STATUS_TINTS[request.status]}
              title={t(`requestStatuses.${request.status}`)}
              detail={joinLines(t(`errors.${request.error_code}`), request.decision_note)}
            />
            <Card title={describeFarmer(request)}>
              <ValueRow label={request.site_name} value={formatShift(request)} />
              <ValueRow label={t("overrides.requestedBy")} value={request.requested_by_name} />
              <ValueRow label={t("fields.note")} value={request.note} />
            </Card>
            {request.operations.map((operation, index) => (
              <ListRow
                key={index}
                title={t(`operations.${operation.operation ?? "create"}`)}
                detail={joinLines(operation.litres && formatMilk(operation), operation.reason)}
              />
            ))}
            {request.collections.length > 0 && <SectionTitle title={t("overrides.recorded")} />}
            {request.collections.map((collection) => (
              <CollectionRow key={collection.id} collection={collection} isOneFarmer />
            ))}
            {canDecide && request.collections.some(({ cycle_id }) => cycle_id) && (
              <Banner tint="info" title={t("overrides.paidHint")} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
