import { Alert } from "react-native";
import { dialogs } from "../../adapters/dialogs";

function openDialog(isDestructive) {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = dialogs.confirm({
    title: "Delete?",
    confirmLabel: "Yes",
    cancelLabel: "No",
    isDestructive,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, options, findButton: (label) => buttons.find(({ text }) => text === label) };
}

test.each([
  ["Yes", true],
  ["No", false],
])("resolves the button %s to %s", async (label, expectedAnswer) => {
  const { answer, findButton } = openDialog();

  findButton(label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test("resolves to false when the dialog is dismissed without a button", async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});

test("marks the button of a destructive action", () => {
  expect(openDialog(true).findButton("Yes").style).toBe("destructive");
});
