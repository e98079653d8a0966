import { MILK_TYPES } from "@doodhbahi/domain/constants";
import { BYTE_ORDER_MARK, formatCsvRows } from "@doodhbahi/domain/csv";
import { useCheckFarmerImportMutation, useImportFarmersMutation } from "../../api/imports";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { List } from "../../components/List";
import ListRow from "../../components/ListRow";
import { Spinner } from "../../components/QueryState";
import Screen from "../../components/Screen";
import { FieldFrame } from "../../components/TextInputBox";
import { useToast } from "../../components/Toast";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { translateFieldCode } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { buildOptions, joinParts, translateError } from "../../utils/labels";

const TEMPLATE_HEADERS = [
  "Code",
  "Name",
  "Milk type",
  "Phone",
  "Village",
  "Account holder",
  "Account number",
  "IFSC",
  "Advance",
];

function DryRunSummary({ result: { items, errors, ignored_columns, skipped_count } }) {
  const { t } = useLocale();
  return (
    <>
      {errors.length > 0 ? (
        <Banner
          tint="danger"
          title={t("imports.errorCount", { count: errors.length })}
          detail={t("imports.fixErrors")}
        />
      ) : (
        <Banner
          tint="success"
          title={t("imports.newCount", { count: items.length })}
          detail={skipped_count > 0 && t("imports.skippedCount", { count: skipped_count })}
        />
      )}
      {ignored_columns.length > 0 && (
        <Banner title={t("imports.ignoredColumns")} detail={ignored_columns.join(", ")} />
      )}
    </>
  );
}

export default function FarmerImportScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { t, formatMoney } = useLocale();
  const { files } = useAdapters();
  const showToast = useToast();
  const { sitesById } = useSites();
  const [checkImport, { data: result, error, isLoading, originalArgs: request }] =
    useCheckFarmerImportMutation();
  const [importFarmers] = useImportFarmersMutation();
  const hasRowErrors = result?.errors.length > 0;
  const needsMilkType = error?.code === "milk_type_required";

  async function chooseFile() {
    const file = await files.pickFile();
    if (file) await checkImport({ file, site_id: siteId });
  }

  async function handleImport() {
    const { items } = await importFarmers(request).unwrap();
    showToast(t("imports.done", { count: items.length }));
    navigation.goBack();
  }

  function renderRowError({ row_number, field, code, details }) {
    return (
      <ListRow
        title={joinParts(t("imports.row", { row_number }), field !== "row" && t(`fields.${field}`))}
        detail={translateFieldCode(t, code, details)}
      />
    );
  }

  function renderFarmer({ code, name, milk_type, phone, bank_account, advance }) {
    const advanceText = advance && `${t("fields.advance")} ${formatMoney(advance)}`;
    return (
      <ListRow
        title={joinParts(code, name)}
        detail={joinParts(t(`milkTypes.${milk_type}`), phone, bank_account, advanceText)}
      />
    );
  }

  const introduction = (
    <EmptyState
      icon="document-attach-outline"
      title={t("imports.farmersTitle")}
      message={t("imports.farmersHint")}
    >
      <Button
        variant="link"
        icon="download-outline"
        label={t("imports.template")}
        onPress={() =>
          files.shareCsv("farmers.csv", BYTE_ORDER_MARK + formatCsvRows([TEMPLATE_HEADERS]))
        }
      />
    </EmptyState>
  );
  const header = request && (
    <>
      <ListRow
        icon="document-outline"
        title={request.file.name}
        detail={t("imports.chooseAnother")}
        onPress={chooseFile}
      />
      {(needsMilkType || request.milk_type) && (
        <FieldFrame label={t("errors.milk_type_required")}>
          <ChoiceChips
            options={buildOptions(MILK_TYPES, (type) => t(`milkTypes.${type}`))}
            value={request.milk_type}
            onChange={(milk_type) => checkImport({ ...request, milk_type })}
          />
        </FieldFrame>
      )}
      {error && !needsMilkType && <Banner tint="danger" title={translateError(t, error)} />}
      {result && <DryRunSummary result={result} />}
      {isLoading && <Spinner />}
    </>
  );
  const canImport = result?.items.length > 0 && !hasRowErrors;
  const footer = canImport ? (
    <Button
      label={t("imports.importCount", { count: result.items.length })}
      onPress={handleImport}
    />
  ) : (
    <Button label={t("imports.chooseFile")} onPress={chooseFile} />
  );

  return (
    <Screen overline={sitesById.get(siteId)?.name} title={t("imports.farmers")} footer={footer}>
      <List
        header={header}
        items={hasRowErrors ? result.errors : result?.items}
        getKey={(row) => `${row.row_number}/${row.field}`}
        renderItem={hasRowErrors ? renderRowError : renderFarmer}
        empty={request ? null : introduction}
      />
    </Screen>
  );
}
