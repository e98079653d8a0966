export const SITE_TYPE_STYLES = {
  vlcc: { icon: "home-outline", tint: "success" },
  bmc: { icon: "cube-outline", tint: "info" },
  chilling: { icon: "snow-outline", tint: "violet" },
  plant: { icon: "business-outline", tint: "warning" },
};
