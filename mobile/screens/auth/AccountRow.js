import ListRow from "../../components/ListRow";
import { useLocale } from "../../hooks/useLocale";
import { joinParts } from "../../utils/labels";

export default function AccountRow({ account: { user, organisation }, ...props }) {
  const { t } = useLocale();
  return (
    <ListRow
      icon="person-outline"
      title={joinParts(user.farmer_code, user.name)}
      detail={joinParts(t(`roles.${user.role}`), organisation?.name)}
      {...props}
    />
  );
}
