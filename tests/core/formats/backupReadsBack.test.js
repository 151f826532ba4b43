import { runInThisContext } from "node:vm";
import fc from "fast-check";
import { readBackup, writeBackup } from "@/core/formats/backup/backupFile";
import { decodeFile } from "@/core/formats/decode";
import { withHeadings } from "@/core/sections/todo";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { finish } from "@/utils/functions/work";
import {
  cellsOf,
  DEFINITIONS,
  exportOf,
  importFile,
  recordsOf,
  tick,
} from "../../fixtures/transfer";

const { dictionary, memories, notes, todos } = DEFINITIONS;

// Jest hands a test a copy of the environment, which `Date` does not follow.
const { env } = runInThisContext("process");
const homeZone = env.TZ;
afterEach(() => {
  if (homeZone) env.TZ = homeZone;
  else delete env.TZ;
});

const EMPTY = {
  dictionary: [],
  memories: [],
  todos: [],
  notes: [],
  exportedAt: tick(),
};
const restored = (records) => {
  const json = finish(writeBackup({ ...EMPTY, ...records }));
  return finish(readBackup(decodeFile(new TextEncoder().encode(json))));
};

const awkward = fc.constantFrom(
  ...'\0\t\r\n "\\#e\u0301\u0323\u0958\u2028\ufeff\ufffd😀',
  "\ud800",
);
const textUpTo = (limit, clean = cleanAndTrim) =>
  fc
    .oneof(
      fc.string({ unit: awkward }),
      fc.string({ unit: "binary" }),
      awkward.map((character) => character.repeat(limit)),
    )
    .map(clean)
    .filter((text) => text !== "" && [...text].length <= limit);

const anyDay = fc.oneof(
  // The calendar's ends, and days on which clocks changed or that a zone skipped.
  fc.constantFrom(
    "0001-01-01",
    "9999-12-31",
    "2027-03-14",
    "2027-11-07",
    "2011-12-30",
  ),
  fc
    .date({
      min: new Date("0001-01-01"),
      max: new Date("9999-12-31"),
      noInvalidDate: true,
    })
    .map((date) => date.toISOString().slice(0, 10)),
);
const anyTodo = fc.tuple(
  anyDay,
  fc.constantFrom("00:00", "01:30", "02:30", "23:59"),
  fc.constantFrom("none", "0", "120"),
  fc.constantFrom("open", "done"),
);
const anyRecords = (definition, ...cells) =>
  fc
    .uniqueArray(fc.tuple(...cells), {
      selector: ([first]) => first,
      maxLength: 3,
    })
    .map((rows) => recordsOf(definition, rows));

const anyBackup = fc.record({
  dictionary: anyRecords(
    dictionary,
    textUpTo(200),
    textUpTo(10_000),
    textUpTo(200),
  ),
  memories: anyRecords(memories, anyDay, textUpTo(10_000)),
  notes: anyRecords(
    notes,
    textUpTo(50),
    textUpTo(200),
    textUpTo(20_000, cleanText),
  ),
  todos: fc.array(anyTodo, { minLength: 1 }).map((rows) => {
    const lines = rows.map(([day, time, ...rest], at) =>
      [`${day} ${time}`, `Task ${at}`, ...rest].join("\t"),
    );
    return importFile(todos, lines.join("\n")).records;
  }),
});

describe.each([
  ["UTC", "2026-01-01T00:00"],
  ["America/Los_Angeles", "2026-01-01T08:00"],
  ["America/St_Johns", "2026-01-01T03:30"],
  ["Asia/Kathmandu", "2025-12-31T18:15"],
  ["Pacific/Apia", "2025-12-31T11:00"],
])("in %s", (zone, newYear) => {
  beforeEach(() => void (env.TZ = zone));

  test("whatever is backed up or exported reads back", () =>
    fc.assert(
      fc.property(anyBackup, (records) => {
        expect(restored(records)).toEqual({ ...EMPTY, ...records });
        const imported = importFile(todos, exportOf(todos, records.todos).text);
        expect(cellsOf(todos, imported.records)).toEqual(
          cellsOf(todos, records.todos),
        );
      }),
      { seed: 20270107, numRuns: 40 },
    ));

  test("the calendar's first hour is overdue, and its last upcoming", () => {
    const { records } = importFile(
      todos,
      "9999-12-31 23:00\tsome day\n0001-01-01 00:00\tlong ago",
    );
    const rows = withHeadings(restored({ todos: records }).todos, new Date());
    expect(rows.map((row) => row.title ?? row)).toEqual([
      "overdue",
      "long ago",
      "upcoming",
      "some day",
    ]);
  });

  test.each(["2026-01-01", "2026-01-01T00:00"])(
    "%s in a backup is on the device's clock",
    (exportedAt) => {
      expect(restored({ exportedAt }).exportedAt).toBe(`${newYear}:00.000Z`);
    },
  );
});
