/** The label and icon of each screen that a tab or a row of the More screen opens. */
export const DESTINATIONS = {
  Dashboard: { labelKey: "dashboard.title", icon: "grid" },
  Collect: { labelKey: "collect.title", icon: "water" },
  Sites: { labelKey: "sites.title", icon: "business" },
  Payments: { labelKey: "payments.title", icon: "wallet" },
  Farmers: { labelKey: "farmers.title", icon: "people" },
  History: { labelKey: "history.title", icon: "time" },
  Messages: { labelKey: "messages.title", icon: "chatbubbles" },
  Planning: { labelKey: "planning.title", icon: "analytics" },
  Map: { labelKey: "map.title", icon: "map" },
  FarmerHome: { labelKey: "home.title", icon: "home" },
  Training: { labelKey: "training.title", icon: "school" },
  More: { labelKey: "more.title", icon: "menu" },
  RateCharts: { labelKey: "rates.title", icon: "pricetags" },
  Reports: { labelKey: "reports.title", icon: "bar-chart" },
  Staff: { labelKey: "staff.title", icon: "id-card" },
  OverrideRequests: { labelKey: "overrides.title", icon: "shield-checkmark" },
  AuditLog: { labelKey: "audit.title", icon: "document-text" },
  Notifications: { labelKey: "notifications.title", icon: "notifications" },
  Settings: { labelKey: "settings.title", icon: "settings" },
};

export const ROLE_DESTINATIONS = {
  admin: {
    tabs: ["Dashboard", "Collect", "Sites", "Payments", "More"],
    more: [
      "Farmers",
      "RateCharts",
      "History",
      "Reports",
      "Planning",
      "Messages",
      "OverrideRequests",
      "Staff",
      "Training",
      "AuditLog",
      "Settings",
    ],
  },
  operator: {
    tabs: ["Collect", "Farmers", "History", "Messages", "More"],
    more: ["Payments", "RateCharts", "OverrideRequests", "Training", "Settings"],
  },
  processor: {
    tabs: ["Dashboard", "Planning", "Map", "Messages", "More"],
    more: ["Reports", "History", "Training", "Settings"],
  },
  farmer: {
    tabs: ["FarmerHome", "History", "Messages", "Training", "More"],
    more: ["Notifications", "Settings"],
  },
};
