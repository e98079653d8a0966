import { buildConfig, readReleaseApiUrl } from "../../adapters/buildConfig";

jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.2.3", extra: { apiUrl: "https://api.example.com" } },
}));

afterEach(() => jest.restoreAllMocks());

test("returns the API address of the build", () => {
  expect(readReleaseApiUrl()).toBe("https://api.example.com");
});

test.each(["http://api.example.com", undefined])("refuses the API address %s", (apiUrl) => {
  jest.replaceProperty(buildConfig, "apiUrl", apiUrl);

  expect(readReleaseApiUrl).toThrow("API_URL must start with https://");
});
