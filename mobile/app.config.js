const { buildAppConfig } = require("./shared.config");

const apiUrl = process.env.API_URL;
if (!apiUrl?.startsWith("https://"))
  throw new Error(`API_URL must start with https://, got ${apiUrl}`);

module.exports = buildAppConfig({ apiUrl, assetDirectory: "./assets", environment: process.env });
