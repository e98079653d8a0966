import { ChoiceField, TextField } from "../../components/fields";
import { useLocale } from "../../hooks/useLocale";
import { LANGUAGE_OPTIONS } from "../../utils/labels";

export default function OrganisationFields({ form }) {
  const { t } = useLocale();
  return (
    <>
      <TextField form={form} name="name" label={t("organisation.name")} autoCapitalize="words" />
      <ChoiceField
        form={form}
        name="default_language"
        label={t("organisation.language")}
        options={LANGUAGE_OPTIONS}
      />
      <TextField
        form={form}
        name="time_zone"
        label={t("organisation.timeZone")}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
