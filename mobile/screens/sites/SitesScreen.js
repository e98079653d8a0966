import { useState } from "react";
import { ChipBar } from "../../components/Chips";
import { SiteTypeFilter } from "../../components/filters";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import SearchBox, { matchesSearch, NoMatches } from "../../components/SearchBox";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { joinParts } from "../../utils/labels";
import NoSites from "./NoSites";
import SiteMap from "./SiteMap";
import { SITE_TYPE_STYLES } from "./siteTypes";

export default function SitesScreen({ navigation }) {
  const { t } = useLocale();
  const { query, sites } = useSites();
  const [showsMap, setShowsMap] = useState(false);
  const [search, setSearch] = useState("");
  const [type, setType] = useState();

  function toggleView() {
    setSearch("");
    setShowsMap(!showsMap);
  }

  const actions = (
    <>
      <IconButton
        icon={showsMap ? "list-outline" : "map-outline"}
        label={showsMap ? t("sites.showList") : t("sites.showMap")}
        onPress={toggleView}
      />
      <IconButton
        icon="add"
        tint="success"
        label={t("sites.add")}
        onPress={() => navigation.navigate("SiteForm")}
      />
    </>
  );
  const filters = (
    <>
      <SearchBox label={t("common.searchNameOrCode")} onSearch={setSearch} />
      <ChipBar>
        <SiteTypeFilter value={type} onChange={setType} />
      </ChipBar>
    </>
  );
  return (
    <Screen title={t("sites.title")} actions={actions}>
      {showsMap ? (
        <SiteMap />
      ) : (
        <QueryList
          query={query}
          items={sites.filter(
            (site) => matchesSearch(search, site.name, site.code) && (!type || site.type === type),
          )}
          header={sites.length > 0 && filters}
          empty={sites.length > 0 ? <NoMatches /> : <NoSites />}
          renderItem={(site) => (
            <ListRow
              {...SITE_TYPE_STYLES[site.type]}
              title={site.name}
              detail={joinParts(site.code, t(`siteTypes.${site.type}`))}
              pill={!site.active && { label: t("common.inactive") }}
              onPress={() => navigation.navigate("SiteForm", { site })}
            />
          )}
        />
      )}
    </Screen>
  );
}
