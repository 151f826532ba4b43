import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import { isAppHeader } from "@/core/formats/table/appHeader";
import { createRowReader } from "@/core/formats/text/rows";
import type { Line } from "@/core/formats/types";

const SAMPLE_ROWS = 200;
const SAMPLE_CHARACTERS = 1_000_000;
// Not the `m` flag, which also takes U+2028 inside a cell for a line end.
const APP_HEADER_SEPARATOR = /(?:^|\n)"?#!pk-[a-z]+"?([;,\t])/;
const QUOTED_CELL = /(^|[;,])(?:"[^"]*")+(?=[;,]|$)/gm;

/** The number that most rows give, and the share of rows that give it. */
export const commonest = (numbers: readonly number[]) => {
  const [value = "0", count = 0] =
    maxBy(Object.entries(countBy(numbers)), ([, times]) => times) ?? [];
  return { value: Number(value), share: count / (numbers.length || 1) };
};

const sampleRecords = (text: string, separator: string): Line[] => {
  const nextRow = createRowReader(text, separator);
  const rows: Line[] = [];
  for (let row = nextRow(); row && rows.length < SAMPLE_ROWS; row = nextRow()) {
    if (!isAppHeader(row.cells)) rows.push(row);
  }
  return rows;
};

/** How well a separator fits, or 0 if the records do not split evenly on it. */
const fitOf = (text: string, separator: string): number => {
  const rows = sampleRecords(text, separator);
  const { value, share } = commonest(rows.map(({ cells }) => cells.length));
  // A title above a table is no sign against it.
  const isEven =
    share > 0.5 || rows.every(({ cells }, at) => at === 0 || cells.length > 1);
  if (!isEven || !rows.some(({ cells }) => cells.length > 1)) return 0;
  if (value < 2 && share > 0.5) return 0;
  // Punctuation has a space after it and leaves quotes behind; a separator not.
  const tidy = rows.filter(
    ({ cells }) => cells.length > 1 && !cells.some((c) => /^[ "]|"$/.test(c)),
  );
  return share + tidy.length / rows.length / 2;
};

/** Tab, unless the records hold none and split evenly on ";" or ",". */
export const detectSeparator = (text: string): string => {
  const start = text.slice(0, SAMPLE_CHARACTERS);
  const named = APP_HEADER_SEPARATOR.exec(start)?.[1];
  if (named && named !== "\t") return named;
  // A tab in a CSV's quoted cell separates nothing, but an export is no CSV.
  const bare = named ? start : start.replace(QUOTED_CELL, "$1x");
  const hasTabs = sampleRecords(bare, "\t").some(
    ({ cells }) => cells.length > 1,
  );
  if (hasTabs) return "\t";
  const [semicolon, comma] = [fitOf(start, ";"), fitOf(start, ",")];
  if (semicolon === 0 && comma === 0) return "\t";
  return comma > semicolon ? "," : ";";
};
