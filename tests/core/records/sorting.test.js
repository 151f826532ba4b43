import fc from "fast-check";
import { sortRecords } from "@/core/records/sorting";
import { finish } from "@/utils/functions/work";
import { DEFINITIONS } from "../../fixtures/transfer";

const rules = DEFINITIONS.dictionary;
const anyKey = fc.string({
  unit: fc.constantFrom(..."aAäbß z-1яЁか漢😀"),
  minLength: 1,
  maxLength: 8,
});

const expectSorted = (keys) => {
  const entries = [...new Set(keys)].map((key) => ({ key }));
  const expected = [...entries].sort(rules.compare).map(({ key }) => key);
  const sorted = finish(sortRecords(entries, rules));
  expect(sorted.map(({ key }) => key)).toEqual(expected);
};

test("keys end up in the collator's order", () =>
  fc.assert(fc.property(fc.array(anyKey), expectSorted), { seed: 1 }));

test("so do more keys than are sorted in one step", () =>
  expectSorted(fc.sample(anyKey, { seed: 1, numRuns: 20_000 })));
