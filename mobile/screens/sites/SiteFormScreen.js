import { SITE_TYPES } from "@doodhbahi/domain/constants";
import { siteSchema } from "@doodhbahi/domain/schemas/sites";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import { useDeleteSiteMutation, useSaveSiteMutation } from "../../api/sites";
import { ChoiceField, SelectField, SwitchField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { buildOptions } from "../../utils/labels";
import PositionFields from "./PositionFields";

const NEW_SITE = {
  name: "",
  code: "",
  type: "vlcc",
  parent_id: null,
  lat: "",
  lng: "",
  active: true,
};

export default function SiteFormScreen({ navigation, route }) {
  const site = route.params?.site;
  const { t } = useLocale();
  const { siteOptions, sitesById } = useSites();
  const [saveSite] = useSaveSiteMutation();
  const [deleteSite] = useDeleteSiteMutation();
  const form = useSchemaForm(siteSchema, site ?? NEW_SITE);
  const parentOptions = siteOptions.filter(
    ({ value }) => !getSitePath(sitesById, value).includes(site?.id),
  );

  async function handleSave(values) {
    await saveSite({ ...values, id: site?.id }).unwrap();
    navigation.goBack();
  }

  async function handleDelete() {
    await deleteSite(site.id).unwrap();
    navigation.goBack();
  }

  const deletion = site && {
    name: site.name,
    onDelete: handleDelete,
    onDeactivate: site.active && (() => handleSave({ active: false })),
  };
  return (
    <FormScreen
      form={form}
      title={site ? t("sites.edit") : t("sites.add")}
      deletion={deletion}
      onSubmit={handleSave}
    >
      <TextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
      <TextField
        form={form}
        name="code"
        label={t("fields.code")}
        hint={t("sites.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        form={form}
        name="type"
        label={t("sites.type")}
        options={buildOptions(SITE_TYPES, (type) => t(`siteTypes.${type}`))}
      />
      {parentOptions.length > 0 && (
        <SelectField
          form={form}
          name="parent_id"
          label={t("sites.parent")}
          options={[{ value: null, label: t("sites.noParent") }, ...parentOptions]}
        />
      )}
      <PositionFields form={form} />
      <SwitchField
        form={form}
        name="active"
        label={t("fields.active")}
        hint={t("sites.activeHint")}
      />
    </FormScreen>
  );
}
