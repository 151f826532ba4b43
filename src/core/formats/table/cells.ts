import memoize from "lodash/memoize";
import once from "lodash/once";
import { isWordList, WORD_ROLES } from "@/core/formats/table/choice";
import type { ColumnChoice, Table } from "@/core/formats/table/types";
import { unguard } from "@/core/formats/text/guard";
import type * as Html from "@/core/formats/text/html";
import { unescapeNewlines } from "@/core/formats/text/newlines";
import { joinMeanings } from "@/core/sections/meanings";
import type { Cells, SectionColumns } from "@/core/sections/types";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";

const BREAK_IN_TAG = /([^\s.:/-])[\s.:/-]+(?=[^\s.:/-])/g;

// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadHtml = once((): typeof Html => require("@/core/formats/text/html"));

const readShownCell = (cell: string, isUntrimmed?: boolean) =>
  isUntrimmed ? cleanText(cell) : cleanAndTrim(cell);

/** Gives a cell's text as it is stored, without the file's guards and escapes. */
export const createCellReader = ({ syntax, exports, rows }: Table) => {
  if (!syntax) return readShownCell;
  const { anki, separator, isClean } = syntax;
  const hasEscapes = exports.length > 0 || (separator === "\t" && !anki);
  // A space after each separator is no indent of a note's body.
  const isSpaced = !hasEscapes && rows[0]?.cells[1]?.startsWith(" ");
  const htmlToText = anki?.isHtml && loadHtml().htmlToText;
  return (cell: string, isUntrimmed?: boolean): string => {
    const written = isUntrimmed
      ? cell.slice(isSpaced && cell[0] === " " ? 1 : 0)
      : cell.trim();
    let text = unguard(written);
    if (hasEscapes) text = unescapeNewlines(text);
    if (htmlToText) text = cleanText(htmlToText(text));
    else if (!isClean) text = cleanText(text);
    return isUntrimmed || text === written ? text : text.trim();
  };
};

/** "noun a1" and "phrasal verb, b2" as tags that search finds. */
const toTags = (cell: string): string[] =>
  cell
    .split(/[,;|]/.test(cell) ? /[,;|]/ : /\s/)
    .map((tag) => tag.trim().replace(/^#/, "").replace(BREAK_IN_TAG, "$1_"))
    .filter(Boolean)
    .map((tag) => `#${tag}`);

/** Gives a row's cells in the section's columns. */
export const createRecordReader = (
  table: Table,
  choice: ColumnChoice,
  definition: SectionColumns,
): ((cells: Cells) => string[]) => {
  const readCell = createCellReader(table);
  const isList = isWordList(definition);
  const toTagLine = memoize((cells: string) =>
    cells.split("\n").flatMap(toTags).join(" "),
  );

  /** A role's cells, a line each, without those that are empty or `unwanted`. */
  const join = (cells: Cells, role: number, unwanted = "") => {
    const isUntrimmed = definition.columns[role]?.isUntrimmed;
    let joined = "";
    for (const index of choice[role] ?? []) {
      const text = cells[index] && readCell(cells[index], isUntrimmed);
      if (text && text !== unwanted) joined = joinMeanings(joined, text);
    }
    return joined;
  };

  const readValue = (cells: Cells) => {
    const { key, value, tags } = WORD_ROLES;
    const text = join(
      cells,
      value,
      choice[value]?.length === 1 ? "" : join(cells, key),
    );
    const tagLine = toTagLine(join(cells, tags));
    return text && tagLine ? `${text}\n${tagLine}` : text || tagLine;
  };

  const readers = definition.columns.map(({ isUntrimmed }, role) => {
    const [index = Infinity, ...others] = choice[role] ?? [];
    const isValue = isList && role === WORD_ROLES.value;
    if (isValue && (others.length > 0 || choice[WORD_ROLES.tags]?.length)) {
      return readValue;
    }
    if (others.length > 0) {
      return (cells: Cells) => join(cells, role);
    }
    const isCategory = role === definition.categoryColumn;
    const preset = isCategory ? readCell(table.category ?? "") : "";
    return (cells: Cells) => {
      const cell = index < cells.length && cells[index];
      return cell ? readCell(cell, isUntrimmed) : preset;
    };
  });
  // `map` would make a closure for each row, which is slow in Hermes.
  return (cells) => {
    const record = new Array<string>(readers.length);
    for (let at = 0; at < record.length; at++) {
      record[at] = (readers[at] as typeof readValue)(cells);
    }
    return record;
  };
};
