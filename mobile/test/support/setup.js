import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// The first render loads most of React Native, which is slow with a cold transform cache.
configure({ asyncUtilTimeout: 15_000 });

// Responses from the real server arrive at any time, so not every update can be inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
