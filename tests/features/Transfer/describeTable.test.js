import {
  describeOmissions,
  describeReading,
} from "@/features/Transfer/services/describeTable";
import { read, sheetOf } from "../../fixtures/tables";
import { DEFINITIONS } from "../../fixtures/transfer";

const { dictionary } = DEFINITIONS;
const omissionsOf = (content, hasTargetCategory = false) =>
  describeOmissions(read(content).tabular, dictionary, hasTargetCategory);

test.each([
  ["a - b", "Dash - · Key → Value"],
  ["a\tb\tc\td", "Tab · Key → Value ×3"],
  ["Word,Example,Meaning\na,b,c", "Comma · Word → Meaning, Example"],
])("%j reads as %j", (text, words) => {
  expect(describeReading(read(text).tabular, dictionary, {})).toBe(words);
});

test("the title and each column that is left out are named", () => {
  const text = "My words\nid,Word,Meaning,Lesson\n7,sol,sun,Sky";
  const leftOut = "Left out: the title “My words”, “id”.";
  expect(omissionsOf(text)).toEqual([leftOut]);
  expect(omissionsOf(text, true)).toEqual([
    leftOut,
    "Your category replaces “Lesson”.",
  ]);
  expect(omissionsOf("sol\tsun", true)).toEqual([]);
});

test("so is a column of a later sheet", () => {
  const sheets = [
    sheetOf([["sol", "sun"]], { sheet: { name: "Sky" } }),
    sheetOf(
      [
        ["Word", "Meaning", "Seen"],
        ["mar", "sea", "3"],
      ],
      { sheet: { name: "Land" } },
    ),
  ];
  expect(omissionsOf(sheets)).toEqual(["Left out: “Seen” in Land."]);
});

test("so is a sheet that is not read", () => {
  const choices = [
    { number: 1, name: "Sky" },
    { number: 2, name: "Land" },
  ];
  const sheet = { ...choices[0], choices };
  expect(omissionsOf([sheetOf([["sol", "sun"]], { sheet })])).toEqual([
    "Left out: the sheet “Land”.",
  ]);
});

test("two stray quotes in a comma file are pointed out", () => {
  expect(omissionsOf('x,y\na,"start\nb,two\nc,bolt 6"\n')).toEqual([
    "A quoted cell spans lines 2–4.",
  ]);
});
