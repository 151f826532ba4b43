import compact from "lodash/compact";
import sortBy from "lodash/sortBy";
import union from "lodash/union";
import { type ColumnKind, recognise } from "@/core/formats/table/columnNames";
import { shareOf } from "@/core/formats/table/shares";
import type { ColumnChoice, FileColumn } from "@/core/formats/table/types";
import { areLanguages } from "@/core/formats/table/wordListHeader";

/** Fewer rows cannot show that a third column is no category. */
const ROWS_TO_JUDGE = 10;
const FEW_CATEGORIES = 4;
const NUMBER_OR_DATE = /^[#(+-]?\d[\d\s.,:/%)TZ+-]*$/;
const SENTENCE_END = /[.!?。]$/;
const NEVER_IN_VALUE: readonly (ColumnKind | undefined)[] = ["id", "tags"];
const MAY_BE_KEY: readonly (ColumnKind | undefined)[] = [undefined, "reading"];

type Columns = readonly FileColumn[];

const kindOf = ({ name }: FileColumn) => recognise(name)?.kind;

const named = (columns: Columns, kind: ColumnKind) =>
  columns.filter((column) => kindOf(column) === kind);

const bestNamed = (columns: Columns, kind: ColumnKind) =>
  sortBy(named(columns, kind), ({ name }) => recognise(name)?.rank)[0];

const isVaried = ({ samples }: FileColumn) =>
  new Set(samples).size * 2 > samples.length;

const holdsWords = ({ samples }: FileColumn) =>
  shareOf(samples, (cell) => !NUMBER_OR_DATE.test(cell)) >= 0.5;

/** Whether the unnamed third column of a list holds its categories. */
export const holdsCategories = (column: FileColumn, rowCount: number) =>
  rowCount < ROWS_TO_JUDGE ||
  !isVaried(column) ||
  (column.count <= FEW_CATEGORIES &&
    !column.samples.some((cell) => SENTENCE_END.test(cell)));

/** Narrows the columns by each sign of a key that some of them show. */
const guessKey = (columns: Columns, rowCount: number) => {
  const others = columns.filter((column) => kindOf(column) !== "value");
  const last = columns[columns.length - 1];
  const signs: ((column: FileColumn) => boolean)[] = [
    ({ count }) => count > 0,
    (column) => column !== last || others.length < columns.length,
    holdsWords,
    (column) => MAY_BE_KEY.includes(kindOf(column)),
    ({ count }) => count * 2 >= rowCount,
    ({ samples }) => columns.length < 4 || !areLanguages(samples),
    isVaried,
  ];
  return signs.reduce((left, sign) => {
    const showing = left.filter(sign);
    return showing.length > 0 ? showing : left;
  }, others)[0];
};

/** The reading of a list's columns that drops no text, if one can be the key. */
export const proposeColumns = (
  columns: Columns,
  rowCount: number,
): ColumnChoice | undefined => {
  const category = bestNamed(columns, "category");
  const free = columns.filter(
    (column) => column !== category && !NEVER_IN_VALUE.includes(kindOf(column)),
  );
  const key = bestNamed(free, "key") ?? guessKey(free, rowCount);
  if (!key) return undefined;
  const after = free.filter(({ index }) => index > key.index);
  const texts = free.filter(
    ({ index, name, hasText }) =>
      hasText && index !== key.index && (index > key.index || name !== ""),
  );
  // Numbers are the meaning where the list has no other.
  const meaning =
    bestNamed(free, "value") ??
    after.find(({ hasText }) => hasText) ??
    texts[0] ??
    after[0];
  return [
    [key],
    union([meaning], texts),
    [category],
    named(columns, "tags"),
  ].map((role) => compact(role).map(({ index }) => index));
};
