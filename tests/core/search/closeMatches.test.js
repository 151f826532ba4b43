import fc from "fast-check";
import { findCloseMatches } from "@/core/search/closeMatches";
import { toNeedle } from "@/core/search/search";
import { buildIndex } from "@/core/search/searchIndex";
import { finish } from "@/utils/functions/work";
import { DEFINITIONS, recordsOf } from "../../fixtures/transfer";

const { dictionary } = DEFINITIONS;

const closeTo = (query, lines) => {
  const entries = recordsOf(
    dictionary,
    lines.map((line) => line.split("=")),
  );
  const index = finish(buildIndex(entries, dictionary));
  return finish(findCloseMatches(index, toNeedle(query))).map(({ key }) => key);
};

test.each([
  [
    "one typo before two",
    "hause",
    ["haste", "house", "tree"],
    ["house", "haste"],
  ],
  [
    "a key before a word of one",
    "creem",
    ["a cream", "cream"],
    ["cream", "a cream"],
  ],
  ["a word after a hyphen", "amerca", ["South-America"], ["South-America"]],
  ["a missing space", "icecream", ["ice cream"], ["ice cream"]],
  ["two swaps", "ercieve", ["receive"], ["receive"]],
  ["no third typo", "nacassari", ["necessary"], []],
  ["one typo in a short word", "cst", ["cat", "cow"], ["cat"]],
  ["no typo in one letter", "x", ["a"], []],
  ["no typo in a value", "hause", ["Dach=house"], []],
  [
    "an umlaut beside a real ue",
    "steuererklaerungsbuero",
    ["Steuererklärungsbüro"],
    ["Steuererklärungsbüro"],
  ],
  ["mixed kana", "消しごむ", ["消しゴム"], ["消しゴム"]],
  [
    "a reading before a typo",
    "ネコ",
    ["ネジ=screw", "猫=ねこ"],
    ["猫", "ネジ"],
  ],
  ["words in key and value", "dog hund", ["Hund=dog", "Hündin=she"], ["Hund"]],
  [
    "the key's own words first",
    "cream ice",
    ["Eis=ice cream", "ice cream"],
    ["ice cream", "Eis"],
  ],
  ["two tags", "#verb#exam", ["go=#exam #verb", "be=#verb"], ["go"]],
  ["a query as text", "(ae.*", ["aerial", "x=(ä.*)"], ["x"]],
])("%s", (_name, query, lines, keys) => {
  expect(closeTo(query, lines)).toEqual(keys);
});

test("at most 20 are listed, the best first from whichever block it lies in", () => {
  const others = Array.from({ length: 3000 }, (_, at) => `a zebra ${at}`);
  const keys = closeTo("zerba", [...others, "zebra"]);
  expect(new Set(keys).size).toBe(20);
  expect(keys[0]).toBe("zebra");
});

test("any two typos still find a word", () => {
  const letter = fc.constantFrom(..."abcdeжя語");
  const slips = [
    (letters, at, other) => letters.splice(at, 1, other),
    (letters, at) => letters.splice(at, 1),
    (letters, at, other) => letters.splice(at, 0, other),
    (letters, at) => letters.splice(at + 1, 0, ...letters.splice(at, 1)),
  ];
  const half = fc
    .tuple(
      fc.array(letter, { minLength: 3 }),
      fc.constantFrom(...slips),
      fc.nat(),
      letter,
    )
    .map(([letters, slip, at, other]) => {
      const typed = [...letters];
      slip(typed, at % letters.length, other);
      return { meant: letters.join(""), typed: typed.join("") };
    });
  const property = fc.property(half, half, (first, second) => {
    const key = first.meant + second.meant;
    expect(closeTo(first.typed + second.typed, [key])).toEqual([key]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
