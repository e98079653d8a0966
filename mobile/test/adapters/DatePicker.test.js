import DateTimePicker from "@react-native-community/datetimepicker";
import { configureStore } from "@reduxjs/toolkit";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { DatePicker } from "../../adapters/DatePicker";
import { AdaptersContext } from "../../hooks/useAdapters";
import { sessionSlice } from "../../store/session";
import { settingsSlice } from "../../store/settings";
import { testOnPlatform } from "./support/platforms";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const store = configureStore({
  reducer: { session: sessionSlice.reducer, settings: settingsSlice.reducer },
});

function Providers({ children }) {
  return (
    <AdaptersContext value={{}}>
      <Provider store={store}>{children}</Provider>
    </AdaptersContext>
  );
}

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(<DatePicker title="Date" value="2026-06-10" maxDate="2026-06-15" {...handlers} />, {
    wrapper: Providers,
  });
  return handlers;
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test("passes business dates to the picker as local midnight", () => {
  renderPicker();

  expect(getPickerProps()).toMatchObject({
    value: new Date(2026, 5, 10),
    maximumDate: new Date(2026, 5, 15),
  });
});

testOnPlatform("android", "selects the local date that the dialog returns", () => {
  const { onSelect } = renderPicker();

  getPickerProps().onValueChange({}, new Date(2026, 5, 12, 23, 30));

  expect(onSelect).toHaveBeenCalledWith("2026-06-12");
});

testOnPlatform("android", "closes when the dialog is dismissed", () => {
  const { onClose } = renderPicker();

  getPickerProps().onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});

testOnPlatform("android", "closes when the dialog cannot open", () => {
  const { onClose } = renderPicker();

  getPickerProps().onError(new Error("Not attached to an activity"));

  expect(onClose).toHaveBeenCalledTimes(1);
});

testOnPlatform("android", "keeps the dialog's props when its parent renders again", () => {
  renderPicker();
  const firstProps = getPickerProps();

  screen.rerender(<DatePicker value="2026-06-10" onSelect={jest.fn()} onClose={jest.fn()} />);

  expect(getPickerProps()).toEqual(firstProps);
});

testOnPlatform("ios", "selects only the date that is chosen when Done is pressed", () => {
  const { onSelect } = renderPicker();
  act(() => getPickerProps().onValueChange({}, new Date(2026, 5, 11)));
  act(() => getPickerProps().onValueChange({}, new Date(2026, 5, 12)));

  fireEvent.press(screen.getByText("Done"));

  expect(onSelect.mock.calls).toEqual([["2026-06-12"]]);
});

testOnPlatform("ios", "closes when the sheet is closed", () => {
  const { onClose } = renderPicker();

  fireEvent.press(screen.getByLabelText("Close"));

  expect(onClose).toHaveBeenCalledTimes(1);
});
