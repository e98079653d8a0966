const { createRunOncePlugin } = require("expo/config-plugins");
const { buildAppConfig } = require("./shared.config");

const apiUrl = process.env.API_URL;
if (!apiUrl?.startsWith("https://"))
  throw new Error(`API_URL must start with https://, got ${apiUrl}`);

// Prebuild applies expo-dev-client's plugin whenever another workspace has installed the package,
// which adds a URL scheme and a local network prompt. A plugin that has already run is skipped.
const withoutDevClient = createRunOncePlugin((config) => config, "expo-dev-client");

module.exports = withoutDevClient(
  buildAppConfig({ apiUrl, assetDirectory: "./assets", environment: process.env }),
);
