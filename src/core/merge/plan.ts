import range from "lodash/range";
import type { CheckedFile } from "@/core/formats/types";
import { isAsInBase, STANDING } from "@/core/merge/base";
import { toFileLines } from "@/core/merge/fileLines";
import { findBase, marksOf } from "@/core/merge/findBase";
import type { OpenLine } from "@/core/merge/openBase";
import { pairWithBase } from "@/core/merge/pairWithBase";
import { pairWithRecords } from "@/core/merge/pairWithRecords";
import { settleRepeatedKeys, withoutFurtherCopies } from "@/core/merge/repeats";
import { againstOwner, type FileHistory, rowsOf } from "@/core/merge/rows";
import { editedColumns } from "@/core/merge/threeWay";
import type {
  Comparison,
  FileLine,
  ImportPlan,
  PlanContext,
  PlanRow,
  RowKind,
} from "@/core/merge/types";
import { categoriesOf, createCategorySpeller } from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { each, type Work } from "@/utils/functions/work";

function* compare<Item extends StoredRecord>(
  file: CheckedFile,
  definition: SectionDefinition<Item>,
  context: PlanContext<Item>,
): Work<Comparison<Item>> {
  const { columns, categoryColumn, uniqueKeyOf } = definition;
  const byId = new Map<string, Item>();
  const byKey = new Map<string, Item>();
  yield* each(context.records, (record) => {
    if (file.lines[0]?.document) byId.set(record.id, record);
    if (uniqueKeyOf) byKey.set(uniqueKeyOf(record), record);
  });
  return {
    ...context,
    definition,
    file,
    byId,
    byKey,
    givenColumns: range(columns.length).filter(
      (at) => !file.absentColumns?.includes(at),
    ),
    presets: columns.map(
      ({ preset = "" }, at) =>
        (at === categoryColumn && context.defaultCategory) || preset,
    ),
    spellCategory: createCategorySpeller(categoriesOf(context.records)),
  };
}

function* findRows<Item extends StoredRecord>(
  comparison: Comparison<Item>,
  history: FileHistory,
  lines: readonly FileLine<Item>[],
): Work<Record<RowKind, PlanRow<Item>[]>> {
  const rows: Record<RowKind, PlanRow<Item>[]> = {
    conflicts: [],
    renamed: [],
    changed: [],
    added: [],
    kept: [],
    missing: [],
  };
  const column = comparison.definition.entryColumns?.key;
  /** Keys that a rename in this file takes. */
  const taken = new Map<string, Item>();
  const place = (row: PlanRow<Item>) => {
    const key = column === undefined ? undefined : row.cells[column];
    if (key === undefined || key === row.before?.[column as number])
      return void rows[row.kind].push(row);
    const owner = comparison.byKey.get(key) ?? taken.get(key);
    const placed =
      owner && owner !== row.record
        ? againstOwner(comparison, row, owner)
        : row;
    if (row.record && row.kind !== "kept") taken.set(key, row.record);
    rows[placed.kind].push(placed);
  };
  yield* each(lines, (line) =>
    rowsOf(comparison, history, line).forEach(place),
  );
  return rows;
}

/** Records whose line is gone, unless the app has changed them. */
function* findMissing<Item extends StoredRecord>(
  { definition }: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  vanished: readonly OpenLine<Item>[],
): Work<PlanRow<Item>[]> {
  const missing: PlanRow<Item>[] = [];
  const seen = new Set<Item | undefined>();
  yield* each(vanished.length > 0 ? lines : [], ({ record }) =>
    seen.add(record),
  );
  yield* each(vanished, (line) => {
    const { record } = line;
    if (!record || seen.has(record)) return;
    seen.add(record);
    const cells = definition.toCells(record);
    // It may have been imported into another category than its line named.
    const ignored =
      line.standing === STANDING.same ? undefined : definition.categoryColumn;
    if (
      cells.every(
        (cell, at) =>
          at === ignored || isAsInBase(definition, line, record, cell, at),
      )
    ) {
      missing.push({ kind: "missing", record, cells });
    }
  });
  return missing;
}

function* findNewCategories<Item extends StoredRecord>(
  { definition: { categoryColumn }, records }: Comparison<Item>,
  rows: readonly PlanRow<Item>[],
): Work<string[]> {
  if (categoryColumn === undefined) return [];
  const names = new Set<string>();
  yield* each(rows, ({ cells }) => names.add(cells[categoryColumn] as string));
  categoriesOf(records).forEach(({ name }) => names.delete(name));
  names.delete(DEFAULT_CATEGORY);
  return [...names];
}

/** The oldest of a file's marks. One in the future shows a clock that was set back. */
const exportTimeOf = (file: CheckedFile, now: string | undefined) => {
  const [oldest] = marksOf(file).sort();
  return oldest && now && oldest > now ? "" : oldest;
};

/** Compares a file with its base and the stored records. It changes nothing. */
export function* planImport<Item extends StoredRecord>(
  file: CheckedFile,
  definition: SectionDefinition<Item>,
  context: PlanContext<Item>,
): Work<ImportPlan<Item>> {
  const comparison = yield* compare(file, definition, context);
  const all = yield* toFileLines(comparison);
  const base = yield* findBase(comparison, all, context.bases ?? []);
  const vanished = base ? yield* pairWithBase(comparison, all, base.lines) : [];
  const { winners, ...repeats } = yield* settleRepeatedKeys(comparison, all);
  yield* pairWithRecords(comparison, repeats.lines, !!base?.isSameFile);
  const lines = yield* withoutFurtherCopies(comparison, repeats.lines);

  const isUntouched =
    vanished.length === 0 &&
    base?.skipped === all.length - lines.length + file.invalid.length &&
    lines.every(
      (line) =>
        line.base && editedColumns(comparison, line, line.base).length === 0,
    );
  const history = {
    hasBase: !!base,
    isSameFile: !!base?.isSameFile,
    isUntouched,
    exportedAt: exportTimeOf(file, context.now),
  };
  const rows = yield* findRows(comparison, history, lines);
  const changes = rows.conflicts.concat(rows.renamed, rows.changed);
  const missing = yield* findMissing(comparison, lines, vanished);
  const invalid = file.invalid.concat(repeats.invalid);
  changes.forEach(({ source }) => source && winners.delete(source));
  return {
    ...repeats,
    ...rows,
    basis: context.records,
    file,
    lines,
    invalid,
    restated: [...winners].filter(({ record }) => record).length,
    copies: repeats.lines.length - lines.length,
    missing: invalid.length === 0 ? missing : [],
    withheldRemovals: invalid.length === 0 ? 0 : missing.length,
    newCategories: yield* findNewCategories(
      comparison,
      rows.added.concat(changes),
    ),
    outdatedBases: base?.outdated ?? [],
  };
}
