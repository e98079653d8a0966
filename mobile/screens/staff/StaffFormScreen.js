import { STAFF_ROLES } from "@doodhbahi/domain/constants";
import { userSchema, userUpdateSchema } from "@doodhbahi/domain/schemas/accounts";
import { useWatch } from "react-hook-form";
import { useDispatch } from "react-redux";
import { useSaveUserMutation } from "../../api/accounts";
import {
  ChoiceField,
  EmailField,
  MultiSelectField,
  PasswordField,
  SwitchField,
  TextField,
} from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSites } from "../../hooks/useSites";
import { requestSync } from "../../store/sync/requestSync";
import { buildOptions } from "../../utils/labels";

const NEW_USER = {
  name: "",
  email: "",
  phone: "",
  password: "",
  role: "operator",
  site_ids: [],
  active: true,
};

export default function StaffFormScreen({ navigation, route }) {
  const user = route.params?.user;
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { siteOptions, sitesById } = useSites();
  const [saveUser] = useSaveUserMutation();
  const form = useSchemaForm(user ? userUpdateSchema : userSchema, { ...NEW_USER, ...user });
  const role = useWatch({ control: form.control, name: "role" });
  // A processor keeps their only site after its deletion, because no sites would mean all sites.
  const deletedSiteOptions = buildOptions(
    user?.site_ids.filter((id) => !sitesById.has(id)) ?? [],
    () => t("sites.deleted"),
  );

  async function handleSubmit(values) {
    await saveUser({ ...values, id: user?.id }).unwrap();
    // Admins can edit their own name and role.
    dispatch(requestSync({ refresh: true }));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={user ? t("staff.edit") : t("staff.add")} onSubmit={handleSubmit}>
      <TextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
      <ChoiceField
        form={form}
        name="role"
        label={t("fields.role")}
        hint={t(`roleHints.${role}`)}
        options={buildOptions(STAFF_ROLES, (value) => t(`roles.${value}`))}
      />
      {role !== "admin" && (
        <MultiSelectField
          form={form}
          name="site_ids"
          label={t("fields.site_ids")}
          emptyLabel={role === "processor" ? t("filters.allSites") : t("common.choose")}
          options={[...siteOptions, ...deletedSiteOptions]}
        />
      )}
      <EmailField form={form} autoComplete="off" />
      <TextField
        form={form}
        name="phone"
        label={t("fields.phone")}
        hint={t("common.optional")}
        keyboardType="phone-pad"
      />
      <PasswordField
        form={form}
        label={t("auth.password")}
        hint={user ? t("staff.keepPassword") : t("auth.passwordHint")}
        autoComplete="off"
      />
      {user && (
        <SwitchField
          form={form}
          name="active"
          label={t("fields.active")}
          hint={t("staff.activeHint")}
        />
      )}
    </FormScreen>
  );
}
