import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DOWNLOADS, picker } from "../standIns/documentPicker";
import { drive } from "../standIns/fileSystem";
import { shareDialog } from "../standIns/sharing";
import { add, launch, tap } from "./app";

test("a picked file is imported, and the user still has it", async () => {
  await launch();
  picker.choose("words.txt", "apple\tfruit\npear\tfruit\n");
  await tap("Import");
  await tap("Choose file");
  await tap("Confirm");
  expect(screen.getByText("Keys: 2")).toBeVisible();
  expect(drive.files.has(`${DOWNLOADS}/0-words.txt`)).toBe(
    Platform.OS === "android",
  );
});

test("an entry with brackets in its key is shared under that key", async () => {
  await launch();
  await add({ Key: "Haus [n]", Value: "house" });
  await tap(/^Haus/);
  await tap(/^Share/);
  expect(shareDialog.offered).toMatchObject([
    { name: "dictionary-Haus [n]-2027-03-01.txt" },
  ]);
});
