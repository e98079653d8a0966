import { indexById } from "@doodhbahi/domain/records";
import { useDispatch, useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { List } from "../../components/List";
import { CollectionRow } from "../../components/records";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { requestSync } from "../../store/sync/requestSync";
import { priceChangesDismissed, selectSyncQueue } from "../../store/sync/syncQueue";
import { joinLines, translateError } from "../../utils/labels";

export default function SyncQueueScreen() {
  const dispatch = useDispatch();
  const { t, formatMoney, formatShift } = useLocale();
  const { pendingOperations, failedOperations, priceChanges, quarantinedCount, lastErrorCode } =
    useSelector(selectSyncQueue);
  const uploadNow = () => dispatch(requestSync());

  // One row per failed collection, because its operations are resolved together.
  const failedRows = indexById(
    failedOperations.map(({ collection, error }) => ({
      id: collection.id,
      collection: { ...collection, sync_state: "failed" },
      note: translateError(t, error),
    })),
  );
  const rows = [
    ...failedRows.values(),
    ...priceChanges.map((collection, index) => ({
      id: `price/${index}`,
      collection,
      note: t("sync.priceChanged", { amount: formatMoney(collection.phone_amount) }),
    })),
    ...pendingOperations.map(({ key, operation, collection }) => ({
      id: key,
      collection: { ...collection, sync_state: "pending_sync" },
      note: t(`operations.${operation.operation ?? "create"}`),
    })),
  ];

  const header = (
    <>
      {pendingOperations.length > 0 && lastErrorCode && (
        <Banner
          icon="cloud-offline-outline"
          title={translateError(t, { code: lastErrorCode })}
          detail={t("sync.safeHint")}
        />
      )}
      {quarantinedCount > 0 && (
        <Banner
          tint="danger"
          title={t("sync.quarantined", { count: quarantinedCount })}
          detail={t("sync.quarantinedHint")}
        />
      )}
      {priceChanges.length > 0 && (
        <Button
          variant="secondary"
          label={t("sync.dismissPrices")}
          onPress={() => dispatch(priceChangesDismissed())}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t("sync.title")}
      footer={
        pendingOperations.length > 0 && (
          <Button icon="cloud-upload-outline" label={t("sync.uploadNow")} onPress={uploadNow} />
        )
      }
    >
      <List
        header={header}
        items={rows}
        renderItem={({ collection, note }) => (
          <CollectionRow
            collection={collection}
            detail={joinLines(formatShift(collection), note)}
          />
        )}
        empty={<EmptyState icon="cloud-done-outline" title={t("sync.allUploaded")} />}
        onRefresh={uploadNow}
      />
    </Screen>
  );
}
