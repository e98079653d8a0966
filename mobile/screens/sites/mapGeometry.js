// A region is react-native-maps' { latitude, longitude, latitudeDelta, longitudeDelta }.
// A point has numeric `lat` and `lng`.

const INDIA_REGION = { latitude: 22, longitude: 79, latitudeDelta: 30, longitudeDelta: 30 };
const SINGLE_POINT_DELTA = 0.02;
const REGION_PADDING_FACTOR = 1.6;
/** The share of the map's width and height that one labelled marker needs. */
const MARKER_EXTENT = { x: 0.3, y: 0.16 };

export function listPositionedSites(sites) {
  return sites
    .filter(({ lat }) => lat !== null)
    .map((site) => ({ ...site, lat: Number(site.lat), lng: Number(site.lng) }));
}

export function fitRegion(points) {
  if (points.length === 0) return INDIA_REGION;
  const [latitudes, longitudes] = ["lat", "lng"].map((axis) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, span: max - min };
  });
  const delta = Math.min(
    Math.max(latitudes.span, longitudes.span) * REGION_PADDING_FACTOR || SINGLE_POINT_DELTA,
    170,
  );
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: delta,
    longitudeDelta: delta,
  };
}

/** Returns the position of `point` as fractions of the region's width and height. */
export function projectPoint(region, { lat, lng }) {
  return {
    x: 0.5 + (lng - region.longitude) / region.longitudeDelta,
    y: 0.5 - (lat - region.latitude) / region.latitudeDelta,
  };
}

export function unprojectPoint(region, { x, y }) {
  return {
    lat: region.latitude + (0.5 - y) * region.latitudeDelta,
    lng: region.longitude + (x - 0.5) * region.longitudeDelta,
  };
}

/** Groups the `points` near `region` so that no two markers overlap, which also bounds their count. */
export function clusterPoints(points, region) {
  const clusters = [];
  for (const point of points) {
    const { x, y } = projectPoint(region, point);
    if (Math.abs(x - 0.5) > 0.75 || Math.abs(y - 0.5) > 0.75) continue;
    const cluster = clusters.find(
      (other) => Math.abs(other.x - x) < MARKER_EXTENT.x && Math.abs(other.y - y) < MARKER_EXTENT.y,
    );
    if (cluster) cluster.points.push(point);
    else clusters.push({ x, y, points: [point] });
  }
  return clusters.map((cluster) => cluster.points);
}
