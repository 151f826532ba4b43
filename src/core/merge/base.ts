import type { DocumentFacts } from "@/core/formats/types";
import { fingerprint, fingerprintAt } from "@/core/merge/fingerprint";
import type { StoredRecord } from "@/core/records/types";
import type { Cells, Column, SectionDefinition } from "@/core/sections/types";

/** What a file held when the app last saw it, as fingerprints and no text. */
export type Base = {
  /** When it was noted, by which it is known. No merge depends on the clock. */
  stamp: string;
  /** The file's `exported=` times. */
  marks: readonly string[];
  isFromImport: boolean;
  /** How many invalid and repeated lines the file also had. */
  skipped: number;
  /** Each a packed `BaseLine`. */
  lines: readonly string[];
};

/** How a line's record stood to it once the file was written or imported. */
export const STANDING = { same: "=", different: "~", deleted: "-" } as const;

export type BaseLine = {
  standing: string;
  /** A bit for each column whose cell had a spreadsheet guard. */
  guards: number;
  /** A fingerprint for each column. */
  prints: string;
  /** By which a file that is one record finds this line. */
  documentMark: string;
  /** Fingerprints of each line of a body, or of the instant of a due time. */
  detail: string;
  /** Of the record that the line stood for. */
  id: string;
};

const GUARD_DIGITS = "0123456789abcdefghijklmnopqrstuv";

export const packLine = (line: BaseLine): string =>
  `${line.standing}${GUARD_DIGITS[line.guards]}${line.prints} ${line.documentMark} ${line.detail} ${line.id}`;

export const unpackLine = (text: string): BaseLine => {
  const first = text.indexOf(" ");
  const second = text.indexOf(" ", first + 1);
  const third = text.indexOf(" ", second + 1);
  return {
    standing: text.charAt(0),
    guards: GUARD_DIGITS.indexOf(text.charAt(1)),
    prints: text.slice(2, first),
    documentMark: text.slice(first + 1, second),
    detail: text.slice(second + 1, third),
    id: text.slice(third + 1),
  };
};

/** Returns a function that gives a line's fingerprints. An empty cell counts as its preset. */
export const createLinePrinter = (columns: readonly Column[]) => {
  // Categories and states repeat from line to line.
  const lastCells: string[] = [];
  const lastPrints: string[] = [];
  return (cells: Cells): string => {
    let prints = "";
    for (let at = 0; at < columns.length; at++) {
      const cell = cells[at] as string;
      if (cell !== lastCells[at]) {
        lastCells[at] = cell;
        lastPrints[at] = fingerprint(cell || (columns[at]?.preset ?? ""));
      }
      prints += lastPrints[at];
    }
    return prints;
  };
};

/** A document's id and date say which version of its record it was made from. */
export const documentMarkOf = (
  document?: Pick<DocumentFacts, "id" | "updatedAt">,
): string =>
  document?.id ? fingerprint(`${document.id} ${document.updatedAt}`) : "";

/** Returns a function that gives a base line's `detail`. */
export const createDetailer = <Item extends StoredRecord>({
  columns,
  zoned,
}: SectionDefinition<Item>) => {
  const body = columns.findIndex(({ isMergedByLine }) => isMergedByLine);
  return (cells: Cells, record: Item | undefined): string => {
    if (body >= 0)
      return (cells[body] as string).split("\n").map(fingerprint).join("");
    return zoned && record ? fingerprint(zoned.instantOf(record)) : "";
  };
};

export const wasGuarded = ({ guards }: BaseLine, column: number): boolean =>
  (guards & (1 << column)) !== 0;

/** Whether the app has left a record's cell as the base has it. */
export const isAsInBase = <Item extends StoredRecord>(
  { zoned }: SectionDefinition<Item>,
  line: BaseLine,
  record: Item,
  cell: string,
  column: number,
): boolean => {
  // After a journey, the same instant is another time of day.
  if (zoned?.column === column)
    return fingerprint(zoned.instantOf(record)) === line.detail;
  const print = fingerprintAt(line.prints, column);
  return (
    fingerprint(cell) === print ||
    (wasGuarded(line, column) && fingerprint(`'${cell}`) === print)
  );
};
