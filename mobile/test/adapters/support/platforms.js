import { Platform } from "react-native";

/** Defines a test that exists only under the Jest preset of `platform`. */
export function testOnPlatform(platform, name, runTest) {
  if (Platform.OS === platform) test(name, runTest);
}
