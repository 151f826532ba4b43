import { createXmlReader } from "@/core/formats/workbook/xml";
import { cellsOf, DEFINITIONS, importFile } from "../../../fixtures/transfer";
import {
  gridOf,
  readingOf,
  tablesOf,
  textCell,
  textRows,
  workbookOf,
} from "../../../fixtures/workbook";

const stylesWith = (format) =>
  typeof format === "number"
    ? `<cellXfs><xf numFmtId="${format}"/></cellXfs>`
    : `<numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts><cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>${stylesWith(164)}`;

const shown = (cell, shared, options) =>
  gridOf(
    workbookOf([{ rows: `<row>${cell}${textCell("end")}</row>` }], shared),
    options,
  )[0][0];

describe("a cell reads as displayed", () => {
  test.each([
    [0, "0.30000000000000004", "0.3"],
    [0, "9.781234567897E12", "9781234567897"],
    [4, "-1234.5", "-1,234.50"],
    [12, "1.5", "1 1/2"],
    [14, "32821", "1989-11-09"],
    [14, "1989-11-09T00:00:00Z", "1989-11-09"],
    [20, "0.75", "18:00"],
    ["d mmmm yyyy", "32821", "9 November 1989"],
    ["[>9]0&quot; kg&quot;;0", "12", "12 kg"],
    ["[unknown", "1.5", "1.5"],
  ])("format %s shows %s as %s", (format, stored, text) => {
    expect(
      shown(`<c><v>${stored}</v></c>`, { styles: stylesWith(format) }),
    ).toBe(text);
  });

  test.each([
    ['<c t="b"><v>0</v></c>', "FALSE"],
    ['<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', "#DIV/0!"],
    ['<c t="str"><f>""</f><v></v></c>', ""],
    ["<c><f>1&lt;2</f><v/></c>", "=1<2"],
    [textCell("a<![CDATA[<b>&amp;]]>"), "a<b>&amp;"],
    [textCell("a_x000D_\r\nb _x005F_x000D_"), "a\r\nb _x000D_"],
    [
      '<c t="inlineStr">\n <is>\n <r><t>a </t></r>\n <r><t>b</t></r></is></c>',
      "a b",
    ],
  ])("%j", (cell, text) => expect(shown(cell)).toBe(text));

  test("with days counted from 1904", () => {
    const shared = {
      styles: stylesWith(14),
      settings: '<workbookPr date1904="true"/>',
    };
    expect(shown("<c><v>31359</v></c>", shared)).toBe("1989-11-09");
  });

  test.each([
    ["memories", "d/m/yy", "1989-11-09"],
    ["todos", "d-mmm h:mm", "1989-11-09 18:00"],
  ])("but %s get the whole date", (section, format, text) => {
    const styles = stylesWith(format);
    expect(shown("<c><v>32821.75</v></c>", { styles }, { section })).toBe(text);
  });
});

test("rows keep their numbers and cells their columns", () => {
  const rows = [
    `<row r="2">${textCell("lone", "A2")}</row>`,
    `<row r="3">${textCell(" ", "A3")}</row>`,
    `<row r="7">${textCell("b", "B7")}${textCell("c")}<c r="XFD7"/></row>`,
  ].join("");
  expect(tablesOf(workbookOf([{ rows }]))[0].rows).toMatchObject([
    { line: 2, cells: ["lone"] },
    { line: 7, cells: ["", "b", "c"] },
  ]);
});

test("a cell merged downwards belongs to each of its rows", () => {
  const rows = textRows(
    ["sol", "sun", "Sky"],
    ["luna", "moon"],
    ["pan", "bread"],
  );
  const after = '<mergeCells><mergeCell ref="C1:D2"/></mergeCells>';
  expect(gridOf(workbookOf([{ rows, after }]))).toEqual([
    ["sol", "sun", "Sky"],
    ["luna", "moon", "Sky"],
    ["pan", "bread"],
  ]);
});

describe("of several sheets", () => {
  const workbook = workbookOf([
    { name: "Cover", rows: '<row><c s="0"/></row>' },
    { name: "Lookup", state: "hidden", rows: textRows(["a", "b"]) },
    { name: "Sun &amp; sky", rows: textRows(["sol", "sun"]) },
    { name: "Food", rows: textRows(["pan", "bread"]) },
  ]);
  const choices = [
    { number: 3, name: "Sun & sky" },
    { number: 4, name: "Food" },
  ];

  test("the first that shows data is read, or the chosen one", () => {
    expect(tablesOf(workbook)).toMatchObject([
      { category: undefined, sheet: { ...choices[0], choices } },
    ]);
    expect(gridOf(workbook, { sheet: 4 })).toEqual([["pan", "bread"]]);
    expect(() => gridOf(workbook, { sheet: 1 })).toThrow("noSuchSheet");
  });

  test("each can be a category", () => {
    expect(tablesOf(workbook, { sheet: "all" })).toMatchObject([
      { category: "Sun & sky" },
      { category: "Food" },
    ]);
  });
});

test("a text export that was saved as a workbook loses its guards", () => {
  const rows = textRows(
    ["'-ing", "one\\ntwo"],
    ["#!key", "value", "category"],
    ["#!pk-dictionary", "version=1"],
  );
  const { records } = importFile(
    DEFINITIONS.dictionary,
    workbookOf([{ rows }]),
  );
  expect(cellsOf(DEFINITIONS.dictionary, records)).toEqual([
    ["-ing", "one\ntwo", "General"],
  ]);
});

test("XML may be cut anywhere", () => {
  const xml = Buffer.from('<a><b code="x>y">猫</b></a>');
  for (let cut = 0; cut < xml.length; cut++) {
    const found = [];
    const reader = createXmlReader({
      open: (name, attributes) => found.push(attributes().code ?? name),
      text: (text) => found.push(text),
    });
    reader.write(xml.subarray(0, cut));
    reader.write(xml.subarray(cut));
    reader.end();
    expect(found).toEqual(["a", "x>y", "猫"]);
  }
});

test("a long sheet is read in many steps", () => {
  const rows = textRows(["key", "value"]).repeat(20_000);
  const reports = [...readingOf(workbookOf([{ rows }]))];
  const parsing = reports.slice(0, reports.indexOf(1));
  expect(parsing.length).toBeGreaterThan(100);
  expect(parsing).toEqual(parsing.toSorted((a, b) => a - b));
});
