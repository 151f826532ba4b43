import { planMerge } from "@/core/merge/mergeBackup";
import { finish } from "@/utils/functions/work";
import {
  apply,
  cellsOf,
  DEFINITIONS,
  recordsOf,
  tick,
} from "../../fixtures/transfer";

const { dictionary, memories, notes, todos } = DEFINITIONS;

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

describe("merging", () => {
  const merge = (format, mine, theirs) =>
    apply(format, mine, finish(planMerge(mine, theirs, format))).records;
  const edited = (record, fields) => ({
    ...record,
    ...fields,
    updatedAt: tick(),
  });

  test.each(Object.keys(DEFINITIONS))(
    "%s with themselves changes nothing",
    (name) => {
      expect(
        finish(planMerge(backup[name], backup[name], DEFINITIONS[name])),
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
