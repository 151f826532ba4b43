import { toReadOptions } from "@/cli/readOptions";
import { linesOf, read, sheetOf } from "../../fixtures/tables";
import { DEFINITIONS } from "../../fixtures/transfer";

const SKY = [
  ["sol", "sun"],
  ["luna", "moon"],
];

test.each([
  ["double hyphens", "sol -- sun\nluna -- moon"],
  ["no-break spaces round the dash", "sol\u00a0– sun\nluna\u00a0–\u00a0moon"],
  ["arrows", "sol -> sun\nluna→moon"],
  ["fat arrows", "sol => sun\nluna => moon"],
  ["double colons", "sol :: sun\nluna :: moon"],
  ["wide colons", "sol：sun\nluna：moon"],
  ["a dash here and an equals sign there", "sol - sun\nluna = moon"],
  ["commas and spaces", "sol, sun\nluna, moon"],
  ["spaced semicolons", "sol ; sun\nluna ; moon"],
  ["bullets", "- sol - sun\n  * luna - moon"],
  ["a word processor's bullets", "•\tsol - sun\n•\tluna - moon"],
  ["tabs as indents", "\tsol = sun\n\tluna = moon"],
  ["checkboxes", "- [ ] sol: sun\n- [x] luna: moon"],
  ["numbers", "1) sol - sun\n2.luna - moon"],
  ["the colon inside the bold", "**sol:** sun\n**luna**: moon"],
  ["a title", "The sky\nsol - sun\nluna - moon"],
  [
    "a heading that holds the separator",
    "# Week 1 - Sky\nsol - sun\nluna - moon",
  ],
  ["a rule between the lines", "sol - sun\n-----\nluna - moon"],
  ["CSV in a code fence", "```csv\nsol,sun\nluna,moon\n```"],
  ["bare bars", "sol|sun\nluna|moon"],
  ["bars on the left only", "|Ord|Betyr\n|--|--\n|sol|sun\n|**luna**|moon"],
  ["two Markdown tables", "A | B\n-|-\nsol | sun\n\nC | D\n-|-\nluna | moon"],
  ["lines that a spreadsheet quoted", '"sol - sun"\n"luna - moon"'],
])("a list with %s", (_, text) => {
  expect(linesOf(text)).toEqual(SKY);
});

test.each([
  [
    "a line that lacks the separator is invalid",
    "a - b\nNote: c\nd - e",
    [["a", "b"], 2, ["d", "e"]],
  ],
  [
    "the separator that comes first splits",
    "a: b - c\nd: e - f",
    [
      ["a", "b - c"],
      ["d", "e - f"],
    ],
  ],
  ["a meaning may be still to come", "a - b\nc -", [["a", "b"], ["c"]]],
  [
    "a number on few lines is part of the key",
    "1. Mai - May Day\na - b\nc - d",
    [
      ["1. Mai", "May Day"],
      ["a", "b"],
      ["c", "d"],
    ],
  ],
  [
    "ordinals are keys",
    "1. - first\n2. - second",
    [
      ["1.", "first"],
      ["2.", "second"],
    ],
  ],
  [
    "so they are before a tab",
    "1.\tfirst\n2.\tsecond",
    [
      ["1.", "first"],
      ["2.", "second"],
    ],
  ],
  [
    "a suffix keeps its hyphen",
    "-ito - small\n-ote - big",
    [
      ["-ito", "small"],
      ["-ote", "big"],
    ],
  ],
  ["a backslash is text", "nu = \\nu", [["nu", "\\nu"]]],
  [
    "a quotation continues the entry above",
    "a - b\n> c, d\n> e, f",
    [["a", "b\nc, d\ne, f"]],
  ],
  [
    "a Markdown cell holds commas, bars and breaks",
    "| a,b | c \\| d<br>e |",
    [["a,b", "c | d\ne"]],
  ],
  [
    "a semicolon that ends each line separates nothing",
    "a - b;\nc - d;",
    [
      ["a", "b;"],
      ["c", "d;"],
    ],
  ],
])("%s", (_, text, lines) => {
  expect(linesOf(text)).toEqual(lines);
});

test.each([
  ["words", "1. sol\n2. a - b", [["sol"], ["a - b"]]],
  ["pairs", "sol\nsun\nluna\nmoon", SKY],
  ["pairs", "sol\n\nsun\n\nluna\n\nmoon", SKY],
  ["pairs", "1. sol\nsun\n2. luna\nmoon", SKY],
  ["pairs", "# Sky\nsol\nsun\nluna\nmoon", SKY],
  ["pairs", "sol\nsun\n\nmar\n\nluna\nmoon", [SKY[0], ["mar"], SKY[1]]],
  [
    "pairs",
    "sol\nsun\nHace sol.\n\nluna\nmoon",
    [["sol", "sun\nHace sol."], SKY[1]],
  ],
  [
    " ",
    "sol the sun\nluna the moon",
    [
      ["sol", "the sun"],
      ["luna", "the moon"],
    ],
  ],
  ["-", "sol-sun\nbienestar-well-being", [SKY[0], ["bienestar", "well-being"]]],
  [
    "#",
    "sol#sun#Sky\nmar#sea#Land",
    [
      ["sol", "sun", "Sky"],
      ["mar", "sea", "Land"],
    ],
  ],
  [
    " ",
    "ice cream n. 冰淇淋\n猫 ねこ cat\nel sol   sun",
    [
      ["ice cream", "n. 冰淇淋"],
      ["猫 ねこ", "cat"],
      ["el sol", "sun"],
    ],
  ],
  [".*", "sol.*sun", [SKY[0]]],
  [";", 'a,b;"c;d"', [["a,b", "c;d"]]],
])("split by %j, %j", (split, text, lines) => {
  expect(linesOf(text, { split })).toEqual(lines);
});

test("commas in a typed list's numbers separate nothing", () => {
  expect(linesOf("mil - 1,000\nmillón - 1,000,000\nuno - 1")).toEqual([
    ["mil", "1,000"],
    ["millón", "1,000,000"],
    ["uno", "1"],
  ]);
});

test("notes without category or title are still split at tabs", () => {
  expect(linesOf("\t\teggs, milk", { isDocument: false }, "notes")).toEqual([
    ["", "", "eggs, milk"],
  ]);
});

test("words alone have no value column, so they empty no value", () => {
  const { checked } = read("sol\nluna", { split: "words" });
  expect(checked.absentColumns).toEqual([1, 2]);
});

test("one comma among many words is no separator", () => {
  const { checked, tabular } = read(`${"sol\n".repeat(20)}well, then`);
  expect([checked, tabular.table.needsSplit]).toEqual([undefined, true]);
});

test("a sheet of one column is split like a text", () => {
  const words = sheetOf(SKY.flat().map((word) => ["", word]));
  expect(read([words]).tabular.table.needsSplit).toBe(true);
  expect(linesOf([words], { split: "pairs" })).toEqual(SKY);
  expect(linesOf([sheetOf([["sol - sun"], ["luna - moon"]])])).toEqual(SKY);
});

test("other sections take a typed separator only when it is chosen", () => {
  const text = "1999-07-14 - born";
  expect(linesOf(text, {}, "memories")).toEqual([1]);
  expect(linesOf(text, { split: " - " }, "memories")).toEqual([
    ["1999-07-14", "born"],
  ]);
});

test.each([
  ["dictionary", { columns: "1+2,3" }],
  ["dictionary", { columns: "1,2+1" }],
  ["dictionary", { columns: "1,2+" }],
  ["dictionary", { columns: ",2" }],
  ["dictionary", { columns: "1,2,3,4,5" }],
  ["dictionary", { split: "" }],
  ["dictionary", { sheet: "0" }],
  ["memories", { split: "pairs" }],
])("%s refuses the flag %j by name", (section, flags) => {
  expect(() => toReadOptions(DEFINITIONS[section], flags)).toThrow(
    `--${Object.keys(flags)[0]}`,
  );
});
