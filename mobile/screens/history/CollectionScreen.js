import { findCorrectionErrorCode } from "@doodhbahi/domain/collectionRules";
import { collectionVoidSchema } from "@doodhbahi/domain/schemas/collections";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";
import AppText from "../../components/AppText";
import AuditEventCard from "../../components/AuditEventCard";
import Button from "../../components/Button";
import CollectionCard from "../../components/CollectionCard";
import { TextField } from "../../components/fields";
import { FormSheet } from "../../components/Form";
import { Columns, SectionTitle } from "../../components/layout";
import ListRow from "../../components/ListRow";
import { QueryPlaceholder } from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { useNow } from "../../hooks/useToday";
import { voidCollection } from "../../store/sync/operations";
import { joinParts } from "../../utils/labels";
import SlipActions from "./SlipActions";
import { useCollection } from "./useCollection";

function CorrectionButtons({ collection }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { user } = useAccount();
  const errorCode = findCorrectionErrorCode(collection, user, useNow());
  const form = useSchemaForm(collectionVoidSchema, { reason: "" });
  const [isVoiding, setIsVoiding] = useState(false);

  async function handleVoid({ reason }) {
    await dispatch(voidCollection(collection, reason));
    navigation.goBack();
  }

  return (
    <>
      {errorCode && (
        <AppText variant="detail" isCentered>
          {t(`errors.${errorCode}`)}
        </AppText>
      )}
      <Columns>
        <Button
          variant="danger"
          label={t("history.void")}
          disabled={Boolean(errorCode)}
          onPress={() => setIsVoiding(true)}
        />
        <Button
          label={t("common.edit")}
          disabled={Boolean(errorCode)}
          onPress={() => navigation.navigate("CollectionEdit", { collection })}
        />
      </Columns>
      {isVoiding && (
        <FormSheet
          form={form}
          title={t("history.voidTitle")}
          submitLabel={t("history.voidEntry")}
          onSubmit={handleVoid}
          onClose={() => setIsVoiding(false)}
        >
          <TextField
            form={form}
            name="reason"
            label={t("fields.reason")}
            hint={t("history.voidHint")}
          />
        </FormSheet>
      )}
    </>
  );
}

function ComplaintButton({ collection }) {
  const { t, formatMilk, formatMoney, formatShift } = useLocale();
  const openThread = useOpenThread();
  // A farmer sees one site: the current one, which may differ from that of an old collection.
  const siteId = useSites().sites[0]?.id ?? collection.site_id;
  const entry = joinParts(
    formatShift(collection),
    formatMilk(collection),
    formatMoney(collection.amount),
  );
  const draft = t("messages.complaintDraft", { entry });
  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      label={t("messages.complain")}
      onPress={() => openThread({ site_id: siteId }, draft)}
    />
  );
}

export default function CollectionScreen({ navigation, route }) {
  const { t } = useLocale();
  const { canRecord, isFarmer } = useAccount();
  const { query, collection } = useCollection(route.params.id, route.params.collection);
  const title = t("history.entry");

  if (!collection)
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={
        canRecord ? (
          <CorrectionButtons collection={collection} />
        ) : (
          isFarmer && <ComplaintButton collection={collection} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <CollectionCard collection={collection} />
        {canRecord && collection.status !== "voided" && <SlipActions collection={collection} />}
        {collection.receipt_id && (
          <ListRow
            icon="receipt-outline"
            title={t("receipt.title")}
            onPress={() => navigation.push("Receipt", { id: collection.receipt_id })}
          />
        )}
        {collection.edits?.length > 0 && <SectionTitle title={t("history.changes")} />}
        {collection.edits?.map((event) => (
          <AuditEventCard key={event.id} event={event} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
