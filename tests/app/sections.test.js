import { screen } from "@testing-library/react-native";
import { disk } from "../standIns/asyncStorage";
import { picker } from "../standIns/documentPicker";
import { add, fill, launch, restart, tap } from "./app";
import { savedFiles } from "./backups";

test("a backup saved to a folder restores every section on a wiped phone", async () => {
  const sections = [
    ["Dictionary", { Key: "apple", Value: "fruit" }, "Keys: 1"],
    ["Memories", { Date: "1999-07-14", Text: "Fireworks" }, "Memories: 1"],
    ["To-do", { Title: "Dentist" }, "Open: 1 · Total: 1"],
    ["Notes", { Title: "Shopping", Body: "milk" }, "Notes: 1"],
  ];
  await launch();
  for (const [tab, fields] of sections) {
    await tap(tab, "tab");
    await add(fields);
  }
  await tap("Settings", "tab");
  await tap("Full backup");
  const [backup] = Object.values(savedFiles());

  disk.reset();
  await restart();
  expect(screen.getByText("Keys: 0")).toBeVisible();
  await tap("Settings", "tab");
  picker.choose("backup.json", backup);
  await tap("Restore");
  await tap("Replace", "radio");
  await fill({ "Type REPLACE to confirm": "REPLACE" });
  await tap("Confirm");

  await restart();
  for (const [tab, , count] of sections) {
    await tap(tab, "tab");
    expect(screen.getByText(count)).toBeVisible();
  }
});
