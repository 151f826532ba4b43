import type { Row, Span } from "@/core/formats/table/types";

/** No section has nearly this many, and a row of millions would fill memory. */
export const MAX_CELLS = 256;

export const isBlank = (cell: string): boolean => cell.trim() === "";

/** The number of cells in a row, less the empty ones at its end. */
export const filledWidth = (cells: readonly string[]): number => {
  let width = cells.length;
  while (width > 0 && isBlank(cells[width - 1] as string)) width--;
  return width;
};

/** A text without the quotes that a spreadsheet put round the whole of it. */
export const unquote = (text: string): string => {
  if (text.length < 2 || text[0] !== '"' || !text.endsWith('"')) return text;
  const inner = text.slice(1, -1);
  return inner.replace(/""/g, "").includes('"')
    ? text
    : inner.replace(/""/g, '"');
};

/** Splits a line at each separator. What is past the last column stays whole. */
export const splitCells = (line: string, separator: string): string[] => {
  const cells = line.split(separator, MAX_CELLS);
  if (cells.length === MAX_CELLS) {
    cells.push(line.slice(cells.join(separator).length + separator.length));
  }
  return cells;
};

/** Gives the next row that is not blank, of a text with LF line ends. */
export type RowReader = () => Row | undefined;

/** Reads each line as one cell. */
export const createLineReader = (text: string): RowReader => {
  let at = 0;
  let line = 0;
  return () => {
    while (at < text.length) {
      const end = text.indexOf("\n", at);
      const cell = text.slice(at, end < 0 ? undefined : end);
      at += cell.length + 1;
      line++;
      if (!isBlank(cell)) return { line, cells: [cell] };
    }
    return undefined;
  };
};

/**
 * Reads rows as a spreadsheet writes them. CSV libraries let a stray quote
 * swallow the following lines; here only a well-formed, wholly quoted cell is
 * unquoted.
 */
export const createRowReader = (
  text: string,
  separator: string,
  onSpan?: (span: Span) => void,
): RowReader => {
  const isTabbed = separator === "\t";
  const canPadQuotes = !isTabbed && separator !== " ";
  let at = 0;
  let line = 1;
  // These are remembered so that no stretch of the text is searched twice.
  let nextSeparator = -1;
  let nextQuote = -1;
  let lineEnd = -1;

  const find = (character: string, from: number): number => {
    const found = text.indexOf(character, from);
    return found < 0 ? text.length : found;
  };

  const skipPadding = (from: number): number => {
    let end = from;
    while (canPadQuotes && text[end] === " ") end++;
    return end;
  };

  const takeQuoted = (): string | undefined => {
    const open = skipPadding(at);
    if (text[open] !== '"') return undefined;
    let close = find('"', open + 1);
    while (text[close + 1] === '"') close = find('"', close + 2);
    if (close === text.length) return undefined;
    const end = skipPadding(close + 1);
    if (end < text.length && text[end] !== separator && text[end] !== "\n") {
      return undefined;
    }
    const content = text.slice(open + 1, close);
    if (close > lineEnd) {
      if (isTabbed && content.includes("\t")) return undefined;
      const from = line;
      for (; lineEnd < close; line++) lineEnd = find("\n", lineEnd + 1);
      onSpan?.({ from, to: line });
    }
    at = end;
    return content.replace(/""/g, '"');
  };

  const takePlain = (): string => {
    if (nextSeparator < at) nextSeparator = find(separator, at);
    const start = at;
    at = nextSeparator < lineEnd ? nextSeparator : lineEnd;
    return text.slice(start, at);
  };

  const takeCells = (): string[] => {
    const cells: string[] = [];
    do {
      const mayBeQuoted = canPadQuotes || text[at] === '"';
      const cell = (mayBeQuoted ? takeQuoted() : undefined) ?? takePlain();
      if (cells.length < MAX_CELLS) cells.push(cell);
      else if (cell !== "") cells[MAX_CELLS] = cell;
    } while (at++ < lineEnd);
    return cells;
  };

  return () => {
    while (at < text.length) {
      const start = line;
      lineEnd = find("\n", at);
      if (nextQuote < at) nextQuote = find('"', at);
      // Most lines hold no quote, and the engine splits those fastest.
      const cells =
        nextQuote < lineEnd
          ? takeCells()
          : splitCells(text.slice(at, lineEnd), separator);
      at = lineEnd + 1;
      line++;
      if (!isBlank(cells[0] as string) || filledWidth(cells) > 0) {
        return { line: start, cells };
      }
    }
    return undefined;
  };
};
