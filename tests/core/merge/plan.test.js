import { planUndo } from "@/core/records/revise";
import { finish } from "@/utils/functions/work";
import {
  apply,
  cellsOf,
  exportOf,
  DEFINITIONS,
  importFile,
  recordsOf,
} from "../../fixtures/transfer";

const { dictionary, notes } = DEFINITIONS;

const threeWords = () =>
  recordsOf(dictionary, [
    ["apple", "fruit", "Food"],
    ["bread", "loaf", "Food"],
    ["cat", "pet", "Animals"],
  ]);
const keysOf = (records) => records.map(({ key }) => key);
const change = (onto, line) => importFile(dictionary, line, { onto }).records;
const without = (text, key) =>
  text.replace(new RegExp(`^${key}\t.*\n`, "m"), "");

describe("a file older than an edit in the app", () => {
  const records = threeWords();
  const { text } = exportOf(dictionary, records);
  const onto = change(records, "apple\tnewer");
  const file = text.replace("pet", "feline");
  const valuesAfter = (decisions) =>
    importFile(dictionary, file, { onto, decisions }).records.map(
      ({ value }) => value,
    );

  test("puts only that entry in conflict", () => {
    expect(
      importFile(dictionary, file, { onto }).plan.overwrites,
    ).toMatchObject([
      { record: { key: "apple" }, conflict: "changedSinceExport" },
      { record: { key: "cat" }, conflict: undefined },
    ]);
  });

  test("overwrites it only if the user says so", () => {
    expect(valuesAfter({})).toEqual(["newer", "loaf", "feline"]);
    expect(valuesAfter({ forAll: "mine" })[0]).toBe("newer");
    expect(valuesAfter({ forAll: "file" })[0]).toBe("fruit");
    const byId = { [onto[0].id]: "mine" };
    expect(valuesAfter({ forAll: "file", byId })[0]).toBe("newer");
  });
});

describe("entries no longer in the file", () => {
  const onto = threeWords();
  const { text, made } = exportOf(dictionary, onto);
  const file = without(text, "bread");
  const own = { onto, pastExports: [made] };
  const missingFrom = (content, context) =>
    keysOf(importFile(dictionary, content, context).plan.missing);

  test("are listed, and removed only on request", () => {
    expect(missingFrom(file, own)).toEqual(["bread"]);
    expect(importFile(dictionary, file, own).records).toEqual(onto);
    const decisions = { isRemovingMissing: true };
    const { records } = importFile(dictionary, file, { ...own, decisions });
    expect(keysOf(records)).toEqual(["apple", "cat"]);
  });

  test("leave out what was added or edited after the export", () => {
    const later = change(onto, "bread\tbaked\ndog\tpet");
    expect(missingFrom(file, { ...own, onto: later })).toEqual([]);
  });

  test("are not offered for a stranger's file, or beside an invalid line", () => {
    expect(missingFrom(file, { onto })).toEqual([]);
    expect(missingFrom(`${file}bread loaf\n`, own)).toEqual([]);
  });

  test.each([
    [{ scope: "category", category: "Food" }, ["bread"]],
    [{ scope: "search" }, []],
    [{ scope: "entry" }, []],
  ])("follow the export's scope %j", (scope, keys) => {
    const part = exportOf(dictionary, onto.slice(0, 1), scope);
    expect(missingFrom(part.text, { onto, pastExports: [part.made] })).toEqual(
      keys,
    );
  });
});

test("a target category takes every key in the file", () => {
  const { records } = importFile(dictionary, "cat\tpet\ndog\tpet\tPets", {
    onto: threeWords(),
    targetCategory: "food",
  });
  expect(records.map(({ category }) => category)).toEqual(
    Array(4).fill("Food"),
  );
});

test("a like-named note is in conflict unless this device exported the file", () => {
  const onto = recordsOf(notes, [["Home", "Shopping", "milk"]]);
  const { text, made } = exportOf(notes, onto);
  const file = text.replace("milk", "nails");
  const own = importFile(notes, file, { onto, pastExports: [made] });
  expect(own.plan.overwrites[0].conflict).toBeUndefined();

  const decisions = { forAll: "both" };
  const { plan, records } = importFile(notes, file, { onto, decisions });
  expect(plan.overwrites[0].conflict).toBe("notOurExport");
  expect(records.map(({ body }) => body)).toEqual(["nails", "milk"]);
});

test("undo leaves alone what was edited after the import", () => {
  const { records, undoRecord } = importFile(dictionary, "a\t1\nb\t2");
  const edited = change(records, "b\tmine");
  const undo = finish(planUndo(edited, undoRecord, dictionary));
  expect(cellsOf(dictionary, apply(dictionary, edited, undo).records)).toEqual([
    ["b", "mine", "General"],
  ]);
});

test.each([
  ["dictionary", "#!pk-dictionary\tversion=1\n#!key\tcategory\napple\tFood"],
  ["dictionary", "Word\tDeck\napple\tFood"],
  ["notes", "#!pk-notes\tversion=1\n#!category\ttitle\nHome\tShopping"],
])("%s with a needed column deleted asks for the columns", (section, text) => {
  expect(importFile(DEFINITIONS[section], text)).toBeUndefined();
});

test("exports joined end to end are read as one", () => {
  const records = threeWords();
  const text = records.map((one) => exportOf(dictionary, [one]).text).join("");
  const result = importFile(dictionary, text);
  expect(result.plan.invalid).toEqual([]);
  expect(keysOf(result.records)).toEqual(keysOf(records));
});

test("an export is not taken for CSV because of what its cells hold", () => {
  const records = recordsOf(dictionary, [
    ['";', "", "home"],
    ["/", "", '-"'],
  ]);
  const result = importFile(dictionary, exportOf(dictionary, records).text);
  expect(cellsOf(dictionary, result.records)).toEqual(
    cellsOf(dictionary, records),
  );
});
