import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { system } from "../standIns/notifications";
import { phone } from "../standIns/phone";
import { fill, launch, tap, wait } from "./app";

const PASTED = "apple\tfruit";

const openReminder = async (id) => {
  await act(async () => system.tap(id));
  await wait(500);
};

/** Resolves to the id of its reminder, back on the Dictionary tab. */
const launchWithTodo = async () => {
  await launch();
  await tap("To-do", "tab");
  await tap("Add");
  await fill({ Title: "Call Ana" });
  await tap("On time", "radio");
  await tap("Save");
  await tap("Dictionary", "tab");
  return [...system.alarms.keys()][0];
};

const startImport = async () => {
  await tap("Import");
  await tap("Paste text");
  await fill({ "Pasted text": PASTED });
};

const goBack = async () => {
  if (Platform.OS !== "android") return tap("Back");
  await act(async () => phone.pressBack());
  return wait(500);
};

test("the backup reminder asks about unsaved text, then shows Settings alone", async () => {
  await launch();
  await tap("Add");
  await fill({ Key: "apple" });
  await openReminder("backup");
  await tap("Cancel");
  expect(screen.getByDisplayValue("apple")).toBeVisible();

  await openReminder("backup");
  await tap("Discard");
  expect(screen.getByRole("button", { name: "Full backup" })).toBeVisible();
  const everywhere = { includeHiddenElements: true };
  expect(screen.queryByDisplayValue("apple", everywhere)).toBeNull();
  expect(screen.getAllByRole("tab", everywhere)).toHaveLength(5);
});

test("a to-do opens in front of a sheet, which comes back with its text", async () => {
  const id = await launchWithTodo();
  await startImport();
  await openReminder(id);
  expect(screen.getByDisplayValue("Call Ana")).toBeVisible();
  expect(screen.queryByDisplayValue(PASTED)).toBeNull();

  // Back stays the editor's, also after a dialog has come and gone.
  await fill({ Title: "Call Ana back" });
  await goBack();
  await tap("Cancel");
  await goBack();
  await tap("Discard");
  expect(screen.getByDisplayValue(PASTED)).toBeVisible();
  expect(screen.queryByRole("tab")).toBeNull();
});

test("a sheet waits on its own tab while the backup reminder shows Settings", async () => {
  await launch();
  await startImport();
  await openReminder("backup");
  expect(screen.getByRole("button", { name: "Full backup" })).toBeVisible();
  await tap("Notes", "tab");
  expect(screen.queryByDisplayValue(PASTED)).toBeNull();
  await tap("Dictionary", "tab");
  expect(screen.getByDisplayValue(PASTED)).toBeVisible();
});

test("an open question is answered first, and the draft under it is kept", async () => {
  const id = await launchWithTodo();
  await tap("Add");
  await fill({ Key: "apple" });
  await goBack();
  await openReminder(id);
  await tap("Cancel");
  expect(screen.getByDisplayValue("Call Ana")).toBeVisible();
  await goBack();
  expect(screen.getByDisplayValue("apple")).toBeVisible();
});
