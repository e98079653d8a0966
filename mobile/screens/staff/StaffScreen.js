import { useState } from "react";
import { useListUsersInfiniteQuery } from "../../api/accounts";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import SearchBox, { NoMatches } from "../../components/SearchBox";
import { useLocale } from "../../hooks/useLocale";
import { joinLines } from "../../utils/labels";

export default function StaffScreen({ navigation }) {
  const { t } = useLocale();
  const [search, setSearch] = useState("");
  const query = useListUsersInfiniteQuery({ search });

  return (
    <Screen
      title={t("staff.title")}
      actions={
        <IconButton
          icon="add"
          tint="success"
          label={t("staff.add")}
          onPress={() => navigation.navigate("StaffForm")}
        />
      }
    >
      <QueryList
        query={query}
        header={<SearchBox label={t("common.searchName")} onSearch={setSearch} />}
        empty={<NoMatches />}
        renderItem={(user) => (
          <ListRow
            title={user.name}
            detail={joinLines(t(`roles.${user.role}`), user.email)}
            pill={!user.active && { label: t("common.inactive") }}
            onPress={() => navigation.navigate("StaffForm", { user })}
          />
        )}
      />
    </Screen>
  );
}
