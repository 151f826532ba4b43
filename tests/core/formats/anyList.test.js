import fc from "fast-check";
import { roleOf } from "@/core/formats/table/choice";
import { MAX_FILE_RECORDS } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { read, sheetOf } from "../../fixtures/tables";
import { DEFINITIONS } from "../../fixtures/transfer";

const RUNS = { seed: 20270107, numRuns: 500 };

const PIECES = [
  ...`\t\n\n\n,;|"\\ =：→#*->a1é😀`,
  ...[
    " - ",
    ": ",
    "**",
    "```",
    "|---|",
    "1. ",
    "# ",
    "> ",
    "<b>",
    "#!",
    "#!key",
  ],
  ...["Word", "Meaning", "Tags", "id", "English", "constructor", "__proto__"],
  ...["#html:true\n", "#tags column:2\n", "#guid column:1\n", "sep=|\n"],
];

test("no text or bytes, however split, throw anything but a refusal", () => {
  const property = fc.property(
    fc.oneof(
      {
        weight: 6,
        arbitrary: fc.string({
          unit: fc.constantFrom(...PIECES),
          maxLength: 50,
          size: "max",
        }),
      },
      fc.uint8Array(),
    ),
    fc.record(
      {
        split: fc.constantFrom(
          "words",
          "pairs",
          "|",
          " - ",
          ",",
          " ",
          '"',
          "a",
        ),
        isHeaderIgnored: fc.boolean(),
        columns: fc.constant([[1], [0, 9], [], [2]]),
      },
      { requiredKeys: [] },
    ),
    (content, options) => {
      for (const section of Object.keys(DEFINITIONS)) {
        try {
          read(content, options, section);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
    },
  );
  fc.assert(property, RUNS);
});

/** Ragged rows of blanks, numbers and words that each occur once. */
const anyRows = fc
  .tuple(
    fc.array(
      fc.constantFrom("", "Word", "Meaning", "Tags", "id", "Unit", "Other"),
      { maxLength: 6 },
    ),
    fc.array(fc.array(fc.constantFrom("", "7", "w", "w"), { maxLength: 7 }), {
      maxLength: 14,
      size: "max",
    }),
  )
  .map(([header, rows]) =>
    [
      header,
      ...rows.map((cells, row) =>
        cells.map((cell, at) => (cell === "w" ? `w${row}x${at}` : cell)),
      ),
    ].filter((cells) => cells.some(Boolean)),
  );

const joinedBy = (separator) => (rows) =>
  rows.map((cells) => cells.join(separator)).join("\n");

test.each([
  ["tabs", joinedBy("\t")],
  ["commas", joinedBy(",")],
  ["bars", joinedBy("|")],
  ["dashes", joinedBy(" - ")],
  ["a sheet", (rows) => [sheetOf(rows)]],
])("with %s, each word is imported or shown to be left out", (_, write) => {
  const property = fc.property(anyRows, (rows) => {
    const { checked, tabular } = read(write(rows));
    fc.pre(!!checked);
    const { title, fileColumns, columns, records } = tabular.layout;
    const leftOut = fileColumns
      .filter(({ index }) => roleOf(columns, index) < 0)
      .map(({ index }) => records.map(({ cells }) => cells[index]));
    const names = fileColumns.map(({ name }) => name);
    const shown = JSON.stringify([checked, title, names, leftOut]);
    const words = rows.flat().filter((cell) => cell[0] === "w");
    expect(words.filter((word) => !shown.includes(word))).toEqual([]);
  });
  fc.assert(property, RUNS);
});

// At this size, work that grows with the square of the input never ends.
const MANY = 300_000;

test.each([
  ...[" ", "-", "|", "\\|", "*", "`", "=", ": ", "1", "(", "_", ".", '""'].map(
    (piece) => [
      JSON.stringify(piece),
      `**a${piece.repeat(MANY)}b - c\n${piece.repeat(MANY)}!\n1${piece.repeat(MANY)}!`,
    ],
  ),
  ["quotations", `a - b\n${"> c\n".repeat(MANY / 10)}`],
  ["tables", "a|b\n-|-\n\n".repeat(MANY / 20)],
  ["breaks in a tag", `Word,Tags\na,b${".".repeat(MANY)}`],
  ["nested tags", `#html:true\na\t${"<b></i>".repeat(MANY / 6)}`],
])("a list of very many %s is read to its end", (_, text) => {
  for (const split of [undefined, "|", "pairs", "*"]) {
    expect(read(text, { split }).tabular.table.rows).not.toEqual([]);
  }
});

test("header lines count towards the limit on records", () => {
  expect(() => read("#!\n".repeat(MAX_FILE_RECORDS + 1))).toThrow(
    "tooManyRecords",
  );
});
