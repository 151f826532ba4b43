import {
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

describe("a file with no base, older than an edit in the app", () => {
  const records = threeWords();
  const { text } = exportOf(dictionary, records);
  const onto = change(records, "apple\tnewer");
  const file = text.replace("pet", "feline");
  const valuesAfter = (decisions) =>
    importFile(dictionary, file, { onto, decisions }).records.map(
      ({ value }) => value,
    );

  test("makes only that entry a conflict", () => {
    expect(importFile(dictionary, file, { onto }).plan).toMatchObject({
      conflicts: [{ record: { key: "apple" }, reason: "changedInApp" }],
      changed: [{ record: { key: "cat" } }],
    });
  });

  test("trusts no time once the clock is behind the file's", () => {
    const now = "2020-01-01T00:00:00.000Z";
    expect(
      importFile(dictionary, file, { onto, now }).plan.conflicts,
    ).toHaveLength(2);
  });

  test("overwrites it only if the user says so", () => {
    expect(valuesAfter({})).toEqual(["newer", "loaf", "feline"]);
    expect(valuesAfter({ forAll: "mine" })[0]).toBe("newer");
    expect(valuesAfter({ forAll: "file" })[0]).toBe("fruit");
    const byRow = new Map([["conflicts 0", "mine"]]);
    expect(valuesAfter({ forAll: "file", byRow })[0]).toBe("newer");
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

test("a note that only resembles one is a conflict, unless the file has a base", () => {
  const onto = recordsOf(notes, [["Home", "Shopping", "milk"]]);
  const { text, base } = exportOf(notes, onto);
  const file = text.replace("milk", "nails");
  expect(
    importFile(notes, file, { onto, bases: [base] }).plan.conflicts,
  ).toEqual([]);

  const decisions = { forAll: "both" };
  const { plan, records } = importFile(notes, file, { onto, decisions });
  expect(plan.conflicts).toMatchObject([{ reason: "resembles" }]);
  expect(records.map(({ body }) => body)).toEqual(["nails", "milk"]);
});

test("the list's category takes only new lines that name none", () => {
  const { records } = importFile(
    dictionary,
    "cat\tfeline\ndog\tpet\tPets\negg\toval",
    { onto: threeWords(), defaultCategory: "Food" },
  );
  expect(records.map(({ category }) => category)).toEqual([
    "Food",
    "Food",
    "Animals",
    "Pets",
    "Food",
  ]);
});

describe("keys that look alike", () => {
  const keysAfter = (stored, file) =>
    importFile(dictionary, file, {
      onto: recordsOf(
        dictionary,
        stored.map((key) => [key, "old", "General"]),
      ),
    }).records.map(({ key, value }) => `${key}=${value}`);

  test("are one key, spelled as it is stored", () => {
    expect(
      keysAfter(
        ["l'eau", "ice cream", "rainbow", "don’t"],
        "l’eau\t1\nice\u00a0 cream\t2\nrain\u00adbow\u200e\t3\ndon't\t4",
      ),
    ).toEqual(["don’t=4", "ice cream=2", "l'eau=1", "rainbow=3"]);
  });

  test("are one key within a list too", () => {
    expect(keysAfter([], "l'eau\t1\nl’eau\t2")).toEqual(["l'eau=2"]);
  });

  test("each match their own line where both are stored, and both are handed on", () => {
    const twins = ["l'eau=2", "l’eau=1"];
    expect(keysAfter(["l'eau", "l’eau"], "l’eau\t1\nl'eau\t2")).toEqual(twins);
    expect(
      keysAfter([], "#!pk-dictionary\tversion=1\nl’eau\t1\nl'eau\t2"),
    ).toEqual(twins);
  });

  test("are told apart by a joiner", () => {
    expect(keysAfter(["نامهای"], "نامه\u200cای\t1")).toHaveLength(2);
  });
});

describe("a repeated key", () => {
  const file = "bank\tmoney house\tTown\nbank\triver side\nbank\tmoney house\n";

  test("offers every meaning only where its lines differ", () => {
    expect(importFile(dictionary, file).plan.hasOtherMeanings).toBe(true);
    expect(importFile(dictionary, "a\t1\na\t1").plan.hasOtherMeanings).toBe(
      false,
    );
  });

  test("keeps its meanings in the file's order", () => {
    const { records } = importFile(dictionary, file, {
      isKeepingMeanings: true,
    });
    expect(cellsOf(dictionary, records)).toEqual([
      ["bank", "money house\nriver side", "Town"],
    ]);
  });

  test("names a meaning that does not fit", () => {
    const long = `a\t${"x".repeat(6000)}\na\t${"y".repeat(6000)}\na\tz`;
    const { plan, records } = importFile(dictionary, long, {
      isKeepingMeanings: true,
    });
    expect(plan.invalid).toMatchObject([
      { line: 2, problem: { code: "tooLong" } },
    ]);
    expect(records[0].value).toBe(`${"x".repeat(6000)}\nz`);
  });
});

test.each([
  ["dictionary", "#!pk-dictionary\tversion=1\n#!key\tcategory\napple\tFood"],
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
