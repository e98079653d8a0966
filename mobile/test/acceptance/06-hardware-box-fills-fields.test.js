import { screen, waitFor } from "@testing-library/react-native";
import {
  createDairy,
  openApp,
  pairHardwareBox,
  press,
  sendFrames,
  server,
  typeOnKeypad,
  waitForCollections,
} from "../support/screens";

test("frames from the box fill the fields, and the entry's source is device", async () => {
  const { admin } = await createDairy(server);
  const phone = await openApp(admin);
  await press("Collect");
  await pairHardwareBox();

  await sendFrames(phone, "W,12.450", "A,FAT=4.2,SNF=8.6,CLR=28.5,WATER=0.0");

  for (const [label, text] of Object.entries({
    Litres: "12.450",
    Fat: "4.2",
    SNF: "8.6",
    CLR: "28.5",
    "Water %": "0.0",
  })) {
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text });
  }
  await typeOnKeypad("1");
  await waitFor(() => expect(screen.getByText("Save")).toBeEnabled());
  await press("Save");
  expect(await waitForCollections(admin, 1)).toMatchObject([
    { source: "device", litres: "12.450", amount: "522.90" },
  ]);
});
