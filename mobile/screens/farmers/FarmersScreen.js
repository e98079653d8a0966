import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useLazyGetAllFarmersQuery, useListFarmersInfiniteQuery } from "../../api/farmers";
import { ChipBar } from "../../components/Chips";
import { SiteFilter } from "../../components/filters";
import IconButton from "../../components/IconButton";
import { listQueryItems, QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import { QueryView } from "../../components/QueryState";
import Screen from "../../components/Screen";
import SearchBox, { NoMatches } from "../../components/SearchBox";
import { renderFarmerCards } from "../../documents/farmerCards";
import { useAccount } from "../../hooks/useAccount";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { selectCurrentSite } from "../../store/counter";
import { joinParts } from "../../utils/labels";
import NoSites from "../sites/NoSites";
import NoFarmers from "./NoFarmers";

export default function FarmersScreen({ navigation }) {
  const { t } = useLocale();
  const { organisation } = useAccount();
  const { printHtml } = useDocuments();
  const { query: sitesQuery, sitesById } = useSites();
  const counterSite = useSelector(selectCurrentSite);
  const [chosenSiteId, setChosenSiteId] = useState();
  const [search, setSearch] = useState("");
  const site = sitesById.get(chosenSiteId) ?? counterSite;
  const query = useListFarmersInfiniteQuery(site ? { site_id: site.id, search } : skipToken);
  const [getAllFarmers] = useLazyGetAllFarmersQuery();

  async function printCards() {
    const farmers = await getAllFarmers({ site_id: site.id }).unwrap();
    await printHtml(
      renderFarmerCards(
        farmers.filter(({ active }) => active),
        site.name,
        organisation,
      ),
    );
  }

  if (!site)
    return (
      <Screen title={t("farmers.title")}>
        <QueryView query={sitesQuery}>{() => <NoSites />}</QueryView>
      </Screen>
    );

  const isSiteEmpty = !search && query.currentData && listQueryItems(query).length === 0;
  const actions = (
    <>
      <IconButton icon="qr-code-outline" label={t("farmers.printCards")} onPress={printCards} />
      <IconButton
        icon="document-attach-outline"
        label={t("imports.fromFile")}
        onPress={() => navigation.navigate("FarmerImport", { siteId: site.id })}
      />
      <IconButton
        icon="add"
        tint="success"
        label={t("farmers.register")}
        onPress={() => navigation.navigate("FarmerForm", { siteId: site.id })}
      />
    </>
  );
  const header = (
    <>
      {sitesById.size > 1 && (
        <ChipBar>
          <SiteFilter allLabel={null} value={site.id} onChange={setChosenSiteId} />
        </ChipBar>
      )}
      {!isSiteEmpty && <SearchBox label={t("common.searchNameOrCode")} onSearch={setSearch} />}
    </>
  );
  return (
    <Screen title={t("farmers.title")} actions={!isSiteEmpty && actions}>
      <QueryList
        query={query}
        header={header}
        empty={search ? <NoMatches /> : <NoFarmers siteId={site.id} />}
        renderItem={({ id, code, name, milk_type, village, active }) => (
          <ListRow
            title={joinParts(code, name)}
            detail={joinParts(t(`milkTypes.${milk_type}`), village)}
            pill={!active && { label: t("common.inactive") }}
            onPress={() => navigation.navigate("FarmerProfile", { id })}
          />
        )}
      />
    </Screen>
  );
}
