import { readBackup, writeBackup } from "@/core/formats/backup/backupFile";
import { finish } from "@/utils/functions/work";
import { backup } from "../../fixtures/smallBackup";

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

const changed = (section, fields) =>
  spoilt((file) => Object.assign(file[section][0], fields));

test.each([
  ["2026-01-02T10:00Z", "2026-01-02T10:00:00.000Z"],
  ["2026-01-02T10:00:00+0100", "2026-01-02T09:00:00.000Z"],
  ["2026-01-02 10:00:00.123456-03", "2026-01-02T13:00:00.123Z"],
  ["20260102t100005,5z", "2026-01-02T10:00:05.500Z"],
  ["2026-01-31T24:00:00Z", "2026-02-01T00:00:00.000Z"],
  ["9999-12-31T23:00-08:00", "+010000-01-01T07:00:00.000Z"],
])("the time %s is restored as %s", (due, stored) => {
  expect(finish(readBackup(changed("todos", { due }))).todos[0].due).toBe(
    stored,
  );
});

test.each([
  ["dictionary", { category: "" }, { category: "General" }],
  ["dictionary", { category: undefined }, { category: "General" }],
  ["dictionary", { category: "c".repeat(300) }, {}],
  ["dictionary", { value: "a \ufffd b" }, { tags: [] }],
  ["dictionary", { tags: ["Wrong"] }, { tags: ["food"] }],
  ["dictionary", { id: "i".repeat(300) }, {}],
  ["memories", { text: "#Paris", tags: undefined }, { tags: ["paris"] }],
  ["memories", { text: " " }, {}],
  ["notes", { category: " " }, { category: "General" }],
  ["todos", { notes: "n".repeat(30_000) }, {}],
  ["todos", { calendarEventId: undefined }, { calendarEventId: null }],
])("case %#, in %s, is restored", (section, fields, mended) => {
  const [record] = finish(readBackup(changed(section, fields)))[section];
  expect(record).toEqual({ ...backup[section][0], ...fields, ...mended });
});

const [A, B] = ["a", "b"].map((letter) => letter.repeat(6000));
const LONG_KEY = "k".repeat(200);

test.each([
  [
    "equal once normalised keep both meanings",
    [
      ["café", "coffee"],
      ["cafe\u0301 ", "bar #place"],
      ["café", "coffee"],
    ],
    [["café", "coffee\nbar #place"]],
  ],
  [
    "only look alike both stay",
    [
      ["l'eau", "water"],
      ["l’eau", "the water"],
    ],
    [
      ["l'eau", "water"],
      ["l’eau", "the water"],
    ],
  ],
  [
    "too long in meaning are numbered",
    [
      ["é", A],
      ["e\u0301", B],
      ["é (2)", "taken"],
    ],
    [
      ["é", A],
      ["é (2)", "taken"],
      ["é (3)", B],
    ],
  ],
  [
    "too long to number are shortened",
    [
      [LONG_KEY, A],
      [LONG_KEY, B],
    ],
    [
      [LONG_KEY, A],
      [`${"k".repeat(190)}… (2)`, B],
    ],
  ],
])("keys %s, and the result reads back", (_, pairs, expected) => {
  const entries = pairs.map(([key, value], at) => ({
    ...backup.dictionary[0],
    id: String(at),
    key,
    value,
  }));
  const restored = finish(
    readBackup(spoilt((file) => (file.dictionary = entries))),
  );
  expect(
    new Set(restored.dictionary.map(({ key, value }) => [key, value])),
  ).toEqual(new Set(expected));
  expect(finish(readBackup(finish(writeBackup(restored))))).toEqual(restored);
});

const bad = (text) => ({ code: "badField", text });

test.each([
  ["no text", "", { code: "notABackup" }],
  ["null", "null", { code: "notABackup" }],
  ["its end cut off", json.slice(0, -20), { code: "backupCutOff" }],
  [
    "another format",
    spoilt((file) => (file.format = "other")),
    { code: "notABackup" },
  ],
  [
    "a later version",
    spoilt((file) => (file.version = 2)),
    { code: "laterBackup" },
  ],
  ["no version", spoilt((file) => delete file.version), bad("version")],
  ["a section missing", spoilt((file) => delete file.notes), bad("notes")],
  ["null for a record", spoilt((file) => file.notes.push(null)), bad("id")],
  [
    "a blank key",
    changed("dictionary", { key: " " }),
    { code: "required", field: "key" },
  ],
  [
    "a long key",
    changed("dictionary", { key: "k".repeat(201) }),
    { code: "tooLong", limit: 200 },
  ],
  [
    "an id twice",
    spoilt((file) => file.notes.push(file.notes[0])),
    { code: "idTwice" },
  ],
  [
    "no such day",
    changed("memories", { date: "2027-02-29" }),
    { code: "badDate", text: "2027-02-29" },
  ],
  ["a bad due time", changed("todos", { due: "soon" }), bad("due")],
  [
    "no such due day",
    changed("todos", { due: "2027-02-30T09:00:00.000Z" }),
    bad("due"),
  ],
  [
    "no such hour",
    changed("notes", { updatedAt: "2027-02-03T25:00" }),
    bad("updatedAt"),
  ],
  [
    "a bad offset",
    changed("todos", { reminderOffsetMin: 15 }),
    bad("reminderOffsetMin"),
  ],
])("a backup with %s is refused", (_, text, problem) => {
  expect(() => finish(readBackup(text))).toThrow(
    expect.objectContaining({ problem: expect.objectContaining(problem) }),
  );
});

test("a backup of more bytes than Restore takes is not written", () => {
  const note = { ...backup.notes[0], body: "猫".repeat(20_000) };
  expect(() =>
    finish(writeBackup({ ...backup, notes: Array(3500).fill(note) })),
  ).toThrow("backupTooLarge");
});
