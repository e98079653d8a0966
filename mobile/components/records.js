// How collections and receipts look wherever they are listed.
import { useNavigation } from "@react-navigation/native";
import { useAccount } from "../hooks/useAccount";
import { useLocale } from "../hooks/useLocale";
import { describeFarmer, joinLines, joinParts } from "../utils/labels";
import ListRow from "./ListRow";

const COLLECTION_TINTS = {
  accepted: "success",
  paid: "info",
  rejected: "danger",
  voided: "neutral",
  pending_sync: "warning",
  failed: "danger",
};
const PAYOUT_TINTS = {
  pending: "warning",
  in_batch: "info",
  completed: "success",
  none: "neutral",
};

export function getCollectionPill(t, { status, sync_state }) {
  const state = sync_state ?? status;
  return { label: t(`collectionStatuses.${state}`), tint: COLLECTION_TINTS[state] };
}

export function getPayoutState({ net, payout_status, payout_batch_id }) {
  if (Number(net) === 0) return "none";
  return payout_status === "pending" && payout_batch_id ? "in_batch" : payout_status;
}

/** Farmer codes repeat between sites, so a row names its site unless the operator has only one. */
function describeSite({ role, site_ids }, { site_name }) {
  return role === "operator" && site_ids.length === 1 ? null : site_name;
}

/** With `isOneFarmer`, as for a farmer's own account, the title is the shift and not the farmer. */
export function CollectionRow({ collection, isOneFarmer, ...props }) {
  const navigation = useNavigation();
  const { user, isFarmer } = useAccount();
  const { t, formatMilk, formatMoney, formatShift } = useLocale();
  const namesFarmer = !isOneFarmer && !isFarmer;
  return (
    <ListRow
      title={namesFarmer ? describeFarmer(collection) : formatShift(collection)}
      detail={joinLines(
        namesFarmer && joinParts(formatShift(collection), describeSite(user, collection)),
        formatMilk(collection),
      )}
      value={formatMoney(collection.amount)}
      pill={getCollectionPill(t, collection)}
      onPress={() =>
        navigation.push(collection.sync_state === "failed" ? "FailedOperation" : "Collection", {
          id: collection.id,
          collection,
        })
      }
      {...props}
    />
  );
}

export function ReceiptRow({ receipt }) {
  const navigation = useNavigation();
  const { user, isFarmer } = useAccount();
  const { t, formatDateRange, formatLitres, formatMoney } = useLocale();
  const window = formatDateRange(receipt.start, receipt.end);
  const payoutState = getPayoutState(receipt);
  return (
    <ListRow
      title={isFarmer ? window : describeFarmer(receipt)}
      detail={joinLines(
        !isFarmer && window,
        joinParts(formatLitres(receipt.litres), !isFarmer && describeSite(user, receipt)),
      )}
      value={formatMoney(receipt.net)}
      pill={{ label: t(`payoutStates.${payoutState}`), tint: PAYOUT_TINTS[payoutState] }}
      onPress={() => navigation.push("Receipt", { id: receipt.id })}
    />
  );
}
