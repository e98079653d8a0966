/** `figure` is the column that a report's chart and the right edge of its rows show. */
export const REPORTS = {
  production: {
    icon: "trending-up-outline",
    tint: "success",
    groupings: ["day", "site", "milk_type", "farmer"],
    figure: "litres",
  },
  quality: {
    icon: "flask-outline",
    tint: "info",
    groupings: ["fat", "snf", "site", "farmer"],
    figure: "average_fat",
  },
  payments: {
    icon: "wallet-outline",
    tint: "warning",
    groupings: ["site", "farmer"],
    figure: "amount",
  },
  rejections: {
    icon: "close-circle-outline",
    tint: "danger",
    groupings: ["reason", "site", "farmer"],
    figure: "rejection_count",
  },
  operations: {
    icon: "construct-outline",
    tint: "violet",
    groupings: ["site", "farmer"],
    figure: "collection_count",
  },
};

/** The formatter of each column that a report can have, in display order. */
export const COLUMN_FORMATTERS = {
  last_synced_at: "formatDateTime",
  farmer_count: "formatInteger",
  rejection_count: "formatInteger",
  litres: "formatNumber",
  collection_count: "formatInteger",
  average_fat: "formatQuality",
  average_snf: "formatQuality",
  amount: "formatMoney",
  amount_payable: "formatMoney",
  gross: "formatMoney",
  additions: "formatMoney",
  deductions: "formatMoney",
  net: "formatMoney",
  paid_out: "formatMoney",
  manual_pct: "formatQuality",
  edit_count: "formatInteger",
  override_count: "formatInteger",
};
