import fc from "fast-check";
import escapeRegExp from "lodash/escapeRegExp";
import { findCloseMatches } from "@/core/search/closeMatches";
import { fold } from "@/core/search/fold";
import { search, toNeedle } from "@/core/search/search";
import { buildIndex } from "@/core/search/searchIndex";
import { finish } from "@/utils/functions/work";
import cases from "../../fixtures/cases/search.json";
import { DEFINITIONS, importFile, recordsOf } from "../../fixtures/transfer";

const { dictionary, memories } = DEFINITIONS;

const find = (rules, records, query, previous) =>
  search(finish(buildIndex(records, rules, previous)), toNeedle(query), rules);

describe.each(cases)("$name", ({ entries, queries }) => {
  test.each(queries)("$type", ({ type, keys }) => {
    const found = find(dictionary, recordsOf(dictionary, entries), type);
    expect(found.map(({ key }) => key)).toEqual(keys);
  });
  for (const { type, closest } of queries.filter((one) => "closest" in one)) {
    test(`${type} is closest to ${closest}`, () => {
      const index = finish(
        buildIndex(recordsOf(dictionary, entries), dictionary),
      );
      const [first] = finish(findCloseMatches(index, toNeedle(type)));
      expect(first?.key ?? null).toBe(closest);
    });
  }
});

test("memories are found by a part of their date", () => {
  const records = recordsOf(memories, [
    ["1999-07-14", "born"],
    ["2021-07-14", "party"],
  ]);
  expect(find(memories, records, "07-14")).toHaveLength(2);
  expect(find(memories, records, "1999")).toMatchObject([{ text: "born" }]);
});

test("an index that reuses its blocks follows an edit", () => {
  const rows = Array.from({ length: 5000 }, (_, n) => [`word${n}`, `old${n}!`]);
  const before = recordsOf(dictionary, rows);
  const index = finish(buildIndex(before, dictionary));
  const { records } = importFile(dictionary, "word2500\tfresh", {
    onto: before,
  });
  expect(index.length).toBeGreaterThan(2);
  expect(find(dictionary, records, "old2500!", index)).toEqual([]);
  expect(find(dictionary, records, "fresh", index)).toMatchObject([
    { key: "word2500" },
  ]);
});

test("a search finds what reading every entry finds, best keys first", () => {
  const anyText = (maxLength) =>
    fc.string({
      unit: fc.constantFrom(..."aAäbßя -."),
      minLength: 1,
      maxLength,
    });
  const rows = fc.sample(fc.tuple(anyText(6), anyText(30)), {
    seed: 1,
    numRuns: 4000,
  });
  const entries = recordsOf(dictionary, rows);
  const index = finish(buildIndex(entries, dictionary));
  expect(index.length).toBeGreaterThan(1);
  const property = fc.property(
    anyText(4).map(toNeedle).filter(Boolean),
    (needle) => {
      const asWord = RegExp(
        `(?<!\\p{L})${escapeRegExp(needle)}(?!\\p{L})`,
        "u",
      );
      const rank = ({ key, value }) =>
        [
          fold(key) === needle,
          fold(key).startsWith(needle),
          asWord.test(fold(`${key}\n${value}`)),
          true,
        ].indexOf(true);
      const expected = entries
        .filter(({ key, value }) => fold(`${key}\n${value}`).includes(needle))
        .sort((a, b) => rank(a) - rank(b));
      const found = search(index, needle, dictionary);
      expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});
