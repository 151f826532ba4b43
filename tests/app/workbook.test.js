import { screen } from "@testing-library/react-native";
import { useSettings } from "@/common/services/settings";
import released from "../fixtures/version-1/storage.json";
import { fixture, gridOf } from "../fixtures/workbook";
import { disk } from "../standIns/asyncStorage";
import { picker } from "../standIns/documentPicker";
import { shareDialog } from "../standIns/sharing";
import { add, launch, restart, rows, tap } from "./app";

const pick = async (bytes) => {
  picker.choose("words.xlsx", bytes);
  await tap("Import");
  await tap("Choose file");
};

test("a workbook is picked, and shared again as one", async () => {
  await launch();
  await pick(fixture("workbooks/inline-phonetic.xlsx"));
  await tap("Confirm");
  expect(rows()).toEqual([["学校", "school 🏫"]]);

  await tap("Export");
  await tap("Excel workbook", "radio");
  await tap("Export file");
  const [{ name, mimeType, bytes }] = shareDialog.offered;
  expect(name).toBe("dictionary-2027-03-01.xlsx");
  expect(mimeType).toBe(
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  );
  expect(gridOf(bytes)).toEqual([["学校", "school 🏫", "General"]]);

  await pick(bytes.slice(0, -100));
  expect(screen.getByText(/damaged or incomplete/)).toBeVisible();
});

test("each section remembers its kind of file, beside earlier settings", async () => {
  disk.set("settings", released.settings);
  await launch();
  await tap("Export");
  expect(screen.getByRole("radio", { name: "Text file" })).toBeChecked();
  await tap("Excel workbook", "radio");

  await restart();
  expect(useSettings.getState().backupDay).toBe(14);
  await tap("Export");
  expect(screen.getByRole("radio", { name: "Excel workbook" })).toBeChecked();
  await tap("Cancel");
  await tap("Notes", "tab");
  await tap("Export");
  expect(screen.getByRole("radio", { name: "Text file" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Markdown files" })).toBeVisible();
});

test("a workbook is exported even when the choice cannot be stored", async () => {
  await launch();
  await add({ Key: "sol", Value: "sun" });
  disk.failWhen(({ name, key }) => name === "setItem" && key === "settings");
  await tap("Export");
  await tap("Excel workbook", "radio");
  await tap("Export file");
  expect(gridOf(shareDialog.offered[0].bytes)).toEqual([
    ["sol", "sun", "General"],
  ]);
});
