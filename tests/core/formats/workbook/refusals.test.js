import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import attempt from "lodash/attempt";
import mapValues from "lodash/mapValues";
import omit from "lodash/omit";
import { Refusal } from "@/utils/functions/problem";
import { DEFINITIONS, exportOf, recordsOf } from "../../../fixtures/transfer";
import {
  fixture,
  gridOf,
  partsOf,
  readingOf,
  tablesOf,
  textCell,
  textRows,
  workbookOf,
  zipOf,
} from "../../../fixtures/workbook";

// Small, so that passing them is quick.
jest.mock("@/utils/constants/limits", () => ({
  ...jest.requireActual("@/utils/constants/limits"),
  MAX_FILE_MEGABYTES: 4,
  MAX_FILE_RECORDS: 5000,
}));

const RUNS = { seed: 20270107, numRuns: 400 };

const WORDS = { rows: textRows(["sol", "sun"]) };
const withRows = (rows, shared) => () => workbookOf([{ rows }], shared);

const compoundFile = (stream) => () => {
  const bytes = Buffer.alloc(2048);
  bytes.write("d0cf11e0a1b11ae1", "hex");
  bytes.write(stream, 1152, "utf16le");
  return bytes;
};

test.each([
  ["an .xls", compoundFile("Workbook"), "notXlsx"],
  [
    "Excel's XML",
    () =>
      '<?xml version="1.0"?>\n<Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet"/>',
    "notXlsx",
  ],
  ["too many rows", withRows(WORDS.rows.repeat(5002)), "tooManyRecords"],
  ["a password", compoundFile("EncryptedPackage"), "zipEncrypted"],
  ["a zip of other files", () => zipOf({ "words.txt": "a\tb" }), "notXlsx"],
  ["an empty zip", () => zipOf({}), "notXlsx"],
  [
    "a text document",
    () => zipOf({ ...partsOf([]), "xl/workbook.xml": "<w:document/>" }),
    "notXlsx",
  ],
  ["no text", withRows("<row/>"), "emptyWorkbook"],
  ["half a file", () => workbookOf([WORDS]).slice(0, 700), "zipDamaged"],
  [
    "a lost sheet",
    () => zipOf(omit(partsOf([WORDS]), ["xl/sheet0.xml"])),
    "zipDamaged",
  ],
  ["an unclosed row", withRows(`${WORDS.rows}<row>`), "zipDamaged"],
  ["a lost string", withRows('<row><c t="s"><v>3</v></c></row>'), "zipDamaged"],
  ["endless text", withRows(textRows(["x".repeat(2e6)])), "zipDamaged"],
  ["an endless tag", withRows("<row ".repeat(5e5)), "zipDamaged"],
  [
    "endless nesting",
    withRows("<a>".repeat(1e5) + "</a>".repeat(1e5)),
    "zipDamaged",
  ],
  [
    "one long text on every row",
    withRows('<row><c t="s"><v>0</v></c></row>'.repeat(5000), {
      strings: `<si><t>${"x".repeat(30_000)}</t></si>`,
    }),
    "zipTooLarge",
  ],
  [
    "a far cell on every row",
    withRows(`<row>${textCell("x", "XFD1")}</row>`.repeat(4000)),
    "zipTooLarge",
  ],
])("%s is refused with the cause", (_, make, code) => {
  expect(() => tablesOf(make())).toThrow(code);
});

test("sheets that together pass the limit are refused by their stated sizes", () => {
  const bytes = Buffer.from(workbookOf([WORDS, WORDS]));
  for (const name of ["xl/sheet0.xml", "xl/sheet1.xml"]) {
    bytes.writeUInt32LE(3 * 2 ** 20, bytes.lastIndexOf(name) - 22);
  }
  expect(() => tablesOf(bytes)).toThrow("zipTooLarge");
});

test("an export that could not be imported again is not written", () => {
  const { notes } = DEFINITIONS;
  const rows = Array.from({ length: 60 }, (_, at) => [
    "A",
    "",
    `${at}`.padEnd(20_000, "&"),
  ]);
  expect(() =>
    exportOf(notes, recordsOf(notes, rows), { kind: "workbook" }),
  ).toThrow("exportTooLarge");
});

describe("whatever the damage", () => {
  const whole = fixture("workbooks/as-displayed.xlsx");

  /** Whether it is read or refused, in no more steps than it has bytes. */
  const endsWell = (bytes) => {
    const work = readingOf(bytes);
    let steps = 0;
    const error = attempt(() => {
      while (steps <= bytes.length && !work.next().done) steps++;
    });
    return steps <= bytes.length && (!error || error instanceof Refusal);
  };

  test("arbitrary bytes are refused", () => {
    const start = fc.constantFrom("504b0304", "504b0506", "d0cf11e0");
    const property = fc.property(
      start,
      fc.uint8Array({ size: "large" }),
      (hex, rest) => {
        const bytes = Buffer.concat([Buffer.from(hex, "hex"), rest]);
        expect(() => tablesOf(bytes)).toThrow(Refusal);
      },
    );
    fc.assert(property, RUNS);
  });

  test("a changed byte is refused or changes no cell", () => {
    const cells = gridOf(whole);
    for (let at = 4; at < whole.length; at += 5) {
      const changed = whole.slice();
      changed[at] ^= 1 << (at % 8);
      const result = attempt(gridOf, changed);
      if (!(result instanceof Refusal)) expect(result).toEqual(cells);
    }
  });

  test("changed XML is read or refused", () => {
    const parts = mapValues(unzipSync(whole), (bytes) => strFromU8(bytes));
    const paths = Object.keys(parts).filter(
      (path) => !/theme|docProps|Content/.test(path),
    );
    const piece = fc.constantFrom(
      ...`<>"'&/ =-9eZ[`,
      "",
      "<row>",
      "</c>",
      "<c/>",
      "&#0;",
      "<!--",
      "1e999",
    );
    const property = fc.property(
      fc.constantFrom(...paths),
      fc.noBias(fc.nat()),
      fc.nat(3),
      piece,
      (path, place, cut, added) => {
        const xml = parts[path];
        const at = place % xml.length;
        return endsWell(
          zipOf({
            ...parts,
            [path]: xml.slice(0, at) + added + xml.slice(at + cut),
          }),
        );
      },
    );
    fc.assert(property, RUNS);
  });
});
