import { organisationSchema } from "@doodhbahi/domain/schemas/organisations";
import { useDispatch } from "react-redux";
import { useSaveOrganisationMutation } from "../../api/accounts";
import { TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import IconButton from "../../components/IconButton";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn, signOut } from "../../store/sessionActions";
import OrganisationFields from "../settings/OrganisationFields";

export default function CreateOrganisationScreen() {
  const dispatch = useDispatch();
  const { t, language } = useLocale();
  const { locale } = useAdapters();
  const [saveOrganisation] = useSaveOrganisationMutation();
  const form = useSchemaForm(organisationSchema, {
    name: "",
    currency: "INR",
    default_language: language,
    time_zone: locale.getTimeZone(),
  });

  async function handleSubmit(values) {
    await dispatch(signIn([await saveOrganisation(values).unwrap()]));
  }

  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      label={t("settings.signOut")}
      onPress={() => dispatch(signOut())}
    />
  );
  return (
    <FormScreen
      form={form}
      title={t("organisation.newTitle")}
      actions={signOutButton}
      submitLabel={t("organisation.create")}
      onSubmit={handleSubmit}
    >
      <OrganisationFields form={form} />
      <TextField
        form={form}
        name="currency"
        label={t("organisation.currency")}
        hint={t("organisation.currencyHint")}
        autoCapitalize="characters"
        maxLength={3}
      />
    </FormScreen>
  );
}
