import times from "lodash/times";
import { rolesOf, withRole } from "@/core/formats/table/choice";
import { linesOf, read, sheetOf } from "../../fixtures/tables";
import { DEFINITIONS } from "../../fixtures/transfer";

const linesBy = (count, toLine) => `${times(count, toLine).join("\n")}\n`;

test.each([
  "Front\tBack",
  "Español\tInglés",
  "ES\tEN",
  "Spanish word\tEnglish word",
  "**Words**\tMeaning (English):",
  "Wort\tÜbersetzung",
  "한국어\t日本語",
])("%j is a header", (header) => {
  expect(linesOf(`${header}\nsol\tsun`)).toEqual([["sol", "sun"]]);
});

test.each(["word\tpalabra", "Deutsch\tGerman", "back\tespalda", "no\tsi"])(
  "%j is an entry",
  (first) => {
    expect(linesOf(`${first}\nsol\tsun`)).toHaveLength(2);
  },
);

test.each([
  "word 0\tmeaning 0\nword 1\tmeaning 1",
  "atrás\tback\tUnit 1\nsol\tsun\tUnit 2",
])("names with numbers are no header above others like them: %j", (text) =>
  expect(linesOf(text)).toHaveLength(2),
);

test.each([
  [
    "a named column left of the key joins the value",
    "Level,Word,Meaning\nA1,sol,sun",
    [["sol", "sun\nA1"]],
  ],
  [
    "the key is not the part of speech",
    "POS,Spanish,English\nnoun,sol,sun\nverb,ir,go",
    [
      ["sol", "sun\nnoun"],
      ["ir", "go\nverb"],
    ],
  ],
  ["numbers are left out", "Word,Meaning,Seen\nsol,sun,12", [["sol", "sun"]]],
  [
    "unless they are the only meaning",
    "Element,Mass\nH,1.008\nHe,4.003",
    [
      ["H", "1.008"],
      ["He", "4.003"],
    ],
  ],
  [
    "or the only key",
    "Year,Event\n1066,Hastings\n1815,Waterloo",
    [
      ["1066", "Hastings"],
      ["1815", "Waterloo"],
    ],
  ],
  ["or the category", "Word,Meaning,Unit\nsol,sun,3", [["sol", "sun", "3"]]],
  ["a list may lack meanings", "Word,Category\nsol,Sky", [["sol", "", "Sky"]]],
  [
    "a lone value may repeat its key",
    "Word,Meaning,Tags\nhotel,hotel,noun",
    [["hotel", "hotel\n#noun"]],
  ],
  [
    "each tag stays one tag",
    'Word,Meaning,Tags\na,b,"phrasal verb, #b2"\nc,d,verb::weak Ln.9',
    [
      ["a", "b\n#phrasal_verb #b2"],
      ["c", "d\n#verb_weak #Ln_9"],
    ],
  ],
  [
    "a repeated header is no entry",
    "Word,Meaning\na,b\nWord,Meaning\nc,d",
    [
      ["a", "b"],
      ["c", "d"],
    ],
  ],
  [
    "empty columns on the left are skipped",
    ",,sol,sun,Sky\n,,mar,sea,",
    [
      ["sol", "sun", "Sky"],
      ["mar", "sea"],
    ],
  ],
  [
    "a title that stands apart is skipped",
    "Sky,\n,\nsol,sun\nluna,moon",
    [
      ["sol", "sun"],
      ["luna", "moon"],
    ],
  ],
  [
    "a first word without its meaning is no title",
    "mar\t\nsol\tsun\nluna\tmoon",
    [["mar"], ["sol", "sun"], ["luna", "moon"]],
  ],
  [
    "an unquoted comma moves no text",
    "a,b\nc,d,e\nf,g",
    [["a", "b"], 2, ["f", "g"]],
  ],
  [
    "saved translations may mix languages",
    "English,French,dog,chien\nGerman,English,Eule,owl",
    [
      ["dog", "chien"],
      ["Eule", "owl"],
    ],
  ],
  [
    "Anki's tags may come first",
    "#tags column:1\nnoun\tsol\tsun",
    [["sol", "sun\n#noun"]],
  ],
  [
    "Anki's tags come last where its header names a field",
    '#html:true\n#guid column:1\n#tags column:4\nx\tsol\tsun\t<img src="a">\tnoun',
    [["sol", "sun\n#noun"]],
  ],
])("%s", (_, text, lines) => {
  expect(linesOf(text)).toEqual(lines);
});

test("a row that groups the columns is a title", () => {
  const text = "Spanish,,More,\nWord,Reading,Meaning,Notes\nsol,,sun,";
  expect(linesOf(text)).toEqual([["sol", "sun"]]);
});

test("a space after each comma does not indent a note", () => {
  const text = "```\ntitle, body\nPlan,   write\n```";
  expect(linesOf(text, {}, "notes")).toEqual([["", "Plan", "  write"]]);
});

test("the header switch works both ways", () => {
  expect(linesOf("Ord\tBetyr\nsol\tsun", { isHeaderIgnored: false })).toEqual([
    ["sol", "sun"],
  ]);
  expect(linesOf("front\tback", { isHeaderIgnored: true })).toEqual([
    ["front", "back"],
  ]);
});

test("a third column of few or repeated names stays the category", () => {
  const repeated = linesBy(30, (n) => `k${n}\tv\tLesson ${n % 6}`);
  expect(linesOf(repeated)[0]).toEqual(["k0", "v", "Lesson 0"]);
  const few = `${linesBy(30, (n) => `k${n}\tv`)}a\tb\tFood\nc\td\tPets`;
  expect(linesOf(few).at(-1)).toEqual(["c", "d", "Pets"]);
});

test.each([
  ["an empty column", (n) => `k${n}\tv${n}\tw${n}\tx${n}\t`],
  ["a column of numbers", (n) => `k${n}\tv${n}\tw${n}\tx${n}\t${n}`],
  ["a column that no other row has", (n) => `k${n}\tv${n}\tw${n}\tx${n}`],
])("text in the last row of %s is kept", (_, toLine) => {
  const text = `${linesBy(3000, toLine)}a\tb\tc\td\tlate`;
  expect(linesOf(text).at(-1)).toEqual(["a", "b\nc\nd\nlate"]);
});

test("a sheet's rows may end early, or go on", () => {
  const rows = [["mar"], ["sol", "sun", "Sky", "hot"], ["luna", "moon"]];
  expect(linesOf([sheetOf(rows)])).toEqual([
    ["mar"],
    ["sol", "sun\nhot", "Sky"],
    ["luna", "moon"],
  ]);
});

test("a sheet's title, margin and spacer column are skipped", () => {
  const rows = [["Sky"], [], ["", "sol", "", "sun"], ["", "luna", "", "moon"]];
  expect(linesOf([sheetOf(rows)])).toEqual([
    ["sol", "sun"],
    ["luna", "moon"],
  ]);
});

test("other sections ask about extra columns, and join those chosen", () => {
  const text = "1\t1999-07-14\tborn\tat noon";
  expect(read(text, {}, "memories").checked).toBeUndefined();
  expect(linesOf(text, { columns: [[1], [2, 3]] }, "memories")).toEqual([
    ["1999-07-14", "born\nat noon"],
  ]);
});

test("a new key trades places with the old one, and a value joins the others", () => {
  const roles = rolesOf(DEFINITIONS.dictionary);
  expect(withRole([[0], [1, 2]], roles, 1, 0)).toEqual([[1], [0, 2], [], []]);
  expect(withRole([[0], [1], [2]], roles, 2, 1)).toEqual([[0], [1, 2], [], []]);
  expect(withRole([[0], [1, 2]], roles, 1, -1)).toEqual([[0], [2], [], []]);
});
