import { isAddition, listLedgerKinds } from "@doodhbahi/domain/ledger";
import { ledgerEntrySchema } from "@doodhbahi/domain/schemas/ledger";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { v4 as generateUuid } from "uuid";
import {
  useCreateLedgerEntryMutation,
  useDeleteLedgerEntryMutation,
  useGetLedgerEntryQuery,
  useUpdateLedgerEntryMutation,
} from "../../api/ledger";
import Banner from "../../components/Banner";
import { ChoiceField, DateField, NumberField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { Card, ValueRow } from "../../components/layout";
import { QueryScreen } from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useToday } from "../../hooks/useToday";
import { buildOptions } from "../../utils/labels";

function LedgerEntryForm({ entry, farmerId, ...screenProps }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const { user } = useAccount();
  const [createEntry] = useCreateLedgerEntryMutation();
  const [updateEntry] = useUpdateLedgerEntryMutation();
  const [deleteEntry] = useDeleteLedgerEntryMutation();
  // An idempotency key: saving again after a lost reply does not record a second advance.
  const [newId] = useState(generateUuid);
  const form = useSchemaForm(
    ledgerEntrySchema,
    entry ?? {
      id: newId,
      farmer_id: farmerId,
      kind: "advance",
      amount: "",
      date: today,
      instalment_amount: "",
      note: "",
    },
  );
  const isDebt = !isAddition({ kind: useWatch({ control: form.control, name: "kind" }) });

  async function saveNewEntry(values) {
    try {
      await createEntry(values).unwrap();
    } catch (error) {
      if (error.code !== "id_conflict") throw error;
      // An earlier attempt was stored without a reply, and the form has changed since.
      await updateEntry(values).unwrap();
    }
  }

  async function handleSubmit(formValues) {
    const values = {
      ...formValues,
      instalment_amount: isDebt ? formValues.instalment_amount : null,
    };
    if (entry) await updateEntry(values).unwrap();
    else await saveNewEntry(values);
    navigation.goBack();
  }

  async function handleDelete() {
    await deleteEntry(entry.id).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      deletion={entry && { name: t(`ledgerKinds.${entry.kind}`), onDelete: handleDelete }}
      onSubmit={handleSubmit}
      {...screenProps}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t("fields.kind")}
        options={buildOptions(listLedgerKinds(user.role), (kind) => t(`ledgerKinds.${kind}`))}
      />
      <NumberField form={form} name="amount" label={t("fields.amount")} />
      <DateField form={form} name="date" label={t("fields.date")} maxDate={today} />
      {isDebt && (
        <NumberField
          form={form}
          name="instalment_amount"
          label={t("fields.instalment_amount")}
          hint={t("ledger.instalmentHint")}
        />
      )}
      <TextField form={form} name="note" label={t("fields.note")} hint={t("ledger.noteHint")} />
    </FormScreen>
  );
}

function AppliedEntry({ entry, ...screenProps }) {
  const { t, formatDate, formatMoney } = useLocale();
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <Card title={t(`ledgerKinds.${entry.kind}`)}>
          <ValueRow label={t("fields.amount")} value={formatMoney(entry.amount)} />
          <ValueRow label={t("fields.date")} value={formatDate(entry.date)} />
          <ValueRow
            label={t("fields.instalment_amount")}
            value={entry.instalment_amount && formatMoney(entry.instalment_amount)}
          />
          <ValueRow label={t("ledger.applied")} value={formatMoney(entry.applied_amount)} />
          <ValueRow label={t("fields.note")} value={entry.note} />
        </Card>
        <Banner tint="info" title={t("errors.ledger_entry_applied")} />
      </ScrollContent>
    </Screen>
  );
}

export default function LedgerEntryFormScreen({ route }) {
  const { id, farmerId, farmerName } = route.params;
  const { t } = useLocale();
  const query = useGetLedgerEntryQuery(id ?? skipToken);
  const screenProps = { overline: farmerName, title: t("recordTypes.ledger_entry") };

  if (!id) return <LedgerEntryForm farmerId={farmerId} {...screenProps} />;
  return (
    <QueryScreen title={screenProps.title} query={query}>
      {(entry) =>
        Number(entry.applied_amount) > 0 ? (
          <AppliedEntry entry={entry} {...screenProps} />
        ) : (
          <LedgerEntryForm entry={entry} {...screenProps} />
        )
      }
    </QueryScreen>
  );
}
