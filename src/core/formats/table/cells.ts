import once from "lodash/once";
import { isWordList, WORD_ROLES } from "@/core/formats/table/choice";
import type { ColumnChoice, Table } from "@/core/formats/table/types";
import { unguard } from "@/core/formats/text/guard";
import type * as Html from "@/core/formats/text/html";
import { unescapeNewlines } from "@/core/formats/text/newlines";
import type { Cells, SectionColumns } from "@/core/sections/types";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";

const BREAK_IN_TAG = /([^\s.:/-])[\s.:/-]+(?=[^\s.:/-])/g;

// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadHtml = once((): typeof Html => require("@/core/formats/text/html"));

const readShownCell = (cell: string, isUntrimmed?: boolean) =>
  isUntrimmed ? cleanText(cell) : cleanAndTrim(cell);

/** Gives a cell's text as it is stored, without the file's guards and escapes. */
export const createCellReader = ({ syntax, exports }: Table) => {
  if (!syntax) return readShownCell;
  const { anki, separator, isClean } = syntax;
  const hasEscapes = exports.length > 0 || (separator === "\t" && !anki);
  const htmlToText = anki?.isHtml && loadHtml().htmlToText;
  return (cell: string, isUntrimmed?: boolean): string => {
    const written = isUntrimmed ? cell : cell.trim();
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
  const readAll = (cells: Cells, role: number, isUntrimmed?: boolean) =>
    (choice[role] ?? [])
      .filter((index) => cells[index])
      .map((index) => readCell(cells[index] as string, isUntrimmed))
      .filter(Boolean);

  const readValue = (cells: Cells) => {
    const key = readAll(cells, WORD_ROLES.key)[0];
    const lines = readAll(cells, WORD_ROLES.value).filter(
      (line) => line !== key || choice[WORD_ROLES.value]?.length === 1,
    );
    const tags = readAll(cells, WORD_ROLES.tags).flatMap(toTags).join(" ");
    return (tags ? lines.concat(tags) : lines).join("\n");
  };

  const readers = definition.columns.map(({ isUntrimmed }, role) => {
    const [index = Infinity, ...others] = choice[role] ?? [];
    const isValue = isList && role === WORD_ROLES.value;
    if (isValue && (others.length > 0 || choice[WORD_ROLES.tags]?.length)) {
      return readValue;
    }
    if (others.length > 0) {
      return (cells: Cells) => readAll(cells, role, isUntrimmed).join("\n");
    }
    const isCategory = role === definition.categoryColumn;
    const preset = isCategory ? readCell(table.category ?? "") : "";
    return (cells: Cells) => {
      const cell = index < cells.length && cells[index];
      return cell ? readCell(cell, isUntrimmed) : preset;
    };
  });
  return (cells) => readers.map((read) => read(cells));
};
