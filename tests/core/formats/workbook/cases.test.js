import { describeProblem } from "@/utils/translates/i18n";
import attempt from "lodash/attempt";
import cases from "../../../fixtures/cases/workbooks.json";
import {
  cellsOf,
  DEFINITIONS,
  exportOf,
  importFile,
} from "../../../fixtures/transfer";
import { fixture, zipOf } from "../../../fixtures/workbook";

const { dictionary } = DEFINITIONS;

const run = ({ path, zip, file, fileName, args = [] }) =>
  importFile(dictionary, file ?? (zip ? zipOf(zip) : fixture(path)), {
    name: fileName,
    options: { sheet: args[1] },
  });

test.each(cases.filter((item) => item.expect.refusal))("$name", (item) => {
  expect(describeProblem(attempt(run, item).problem)).toMatch(
    new RegExp(item.expect.refusal),
  );
});

test.each(cases.filter((item) => !item.expect.refusal))("$name", (item) => {
  const { records: wanted, includes = wanted, count } = item.expect;
  const { plan, records } = run(item);
  const rows = cellsOf(dictionary, records);
  expect(plan.invalid).toEqual([]);
  expect(rows).toEqual(expect.arrayContaining(includes));
  expect(rows).toHaveLength(count?.[0] ?? wanted.length);

  const { content } = exportOf(dictionary, records, { kind: "workbook" });
  expect(cellsOf(dictionary, importFile(dictionary, content).records)).toEqual(
    rows,
  );
});
