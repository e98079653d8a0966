import sharedConfig from "@doodhbahi/mobile/shared.config.js";

const config = sharedConfig.buildAppConfig({
  assetDirectory: "../mobile/assets",
  environment: { APP_ID: "app.doodhbahi.dev", ...process.env },
});

export default {
  ...config,
  name: "DoodhBahi Dev",
  platforms: [...config.platforms, "web"],
  // The local API speaks plain HTTP.
  ios: { ...config.ios, infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } } },
  web: { favicon: config.icon },
};
