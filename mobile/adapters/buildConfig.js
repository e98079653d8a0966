import Constants from "expo-constants";

export const buildConfig = { version: Constants.expoConfig.version, ...Constants.expoConfig.extra };

export function readReleaseApiUrl() {
  if (!buildConfig.apiUrl?.startsWith("https://")) {
    throw new Error(`API_URL must start with https://, got ${buildConfig.apiUrl}`);
  }
  return buildConfig.apiUrl;
}
