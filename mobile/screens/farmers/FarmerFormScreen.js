import { MILK_TYPES } from "@doodhbahi/domain/constants";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useWatch } from "react-hook-form";
import {
  useDeleteFarmerMutation,
  useGetFarmerQuery,
  useGetNextFarmerCodeQuery,
  useSaveFarmerMutation,
} from "../../api/farmers";
import { ChoiceField, SelectField, SwitchField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { SectionTitle } from "../../components/layout";
import { QueryScreen } from "../../components/QueryState";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { buildOptions, LANGUAGE_OPTIONS } from "../../utils/labels";
import { createFarmerFormSchema } from "./farmerFormSchema";

const NEW_FARMER = {
  name: "",
  milk_type: "cow",
  phone: "",
  village: "",
  bank_holder: "",
  bank_account: "",
  bank_branch_code: "",
  active: true,
};

function FarmerForm({ title, farmer }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { currency, default_language } = useAccount().organisation;
  const { siteOptions } = useSites();
  const [saveFarmer] = useSaveFarmerMutation();
  const [deleteFarmer] = useDeleteFarmerMutation();
  const form = useSchemaForm(
    createFarmerFormSchema({ currency, storedAccount: farmer.bank_account }),
    { language: default_language, ...farmer, repeated_bank_account: "" },
  );
  const typedAccount = useWatch({ control: form.control, name: "bank_account" });
  const accountKeyboard = currency === "INR" ? "number-pad" : "default";

  async function handleSave({ repeated_bank_account, ...values }) {
    await saveFarmer({ ...values, id: farmer.id }).unwrap();
    navigation.goBack();
  }

  async function handleDelete() {
    await deleteFarmer(farmer.id).unwrap();
    // Also leaves the farmer's profile.
    navigation.pop(2);
  }

  const deletion = farmer.id && {
    name: farmer.name,
    onDelete: handleDelete,
    onDeactivate: farmer.active && (() => handleSave({ active: false })),
  };
  return (
    <FormScreen form={form} title={title} deletion={deletion} onSubmit={handleSave}>
      <TextField
        form={form}
        name="code"
        label={t("fields.code")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
      <ChoiceField
        form={form}
        name="milk_type"
        label={t("fields.milk_type")}
        options={buildOptions(MILK_TYPES, (type) => t(`milkTypes.${type}`))}
      />
      <TextField
        form={form}
        name="phone"
        label={t("fields.phone")}
        hint={t("farmers.phoneHint")}
        keyboardType="phone-pad"
      />
      <TextField form={form} name="village" label={t("fields.village")} autoCapitalize="words" />
      <ChoiceField
        form={form}
        name="language"
        label={t("fields.language")}
        options={LANGUAGE_OPTIONS}
      />
      {siteOptions.length > 1 && (
        <SelectField form={form} name="site_id" label={t("fields.site_id")} options={siteOptions} />
      )}
      <SectionTitle title={t("farmers.bankDetails")} />
      <TextField
        form={form}
        name="bank_holder"
        label={t("fields.bank_holder")}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="bank_account"
        label={t("fields.bank_account")}
        keyboardType={accountKeyboard}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
      />
      {Boolean(typedAccount) && typedAccount !== farmer.bank_account && (
        <TextField
          form={form}
          name="repeated_bank_account"
          label={t("farmers.repeatAccount")}
          keyboardType={accountKeyboard}
          autoComplete="off"
          autoCorrect={false}
          contextMenuHidden
        />
      )}
      <TextField
        form={form}
        name="bank_branch_code"
        label={t("fields.bank_branch_code")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {farmer.id && (
        <SwitchField
          form={form}
          name="active"
          label={t("fields.active")}
          hint={t("farmers.activeHint")}
        />
      )}
    </FormScreen>
  );
}

export default function FarmerFormScreen({ route }) {
  const { id, siteId } = route.params;
  const { t } = useLocale();
  const farmerQuery = useGetFarmerQuery(id ?? skipToken);
  const codeQuery = useGetNextFarmerCodeQuery(siteId ?? skipToken);
  const title = id ? t("farmers.edit") : t("farmers.register");

  return (
    <QueryScreen title={title} query={id ? farmerQuery : codeQuery}>
      {(values) => (
        <FarmerForm title={title} farmer={{ ...NEW_FARMER, site_id: siteId, ...values }} />
      )}
    </QueryScreen>
  );
}
