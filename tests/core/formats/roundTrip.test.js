import fc from "fast-check";
import { planUndo, toUndoLines } from "@/core/merge/undo";
import { lookAlikeKey } from "@/core/sections/lookAlike";
import { Refusal } from "@/utils/functions/problem";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { finish } from "@/utils/functions/work";
import {
  apply,
  cellsOf,
  exportOf,
  DEFINITIONS,
  importFile,
  recordsOf,
} from "../../fixtures/transfer";

const RUNS = { seed: 20270106, numRuns: 300 };

// What means something to the reader, a spreadsheet or Unicode.
const PIECES = [
  ...`\t\n\r\\n"'=+-@#,;  a0é\u0303\u00a0\u2028\ufeff\ufffd\0😀`,
  ...["#!", "#!key", "#!pk-notes", "#html:true", "sep=;", "key", "value"],
  ...["title", "body", "007", "1/2", "May 5", "TRUE", "<br>", "\ud800"],
];
const textOf = (maxLength) =>
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength }),
    },
    fc.string({ unit: "binary", maxLength }),
  );
const trimmed = textOf(6).map(cleanAndTrim);
// Lowercase, since categories that differ only in case are one category.
const category = fc.oneof(
  fc.constantFrom("home", "work"),
  textOf(4).map((text) => cleanAndTrim(text.toLowerCase()) || "misc"),
);
const colliding = (other) => fc.oneof(fc.constantFrom("", "Shopping"), other);

const ROWS = {
  dictionary: fc.uniqueArray(
    fc.tuple(colliding(trimmed).filter(Boolean), trimmed, category),
    { selector: ([key]) => lookAlikeKey(key) },
  ),
  notes: fc.array(
    fc
      .tuple(category, colliding(trimmed), colliding(textOf(8).map(cleanText)))
      .filter(([, title, body]) => !!(title + body).trim()),
  ),
};

describe.each(Object.entries(ROWS))("any valid %s", (section, anyRows) => {
  const definition = DEFINITIONS[section];
  const anyRecords = anyRows.map((rows) => recordsOf(definition, rows));

  test("survive export and import exactly", () => {
    const property = fc.property(anyRecords, (records) => {
      const result = importFile(definition, exportOf(definition, records).text);
      expect(result.plan.invalid).toEqual([]);
      expect(cellsOf(definition, result.records)).toEqual(
        cellsOf(definition, records),
      );
    });
    fc.assert(property, RUNS);
  });

  test("are not changed by a second import", () => {
    const property = fc.property(anyRecords, anyRecords, (mine, theirs) => {
      const { text } = exportOf(definition, theirs);
      const first = importFile(definition, text, { onto: mine });
      const second = importFile(definition, text, { onto: first.records });
      expect(second.counts.unchanged).toBe(theirs.length);
      expect(second.records).toEqual(first.records);
    });
    fc.assert(property, RUNS);
  });

  test("are as before once an import is undone", () => {
    const anyDecisions = fc.record({
      forAll: fc.constantFrom("file", "mine"),
      isRemovingMissing: fc.boolean(),
    });
    const property = fc.property(
      anyRecords,
      anyRecords,
      anyDecisions,
      (mine, edited, decisions) => {
        const { text } = exportOf(definition, edited);
        const { records, change } = importFile(definition, text, {
          onto: mine,
          decisions,
        });
        const lines = finish(toUndoLines(definition, change));
        const undo = finish(planUndo(definition, records, lines, change.stamp));
        expect(apply(definition, records, undo).records).toEqual(mine);
      },
    );
    fc.assert(property, RUNS);
  });
});

describe.each(Object.entries(DEFINITIONS))("the %s reader", (_, definition) => {
  const importOrRefuse = (content) => {
    try {
      importFile(definition, content);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  };

  test("throws nothing but a refusal", () => {
    const unit = fc.constantFrom(
      ...PIECES.filter((piece) => !/[\0\ud800\ufffd]/u.test(piece)),
      ...["\t", "\n", "\n#separator:", "\n#deck column:", "##name\t"],
      ...["2027-03-01", "9999-12-31", "0001-01-01", " 23:59", "-23:59", "z"],
    );
    const content = fc.oneof(
      { weight: 4, arbitrary: fc.string({ unit, maxLength: 60, size: "max" }) },
      textOf(40),
      fc.uint8Array(),
    );
    fc.assert(fc.property(content, importOrRefuse), RUNS);
  });
});

// At this size, work that grows with the square of the input never ends.
const MANY = 300_000;
const HEADER = "#!pk-dictionary\tversion=1\n";

test.each([
  ["quotes", "dictionary", '"'.repeat(MANY + 1)],
  ["lines that open a quote", "dictionary", '"a\tb\n'.repeat(MANY / 6)],
  ["stray quotes among commas", "dictionary", 'a,"b""\n'.repeat(MANY / 6)],
  ["quoted cells that never end", "dictionary", ',"a"'.repeat(MANY / 3) + "x"],
  ["tabs", "dictionary", `a${"\t".repeat(MANY)}b`],
  ["spaces", "dictionary", `a,${" ".repeat(MANY)}b\nc,d`],
  ["blank lines", "dictionary", "\r\n".repeat(MANY)],
  ["backslashes", "dictionary", `a\t${"\\".repeat(MANY)}x\\n`],
  ["apostrophes", "dictionary", `a\t${"'".repeat(MANY)}x`],
  ["digits", "dictionary", `a\t'${"1 ".repeat(MANY)}x`],
  ["header lines", "dictionary", HEADER.repeat(MANY / 10)],
  ["one key", "dictionary", "a\tb\n".repeat(MANY / 6)],
  ["open tags", "dictionary", `#html:true\na\t${"<".repeat(MANY)}`],
  ["one note", "notes", "a\tb\tc\n".repeat(MANY / 10)],
  ["digits in a date", "todos", `${"1".repeat(MANY)}\ta`],
])("a file of very many %s is read to its end", (_, section, text) => {
  expect(() => importFile(DEFINITIONS[section], text)).not.toThrow();
});

test.each([
  ["exportTooLarge", 3600, "猫".repeat(10_000)],
  ["tooManyRecords", 1_000_001, ""],
])(
  "an export that Import would refuse is not written: %s",
  (code, count, value) => {
    const records = Array(count).fill({ key: "a", value, category: "A" });
    expect(() => exportOf(DEFINITIONS.dictionary, records)).toThrow(code);
  },
);
