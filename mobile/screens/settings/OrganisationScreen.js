import { organisationUpdateSchema } from "@doodhbahi/domain/schemas/organisations";
import { useDispatch } from "react-redux";
import { useSaveOrganisationMutation } from "../../api/accounts";
import AppText from "../../components/AppText";
import { NumberField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { Columns, SectionTitle } from "../../components/layout";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { refreshAccount } from "../../store/sessionActions";
import OrganisationFields from "./OrganisationFields";

export default function OrganisationScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { organisation } = useAccount();
  const [saveOrganisation] = useSaveOrganisationMutation();
  const form = useSchemaForm(organisationUpdateSchema, organisation);

  async function handleSubmit(values) {
    await saveOrganisation({ ...values, id: organisation.id }).unwrap();
    await dispatch(refreshAccount());
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t("organisation.title")} onSubmit={handleSubmit}>
      <OrganisationFields form={form} />
      <SectionTitle title={t("organisation.lactometer")} />
      <AppText variant="detail">{t("organisation.lactometerHint")}</AppText>
      <Columns>
        <NumberField form={form} name="snf_fat_factor" label={t("organisation.fatFactor")} />
        <NumberField form={form} name="snf_constant" label={t("organisation.constant")} />
      </Columns>
    </FormScreen>
  );
}
