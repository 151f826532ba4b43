import ExcelJS from "exceljs";
import fc from "fast-check";
import { lookAlikeKey } from "@/core/sections/lookAlike";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { exported } from "../../../fixtures/device";
import {
  cellsOf,
  DEFINITIONS,
  exportOf,
  importFile,
  recordsOf,
} from "../../../fixtures/transfer";
import { fixture, gridOf, tablesOf } from "../../../fixtures/workbook";

const RUNS = { seed: 20270107, numRuns: 150 };
const WORKBOOK = { kind: "workbook" };
const { dictionary, notes } = DEFINITIONS;

const open = (bytes) => new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
const save = async (workbook) =>
  new Uint8Array(await workbook.xlsx.writeBuffer());

/** The workbook as another program saves it after `change`. */
const edited = async (bytes, change) => {
  const workbook = await open(bytes);
  change(workbook.worksheets[0], workbook);
  return save(workbook);
};

const write = (definition, rows) =>
  exportOf(definition, recordsOf(definition, rows), WORKBOOK).content;
const read = (definition, bytes) =>
  cellsOf(definition, importFile(definition, bytes).records);

// What means something to XML, a spreadsheet or the text format.
const PIECES = [
  ...`\t\n\r\\n"'=+#<>&_x 0é\x01\x0b\x1f\x7f\x85\u2028\ufeff\uffff😀`,
  ...["_x000D_", "_x005F_", "_x00", "&amp;", "&#10;", "]]>", "007", "TRUE"],
  ...["#!key", "#!pk-notes"],
];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 6 }),
  fc.string({ unit: "binary" }),
  fc.constantFrom("Key", "Value", "Title", "Body", "key", "word", "meaning"),
);
const trimmed = text.map(cleanAndTrim);
const category = fc.constantFrom("Category", "Key", "=1", "<a> & _x0041_");
const ROWS = {
  dictionary: fc.uniqueArray(
    fc.tuple(trimmed.filter(Boolean), trimmed, category),
    {
      selector: ([key]) => lookAlikeKey(key),
    },
  ),
  notes: fc.array(
    fc
      .tuple(category, trimmed, text.map(cleanText))
      .filter(([, title, body]) => !!(title + body).trim()),
  ),
};

test.each(Object.keys(ROWS))("any valid %s survive a workbook", (section) => {
  const definition = DEFINITIONS[section];
  const property = fc.property(ROWS[section], (rows) => {
    expect(read(definition, write(definition, rows))).toEqual(
      cellsOf(definition, recordsOf(definition, rows)),
    );
  });
  fc.assert(property, RUNS);
});

describe("exceljs", () => {
  const FEWER = { ...RUNS, numRuns: 25 };

  test("reads what the app writes", () =>
    fc.assert(
      fc.asyncProperty(ROWS.notes, async (rows) => {
        const [sheet] = (await open(write(notes, rows))).worksheets;
        expect(
          rows.map((cells, row) =>
            cells.map((_, at) => sheet.getCell(row + 2, at + 1).text),
          ),
        ).toEqual(rows);
      }),
      FEWER,
    ));

  test("writes what the app reads", () => {
    const cell = fc.string({ unit: "grapheme" }).map((rest) => `<${rest}\n`);
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(cell, cell), { minLength: 1 }),
        async (rows) => {
          const workbook = new ExcelJS.Workbook();
          workbook.addWorksheet().addRows(rows);
          expect(gridOf(await save(workbook))).toEqual(rows);
        },
      ),
      FEWER,
    );
  });

  test("finds Text columns, a bold header and the mark out of sight", async () => {
    const [sheet, mark] = (await open(write(dictionary, []))).worksheets;
    expect(sheet.columns.map(({ numFmt, width }) => [numFmt, width])).toEqual([
      ["@", 30],
      ["@", 60],
      ["@", 20],
    ]);
    expect(sheet.getCell("B1").font.bold).toBe(true);
    expect(mark.state).toBe("hidden");
  });
});

describe("an export of release 1.1", () => {
  const file = fixture("release-1.1/dictionary.xlsx");
  const ENTRIES = [
    ["#!wow", "a\tb", "General"],
    ["=1+1", "007", "General"],
    ["apple", "fruit", "Food"],
    ["go", "went\ngone", "Verbs"],
    ["Key", "Value", "Category"],
    ["pear", "soft", "Food"],
    ["word", "meaning", "General"],
    ["x", "_x000D_ <b> &amp; \x07", "General"],
    ["猫", "cat 🐈", "General"],
  ];
  const bringBack = (name) => {
    const { records, base } = importFile(dictionary, file);
    return importFile(dictionary, fixture(`workbooks/${name}.xlsx`), {
      onto: records,
      bases: [base],
    });
  };

  test("opens whole", () => {
    expect(read(dictionary, file)).toEqual(ENTRIES);
    expect(read(notes, fixture("release-1.1/notes.xlsx"))).toEqual([
      ["Home", "Shopping", "  milk\n\neggs\n"],
      ["Home", "", "untitled"],
      ["Work", "Only a title", ""],
    ]);
  });

  test("is unchanged, and keeps its mark, once LibreOffice has saved it", () => {
    const { counts, reading } = bringBack("calc-saved");
    expect(counts).toMatchObject({ new: 0, overwrite: 0, unchanged: 9 });
    expect(reading.checked.exports).toEqual([
      { exportedAt: "2027-01-07T03:51:04.472Z" },
    ]);
  });

  test("has just the edits made in LibreOffice, with the header sorted in", () => {
    const { counts, records } = bringBack("calc-edited");
    expect(counts).toMatchObject({ new: 1, overwrite: 2, unchanged: 7 });
    expect(cellsOf(dictionary, records)).toEqual(
      ENTRIES.with(2, ["apple", "red fruit", "Food"])
        .with(5, ["pears", "soft", "Food"])
        .toSpliced(4, 0, ["half", "1/2", "General"]),
    );
  });
});

describe("an edited export", () => {
  const LINES = [
    "Key\tValue\tKeys",
    "sol\tsun\tSky",
    "Value\tKey\tKeys",
    "word\t\tKeys",
  ];

  test("merges with what changed in the app", async () => {
    const { app, file } = await exported("dictionary", LINES, WORKBOOK);
    await app.refile("sol", "Stars");
    await app.delete("word");
    await app.import(
      await edited(file, (sheet) => (sheet.getCell("B3").value = "the sun")),
    );
    expect(await app.lines()).toEqual([
      LINES[0],
      "sol\tthe sun\tStars",
      LINES[2],
    ]);
  });

  test.each([
    ["its header deleted", (sheet) => sheet.spliceRows(1, 1)],
    [
      "its headings reworded",
      (sheet) =>
        ["Mot", "Sens", "Thème"].forEach(
          (heading, at) => (sheet.getCell(1, at + 1).value = heading),
        ),
    ],
    [
      "a column moved",
      (sheet) => {
        sheet.getColumn(4).values = sheet.getColumn(1).values;
        sheet.spliceColumns(1, 1);
      },
    ],
    ["a column deleted", (sheet) => sheet.spliceColumns(3, 1)],
    ["an empty column in front", (sheet) => sheet.spliceColumns(1, 0, [])],
    ["its sheet renamed", (sheet) => (sheet.name = "Mine")],
    [
      "another sheet in front",
      (_, workbook) => {
        const added = workbook.addWorksheet("Summary");
        added.addRow(["made", "today"]);
        added.orderNo = -1;
      },
    ],
  ])("changes nothing with %s", async (_, change) => {
    const { app, file } = await exported("dictionary", LINES, WORKBOOK);
    const context = { onto: await app.records(), bases: await app.bases() };
    const { counts, plan } = importFile(
      dictionary,
      await edited(file, change),
      context,
    );
    expect(counts).toEqual({ new: 0, overwrite: 0, unchanged: 4, repeated: 0 });
    expect(plan.invalid).toEqual([]);
  });

  test("is refused by another section, and by an earlier version", async () => {
    const file = write(notes, [["Home", "Shopping", "milk"]]);
    expect(() => tablesOf(file)).toThrow("otherSection");
    const later = await edited(
      file,
      (_, { worksheets }) => (worksheets[1].getCell("B1").value = "version=2"),
    );
    expect(() => importFile(notes, later)).toThrow("laterVersion");
  });
});
