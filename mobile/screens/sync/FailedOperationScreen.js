import { isCorrection } from "@doodhbahi/domain/collectionRules";
import { OVERRIDABLE_ERROR_CODES } from "@doodhbahi/domain/schemas/overrideRequests";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useCreateOverrideRequestMutation } from "../../api/collections";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import CollectionCard from "../../components/CollectionCard";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useToast } from "../../components/Toast";
import { useAccount } from "../../hooks/useAccount";
import { useConfirm } from "../../hooks/useConfirm";
import { useLocale } from "../../hooks/useLocale";
import {
  correctFailedOperations,
  discardFailedOperations,
  filterByCollectionId,
} from "../../store/sync/operations";
import { selectFailedOperations } from "../../store/sync/syncQueue";
import { translateError } from "../../utils/labels";
import { FarmerSheet } from "../collect/FarmerInput";
import NoteSheet from "./NoteSheet";

export default function FailedOperationScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { isAdmin } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const records = filterByCollectionId(useSelector(selectFailedOperations), id);
  const [createOverrideRequest] = useCreateOverrideRequestMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const title = t("sync.failedTitle");

  // The records disappear just before the screen closes.
  if (records.length === 0) return <Screen title={title} />;
  const [{ error, operation }] = records;
  const { collection } = records.at(-1);

  async function requestOverride({ note } = {}) {
    // The id comes from the operation, so a retry after a lost reply creates no second request.
    const request = await createOverrideRequest({
      id: operation.operation_id ?? id,
      error_code: error.code,
      operations: records.map((record) => record.operation),
      note,
    }).unwrap();
    await dispatch(discardFailedOperations(id));
    if (!isAdmin) showToast(t("overrides.sent"));
    navigation.replace("OverrideRequest", { id: request.id });
  }

  async function changeFarmer({ id: farmer_id, code, name, milk_type }) {
    const chart_id = milk_type === collection.milk_type ? collection.chart_id : null;
    await dispatch(
      correctFailedOperations({
        ...collection,
        farmer_id,
        farmer_code: code,
        farmer_name: name,
        milk_type,
        chart_id,
      }),
    );
    navigation.goBack();
  }

  async function discardEntry() {
    const message = isCorrection(operation) ? t("sync.discardCorrection") : t("sync.discardEntry");
    if (
      !(await confirm({
        title: t("sync.discardTitle"),
        message,
        confirmLabel: t("common.discard"),
        isDestructive: true,
      }))
    )
      return;
    await dispatch(discardFailedOperations(id));
    navigation.goBack();
  }

  const canOverride = OVERRIDABLE_ERROR_CODES.includes(error.code);
  const canCorrect = collection.status !== "voided";
  return (
    <Screen title={title}>
      <ScrollContent>
        <Banner tint="danger" title={translateError(t, error)} detail={t("sync.failedHint")} />
        <CollectionCard collection={{ ...collection, sync_state: "failed" }} />
        {canOverride && isAdmin && (
          <Button label={t("overrides.override")} onPress={requestOverride} />
        )}
        {canOverride && !isAdmin && (
          <Button label={t("overrides.ask")} onPress={() => setOpenSheet("note")} />
        )}
        {canCorrect && (
          <Button
            variant="secondary"
            label={t("sync.correct")}
            onPress={() =>
              navigation.replace("CollectionEdit", { collection, failedOperation: operation })
            }
          />
        )}
        {canCorrect && !isCorrection(operation) && (
          <Button
            variant="secondary"
            label={t("sync.changeFarmer")}
            onPress={() => setOpenSheet("farmer")}
          />
        )}
        <Button variant="danger" label={t("common.discard")} onPress={discardEntry} />
      </ScrollContent>
      {openSheet === "note" && (
        <NoteSheet
          title={t("overrides.ask")}
          submitLabel={t("common.send")}
          onSubmit={requestOverride}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "farmer" && (
        <FarmerSheet
          siteId={collection.site_id}
          onSelect={changeFarmer}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
