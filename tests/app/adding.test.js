import { fireEvent, screen } from "@testing-library/react-native";
import { database } from "@/common/services/database";
import { storedEntries } from "@/features/Dictionary/services/store";
import { disk } from "../standIns/asyncStorage";
import { add, field, fill, keys, launchWith, tap, wait } from "./app";

const stored = () =>
  storedEntries().map(
    ({ key, value, category }) => `${key}|${value}|${category}`,
  );

test("an overwrite changes only the value, and can be undone", async () => {
  await launchWith("apple|fruit|Food");
  await add({ Key: "run", Value: "go fast", Category: "Verbs" });
  await add({ Key: "apple", Value: "firm" });
  expect(screen.getByText(/It stays in “Food”/)).toBeOnTheScreen();
  await tap("Overwrite");
  expect(stored()).toEqual(["apple|firm|Food", "run|go fast|Verbs"]);
  await tap("Undo");
  expect(stored()).toEqual(["apple|fruit|Food", "run|go fast|Verbs"]);
});

test("Keep both joins the meanings, and a category chosen for it is announced", async () => {
  await launchWith("apple|fruit|Food");
  await add({ Key: "apple", Value: "firm #tech", Category: "Names" });
  expect(screen.getByText(/It moves to “Names”/)).toBeOnTheScreen();
  await tap("Keep both");
  expect(stored()).toEqual(["apple|fruit\nfirm #tech|Names"]);
  expect(storedEntries()[0].tags).toEqual(["tech"]);
});

test("Keep both is not offered where the value would be too long", async () => {
  await launchWith(`apple|${"x".repeat(9996)}`);
  await add({ Key: "apple", Value: "firm" });
  expect(screen.getByText(/too long to keep both/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Keep both" })).toBeNull();
});

test("Undo brings back both entries after one was renamed onto the other", async () => {
  await launchWith("aple|firm", "apple|fruit");
  await tap(/^aple/);
  await fill({ Key: "apple" });
  await tap("Save");
  await tap("Keep both");
  expect(stored()).toEqual(["apple|fruit\nfirm|General"]);
  await tap("Undo");
  expect(stored()).toEqual(["aple|firm|General", "apple|fruit|General"]);
});

test.each([
  ["l'eau", "l’eau"],
  ["ice\u00a0cream", "ice cream"],
])("the stored %s keeps its spelling when %s is typed", async (key, Key) => {
  await launchWith(`${key}|old`);
  await add({ Key, Value: "new" });
  await tap("Overwrite");
  expect(stored()).toEqual([`${key}|new|General`]);
});

test("look-alikes that are both stored are edited without a question", async () => {
  await launchWith("l'eau|straight", "l’eau|curly");
  await tap(/curly/);
  await fill({ Value: "water" });
  await tap("Save");
  expect(stored()).toEqual(["l'eau|straight|General", "l’eau|water|General"]);
});

test("what is typed while Save and add another writes is kept", async () => {
  await launchWith();
  await tap("Add");
  await fill({ Key: "ant", Value: "insect" });
  let release;
  void database.transact(() => new Promise((resolve) => (release = resolve)));
  await tap("Save and add another");
  expect(field("Key")).toHaveDisplayValue("");
  await fill({ Key: "be" });
  release();
  await wait(500);
  expect(stored()).toEqual(["ant|insect|General"]);
  expect(field("Key")).toHaveDisplayValue("be");
});

test("a word that Save and add another could not save comes back", async () => {
  await launchWith();
  await tap("Add");
  await fill({ Key: "ant", Value: "insect" });
  disk.failWhen(({ name }) => name === "setItem");
  await tap("Save and add another");
  expect(screen.getByText("Could not save")).toBeVisible();
  expect(field("Value")).toHaveDisplayValue("insect");
  await tap("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a key wraps, and a line break pasted into it becomes a space", async () => {
  await launchWith();
  await tap("Add");
  await fill({ Key: "ice\r\ncream" });
  expect(field("Key")).toHaveDisplayValue("ice cream");
  expect(field("Key").props).toMatchObject({
    multiline: true,
    submitBehavior: "submit",
  });
  // On a phone, this would be the most lines shown.
  expect(field("Key").props.numberOfLines).toBeUndefined();
});

test("a suggested tag completes the one at the cursor", async () => {
  await launchWith("atom|#physics");
  await tap("Add");
  await fill({ Value: "a #ph word" });
  await fireEvent(field("Value"), "selectionChange", {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });
  await tap("#physics · 1");
  expect(field("Value")).toHaveDisplayValue("a #physics word");
});

test("Save lifts only the filter that hides the saved entry", async () => {
  await launchWith("apple|fruit|Food", "ox|animal|Zoo");
  await tap("Food · 1", "radio");
  await fill({ Search: "ap" });
  await add({ Key: "ape", Value: "animal", Category: "Zoo" });
  expect(keys()).toEqual(["ape", "apple"]);
});
