import { search, toNeedle } from "@/utils/functions/search/search";
import { buildIndex } from "@/utils/functions/search/searchIndex";
import { finish } from "@/utils/functions/work";
import cases from "../../fixtures/cases/search.json";
import { FORMATS, importFile, recordsOf } from "../../fixtures/transfer";

const { dictionary, memories } = FORMATS;

const find = ({ rules }, records, query, previous) =>
  search(finish(buildIndex(records, rules, previous)), toNeedle(query), rules);

describe.each(cases)("$name", ({ entries, queries }) => {
  test.each(queries)("$type", ({ type, keys }) => {
    const found = find(dictionary, recordsOf(dictionary, entries), type);
    expect(found.map(({ key }) => key)).toEqual(keys);
  });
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
  const index = finish(buildIndex(before, dictionary.rules));
  const { records } = importFile(dictionary, "word2500\tfresh", {
    onto: before,
  });
  expect(index.length).toBeGreaterThan(2);
  expect(find(dictionary, records, "old2500!", index)).toEqual([]);
  expect(find(dictionary, records, "fresh", index)).toMatchObject([
    { key: "word2500" },
  ]);
});
