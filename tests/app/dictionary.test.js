import { screen } from "@testing-library/react-native";
import { disk } from "../standIns/asyncStorage";
import { picker } from "../standIns/documentPicker";
import { shareDialog } from "../standIns/sharing";
import { add, fill, keys, launch, restart, rows, tap } from "./app";

test("words are added, found, edited outside the app and kept over a restart", async () => {
  await launch();
  expect(screen.getByText("No words yet — tap Add or Import.")).toBeVisible();
  await add({ Key: "pear", Value: "soft #fruit" });
  await add({ Key: "apple", Value: "crisp #fruit" });
  await add({ Key: "map", Value: "a drawing of land" });
  expect(keys()).toEqual(["apple", "map", "pear"]);

  await fill({ Search: "ap" });
  expect(keys()).toEqual(["apple", "map"]);
  expect(screen.getByText(/Keys: 3/)).toBeVisible();
  await fill({ Search: "#fruit" });
  expect(keys()).toEqual(["apple", "pear"]);
  await fill({ Search: "" });

  await tap("Export");
  await tap("Export file");
  const [{ text }] = shareDialog.offered;
  picker.choose("edited.txt", `${text}zeta\tlast\napple\tred fruit\n`);
  await tap("Import");
  await tap("Choose file");
  expect(
    screen.getByText("1 new, 1 will overwrite, 0 invalid lines."),
  ).toBeVisible();
  await tap("Confirm");
  const merged = [
    ["apple", "red fruit"],
    ["map", "a drawing of land"],
    ["pear", "soft #fruit"],
    ["zeta", "last"],
  ];
  expect(rows()).toEqual(merged);

  await restart();
  expect(rows()).toEqual(merged);
  expect(screen.getByText("Keys: 4")).toBeVisible();
});

test("an existing key is overwritten only after a question", async () => {
  await launch();
  await add({ Key: "apple", Value: "fruit" });
  await add({ Key: "apple", Value: "red fruit" });
  expect(screen.getByText("Key exists — overwrite value?")).toBeVisible();
  await tap("Overwrite");
  expect(rows()).toEqual([["apple", "red fruit"]]);
});

test("a failed save is shown, and what was typed can be saved again", async () => {
  await launch();
  disk.failWhen(({ name }) => name === "setItem");
  await add({ Key: "apple", Value: "fruit" });
  expect(screen.getByText("Could not save")).toBeVisible();
  disk.failWhen(() => false);
  await tap("Save");
  expect(rows()).toEqual([["apple", "fruit"]]);
});

test("damaged data is reported at launch, and the app still works", async () => {
  disk.set("dictionary", '[{"id":');
  await launch();
  expect(screen.getByText("Some saved data was damaged")).toBeVisible();
  await tap("OK");
  await add({ Key: "apple", Value: "fruit" });
  expect(keys()).toEqual(["apple"]);
  expect(disk.get("dictionary-corrupt")).toBe('[{"id":');
});
