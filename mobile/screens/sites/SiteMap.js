import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner";
import IconButton from "../../components/IconButton";
import { Fill, Row, Stack } from "../../components/layout";
import OptionSheet from "../../components/OptionSheet";
import { QueryPlaceholder } from "../../components/QueryState";
import SearchBox, { matchesSearch } from "../../components/SearchBox";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { spacing } from "../../theme";
import { clusterPoints, fitRegion, listPositionedSites } from "./mapGeometry";
import MapMarker from "./MapMarker";
import MapView from "./MapView";
import NoSites from "./NoSites";
import SiteSummaryCard from "./SiteSummaryCard";
import { SITE_TYPE_STYLES } from "./siteTypes";

const CLUSTER_STYLE = { icon: "layers-outline", tint: "neutral" };

export default function SiteMap() {
  const { t } = useLocale();
  const { query, sites, sitesById } = useSites();
  const [search, setSearch] = useState("");
  const [movedRegion, setMovedRegion] = useState(null);
  const [selectedSiteId, setSelectedSiteId] = useState(null);
  const [listedSites, setListedSites] = useState(null);

  const matchingSites = useMemo(
    () => sites.filter((site) => matchesSearch(search, site.name, site.code)),
    [sites, search],
  );
  const fittedRegion = useMemo(
    () => fitRegion(listPositionedSites(matchingSites)),
    [matchingSites],
  );
  const region = movedRegion ?? fittedRegion;
  const unpositionedSites = matchingSites.filter(({ lat }) => lat === null);

  const handleSearch = useCallback((text) => {
    setSearch(text);
    setMovedRegion(null);
  }, []);

  function selectSite(siteId) {
    setListedSites(null);
    setSelectedSiteId(siteId);
  }

  function openCluster(points) {
    const [first] = points;
    if (points.length === 1) selectSite(first.id);
    else if (points.every(({ lat, lng }) => lat === first.lat && lng === first.lng))
      setListedSites(points);
    else setMovedRegion(fitRegion(points));
  }

  function buildMarker(points) {
    const { id, lat, lng, name, type } = points[0];
    const isCluster = points.length > 1;
    const label = isCluster ? t("sites.count", { count: points.length }) : name;
    const content = (
      <MapMarker label={label} {...(isCluster ? CLUSTER_STYLE : SITE_TYPE_STYLES[type])} />
    );
    return { key: `${id}/${label}`, lat, lng, label, content, onPress: () => openCluster(points) };
  }

  if (!query.currentData) return <QueryPlaceholder query={query} />;
  if (sites.length === 0) return <NoSites />;
  return (
    <>
      <Stack style={styles.controls}>
        <Row>
          <Fill>
            <SearchBox label={t("map.search")} onSearch={handleSearch} />
          </Fill>
          <IconButton
            icon="scan-outline"
            label={t("map.fit")}
            onPress={() => setMovedRegion(null)}
          />
        </Row>
        {matchingSites.length === 0 && <Banner tint="info" title={t("common.noMatches")} />}
        {unpositionedSites.length > 0 && !selectedSiteId && (
          <Banner
            tint="info"
            title={t("map.unpositioned", { count: unpositionedSites.length })}
            onPress={() => setListedSites(unpositionedSites)}
          />
        )}
      </Stack>
      <MapView
        region={region}
        markers={clusterPoints(listPositionedSites(matchingSites), region).map(buildMarker)}
        onRegionChange={setMovedRegion}
      />
      {sitesById.has(selectedSiteId) && (
        <SiteSummaryCard
          site={sitesById.get(selectedSiteId)}
          onClose={() => setSelectedSiteId(null)}
        />
      )}
      {listedSites && (
        <OptionSheet
          title={t("sites.title")}
          options={listedSites.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={selectSite}
          onClose={() => setListedSites(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, paddingHorizontal: spacing.card, paddingVertical: spacing.small },
});
