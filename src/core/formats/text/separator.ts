import compact from "lodash/compact";
import maxBy from "lodash/maxBy";
import { isAppHeader } from "@/core/formats/table/appHeader";
import { NEARLY_ALL, shareOf, usualLength } from "@/core/formats/table/shares";
import type { Row } from "@/core/formats/table/types";
import {
  createLineReader,
  createRowReader,
  type RowReader,
} from "@/core/formats/text/rows";
import { BULLET_OR_NUMBER, sampleLines } from "@/core/formats/text/splitLines";
import { firstTypedIn, typedFit } from "@/core/formats/text/typedSeparators";

const SAMPLE_ROWS = 500;
const SAMPLE_CHARACTERS = 1_000_000;
/** In fewer lines than this, a separator is a word's own punctuation. */
const LEAST_SHARE = 0.1;
// Not the `m` flag, which also takes U+2028 inside a cell for a line end.
const APP_HEADER_SEPARATOR = /(?:^|\n)"?#!pk-[a-z]+"?([;,\t])/;
const QUOTED_CELL = /(^|[;,])(?:"[^"]*")+(?=[;,]|$)/gm;

/** A separator, and the share of lines that it splits. */
type Fit = { separator: string; share: number };

const sampleRecords = (nextRow: RowReader): Row[] => {
  const rows: Row[] = [];
  for (let row = nextRow(); row && rows.length < SAMPLE_ROWS; row = nextRow()) {
    if (!isAppHeader(row.cells)) rows.push(row);
  }
  return rows;
};

const isSplit = ({ cells }: Row) => cells.length > 1;

/** A tab that indents a line, or follows its bullet, separates nothing. */
const hasTabAfterText = ({ cells }: Row) =>
  cells.join("\t").trimStart().replace(BULLET_OR_NUMBER, "").includes("\t");

/** How a text splits as CSV: in all, and with no space after the separator. */
const csvFits = (text: string, separator: string, isWordList: boolean) => {
  const rows = sampleRecords(createRowReader(text, separator));
  const shareWith = (passes: (cells: string[]) => boolean) =>
    shareOf(rows, (row) => isSplit(row) && passes(row.cells));
  const usual = usualLength(rows.filter(isSplit));
  const even = shareWith(({ length }) => length === usual);
  // Punctuation has a space after it and leaves quotes behind; a separator not.
  const tidy = shareWith((cells) => !cells.some((it) => /^[ "]|"$/.test(it)));
  const tight = shareWith((cells) =>
    cells.slice(1).some((it) => /^\S/.test(it)),
  );
  const loose = shareWith(([key = ""]) => !isWordList || !firstTypedIn(key));
  // As in "mil - 1,000": the meanings of a typed list make no even columns.
  const isTyped =
    isWordList &&
    even < NEARLY_ALL &&
    shareOf(rows, ({ cells: [key = ""] }) => !!firstTypedIn(key)) >= NEARLY_ALL;
  return {
    merit: even + tidy / 2,
    tight: { separator, share: isTyped ? 0 : tight },
    loose: { separator, share: loose },
  };
};

const lineFits = (rows: readonly Row[]): Fit[] => {
  const lines = sampleLines(rows);
  return compact([
    { separator: "|", share: shareOf(lines, (line) => line.includes("|")) },
    typedFit(lines),
  ]);
};

/** The first that fits more than half of the lines, or else fits the most. */
const bestOf = (fits: readonly Fit[]): string | undefined => {
  const best = fits.find(({ share }) => share > 0.5) ?? maxBy(fits, "share");
  return best && best.share >= LEAST_SHARE ? best.separator : undefined;
};

/** The separator in a sheet's only column, if its cells hold one. */
export const detectTypedSeparator = (lines: readonly Row[]) =>
  lineFits(lines).find(({ share }) => share > 0.5)?.separator;

/** A file's separator. Only someone's word list can be without one. */
export const detectSeparator = (
  text: string,
  isWordList: boolean,
): string | undefined => {
  const start = text.slice(0, SAMPLE_CHARACTERS);
  const isExport = start.includes("#!pk-");
  const named = isExport && APP_HEADER_SEPARATOR.exec(start)?.[1];
  if (named && named !== "\t") return named;
  // A tab in a CSV's quoted cell separates nothing, but an export is no CSV.
  const bare =
    named || !start.includes('"') ? start : start.replace(QUOTED_CELL, "$1x");
  const tabbed = sampleRecords(createRowReader(bare, "\t"));
  // A note's line starts with a tab where it has no category.
  const hasTab = isWordList ? hasTabAfterText : isSplit;
  const tab = { separator: "\t", share: shareOf(tabbed, hasTab) };
  if (named ? tabbed.some(isSplit) : tab.share > 0.5) return "\t";

  const mayBeTyped = isWordList && !isExport;
  const csv = [";", ","]
    .map((separator) => csvFits(start, separator, mayBeTyped))
    .sort((a, b) => b.merit - a.merit);
  const lines = mayBeTyped ? sampleRecords(createLineReader(start)) : [];
  // Commas in the cells of a Markdown table separate nothing.
  if (shareOf(sampleLines(lines), (line) => line[0] === "|") > 0.5) return "|";
  const best = bestOf([
    tab,
    ...csv.map(({ tight }) => tight),
    ...lineFits(lines),
    ...csv.map(({ loose }) => loose),
  ]);
  const isTabbed = lines.length === 0 || shareOf(tabbed, isSplit) > 0.5;
  return best ?? (isTabbed ? "\t" : undefined);
};
