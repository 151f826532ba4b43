import { readBackup, writeBackup } from "@/core/formats/backup/backupFile";
import { finish } from "@/utils/functions/work";
import { DEFINITIONS, recordsOf, tick } from "../../fixtures/transfer";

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
    expect.objectContaining({ problem: { code: "notABackup" } }),
  );
});
