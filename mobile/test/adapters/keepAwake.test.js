import { render } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { keepAwake } from "../../adapters/keepAwake";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

test("holds a lock without a shared tag, so that one screen cannot release another's", () => {
  render(<keepAwake.WakeLock />);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, expect.anything());
});

test("ignores a failed release after Android has destroyed the activity", () => {
  render(<keepAwake.WakeLock />);

  const [, options] = useKeepAwake.mock.lastCall;
  expect(options).toEqual({ suppressDeactivateWarnings: true });
});
