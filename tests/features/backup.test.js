import {
  readBackup,
  writeBackup,
} from "@/features/Settings/services/backupFile";
import { planMerge } from "@/features/Settings/services/mergeRecords";
import { Refusal } from "@/utils/functions/problem";
import { finish } from "@/utils/functions/work";
import { apply, cellsOf, FORMATS, recordsOf, tick } from "../fixtures/transfer";

const { dictionary, memories, notes, todos } = FORMATS;

const backup = {
  dictionary: recordsOf(dictionary, [
    ["apple", 'a "red"\nfruit #food', "Food"],
    ["猫", "", "General"],
  ]),
  memories: recordsOf(memories, [["0099-07-14", "long ago"]]),
  todos: recordsOf(todos, [["2027-03-01 09:00", "Call", "10", "done"]]),
  notes: recordsOf(notes, [["Home", "", "  indented\n"]]).map((note) => ({
    ...note,
    refiledAt: tick(),
  })),
  exportedAt: tick(),
};
const json = finish(writeBackup(backup));

const spoilt = (spoil) => {
  const file = JSON.parse(json);
  spoil(file);
  return JSON.stringify(file);
};

test("a backup reads back exactly", () => {
  expect(JSON.parse(json)).toMatchObject({ format: "pk-backup", version: 1 });
  expect(finish(readBackup(json))).toEqual(backup);
});

test("so does an empty one", () => {
  const empty = {
    ...backup,
    dictionary: [],
    memories: [],
    todos: [],
    notes: [],
  };
  expect(finish(readBackup(finish(writeBackup(empty))))).toEqual(empty);
});

test.each([
  ["no text", ""],
  ["null", "null"],
  ["its end cut off", json.slice(0, -20)],
  ["another format", spoilt((file) => (file.format = "other"))],
  ["a later version", spoilt((file) => (file.version = 2))],
  ["a section missing", spoilt((file) => delete file.notes)],
  ["a blank key", spoilt((file) => (file.dictionary[0].key = " "))],
  ["a long key", spoilt((file) => (file.dictionary[0].key = "k".repeat(201)))],
  ["a key twice", spoilt((file) => (file.dictionary[1].key = "apple"))],
  ["an id twice", spoilt((file) => file.notes.push(file.notes[0]))],
  ["no such day", spoilt((file) => (file.memories[0].date = "2027-02-29"))],
  ["a bad due time", spoilt((file) => (file.todos[0].due = "soon"))],
  ["a bad offset", spoilt((file) => (file.todos[0].reminderOffsetMin = 15))],
])("a backup with %s is refused", (_, text) => {
  expect(() => finish(readBackup(text))).toThrow(
    new Refusal({ code: "notABackup" }),
  );
});

describe("merging", () => {
  const merge = (format, mine, theirs) =>
    apply(format, mine, finish(planMerge(mine, theirs, format))).records;
  const edited = (record, fields) => ({
    ...record,
    ...fields,
    updatedAt: tick(),
  });

  test.each(Object.keys(FORMATS))(
    "%s with themselves changes nothing",
    (name) => {
      expect(
        finish(planMerge(backup[name], backup[name], FORMATS[name])),
      ).toEqual({ added: [], updated: [], removed: [] });
    },
  );

  test("keeps the newer version, on whichever side it is", () => {
    const [apple, cat] = backup.dictionary;
    const mine = [edited(apple, { value: "mine" }), cat];
    const theirs = [apple, edited(cat, { value: "theirs" })];
    expect(merge(dictionary, mine, theirs)).toEqual([mine[0], theirs[1]]);
  });

  test("matches another device's entries by key and categories by name", () => {
    const theirs = recordsOf(dictionary, [
      ["apple", "newer", "FOOD"],
      ["bread", "loaf", "food"],
    ]);
    const merged = merge(dictionary, backup.dictionary, theirs);
    expect(cellsOf(dictionary, merged)).toEqual([
      ["apple", "newer", "Food"],
      ["bread", "loaf", "Food"],
      ["猫", "", "General"],
    ]);
    expect(merged[0].id).toBe(backup.dictionary[0].id);
  });

  test("leaves one entry where a rename makes two keys equal", () => {
    const renamed = edited(backup.dictionary[1], { key: "apple" });
    expect(merge(dictionary, backup.dictionary, [renamed])).toEqual([renamed]);
  });

  test("keeps this device's calendar event", () => {
    const mine = { ...backup.memories[0], calendarEventId: "7" };
    const theirs = edited(mine, { text: "newer", calendarEventId: "99" });
    expect(merge(memories, [mine], [theirs])).toMatchObject([
      { text: "newer", calendarEventId: "7" },
    ]);
  });
});
