import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../../App";
import { createPhone } from "./phone";

export * from "./phone";

const appStateListeners = new Set();
beforeEach(() => {
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function renderApp({ adapters }) {
  render(<App adapters={adapters} />);
}

/** Starts the app on a new phone, signed in as `client` if given, and returns the phone. */
export async function openApp(client) {
  const phone = await createPhone(client);
  renderApp(phone);
  return phone;
}

export function restartApp(phone) {
  screen.unmount();
  renderApp(phone);
}

export function returnToApp() {
  return act(async () => [...appStateListeners].forEach((listener) => listener("active")));
}

/** Finds by accessibility label or text. The last match is the one on top, in a sheet or footer. */
export function findControl(label) {
  return waitFor(() => {
    const control = screen.queryAllByLabelText(label).at(-1) ?? screen.queryAllByText(label).at(-1);
    if (!control) throw new Error(`No control matches ${label}`);
    return control;
  });
}

export async function press(...labels) {
  for (const label of labels) {
    const control = await findControl(label);
    await act(async () => void fireEvent.press(control));
  }
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(input, text));
  }
}

/** Types each of `values` on the collection screen's keypad, with Next between them. */
export async function typeOnKeypad(...values) {
  await screen.findByLabelText("Delete last digit");
  for (const [index, value] of values.entries())
    await press(...(index > 0 ? ["Next"] : []), ...value);
}

export async function saveEntry(...values) {
  await typeOnKeypad(...values);
  await press("Save");
  await screen.findByText(/^Saved/);
}

export function choosePickedFile({ adapters }, name, text) {
  adapters.files.pickFile = async () => ({ name, bytes: Buffer.from(text) });
}

export async function pairHardwareBox() {
  await press("Hardware box", "Search for the box", "Fake milk box");
  await screen.findByText("Connected");
  await press("Back");
}

export function sendFrames({ adapters }, ...frames) {
  return act(async () => frames.forEach((frame) => adapters.bluetooth.sendText(`${frame}\n`)));
}

/** Waits until the server has `count` collections for `client`, and returns them newest first. */
export function waitForCollections(client, count) {
  return waitFor(async () => {
    const { body } = await client.get("/collections");
    expect(body.items).toHaveLength(count);
    return body.items;
  });
}
