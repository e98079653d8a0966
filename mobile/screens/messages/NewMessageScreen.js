import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useListFarmersInfiniteQuery } from "../../api/farmers";
import { useListContactsInfiniteQuery } from "../../api/messages";
import { ChoiceChips } from "../../components/Chips";
import { listQueryItems, QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import SearchBox, { matchesSearch, NoMatches } from "../../components/SearchBox";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { useSites } from "../../hooks/useSites";
import { joinParts } from "../../utils/labels";

export default function NewMessageScreen() {
  const { t } = useLocale();
  const { user, canRecord } = useAccount();
  const openThread = useOpenThread();
  const [groupName, setGroupName] = useState("sites");
  const [search, setSearch] = useState("");
  const { query: sitesQuery, sites, sitesById } = useSites();
  const staffQuery = useListContactsInfiniteQuery(groupName === "staff" ? { search } : skipToken);
  const farmersQuery = useListFarmersInfiniteQuery(
    groupName === "farmers" ? { search } : skipToken,
  );

  const groups = {
    sites: {
      query: sitesQuery,
      items: sites.filter(({ name }) => matchesSearch(search, name)),
      renderItem: ({ id, name, type }) => (
        <ListRow
          title={name}
          detail={t(`siteTypes.${type}`)}
          onPress={() => openThread({ site_id: id })}
        />
      ),
    },
    staff: {
      query: staffQuery,
      items: listQueryItems(staffQuery).filter(({ id }) => id !== user.id),
      renderItem: ({ id, name, role }) => (
        <ListRow
          title={name}
          detail={t(`roles.${role}`)}
          onPress={() => openThread({ user_id: id })}
        />
      ),
    },
    farmers: {
      query: farmersQuery,
      renderItem: ({ user_id, code, name, site_id }) => (
        <ListRow
          title={joinParts(code, name)}
          detail={sitesById.get(site_id)?.name}
          onPress={() => openThread({ user_id })}
        />
      ),
    },
  };
  const groupOptions = [
    { value: "sites", label: t("sites.title") },
    { value: "staff", label: t("staff.title") },
    ...(canRecord ? [{ value: "farmers", label: t("farmers.title") }] : []),
  ];
  const header = (
    <>
      <ChoiceChips options={groupOptions} value={groupName} onChange={setGroupName} />
      <SearchBox label={t("common.searchName")} onSearch={setSearch} />
    </>
  );
  return (
    <Screen title={t("messages.new")}>
      <QueryList header={header} empty={<NoMatches />} {...groups[groupName]} />
    </Screen>
  );
}
