import type {
  CheckedFile,
  ExportMark,
  InvalidLine,
  Line,
} from "@/core/formats/types";
import { pairLines, REPEATED, UNPAIRED } from "@/core/merge/pairing";
import { createCategorySpeller } from "@/core/records/categories";
import { lastChange } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

export type PlannedLine = { line: number; cells: Cells };

export type Overwrite<Item> = PlannedLine & {
  record: Item;
  before: Cells;
  /** False where the key is only counted because the file repeats it. */
  isChange: boolean;
  /** Why the user has to decide, where the file should not simply win. */
  conflict: "changedSinceExport" | "notOurExport" | undefined;
};

/** What an import would do, for the preview. */
export type ImportPlan<Item> = {
  /** The records that it was made against. */
  basis: readonly Item[];
  added: PlannedLine[];
  overwrites: Overwrite<Item>[];
  unchanged: number;
  repeated: PlannedLine[];
  invalid: InvalidLine[];
  newCategories: string[];
  /** Records that this device exported and the file no longer holds. */
  missing: Item[];
};

/** What the app remembers of an export, to know the file when it comes back. */
export type PastExport = ExportMark & {
  category?: string;
  offersNoRemoval?: boolean;
};

export type PlanContext<Item> = {
  records: readonly Item[];
  pastExports?: readonly PastExport[];
  /** Takes every line of the file, in place of the file's own categories. */
  targetCategory?: string;
};

const areEqual = (a: Cells, b: Cells) => a.every((cell, at) => cell === b[at]);

/** Returns a function that puts cells under a category, spelled as stored. */
const createFiler = (
  column: number | undefined,
  existing: ReadonlySet<string>,
) => {
  const spell = createCategorySpeller([...existing].map((name) => ({ name })));
  return (cells: Cells, target?: string): Cells => {
    if (column === undefined) return cells;
    const category = spell(target ?? (cells[column] as string));
    if (category === cells[column]) return cells;
    return cells.map((cell, at) => (at === column ? category : cell));
  };
};

/** Compares checked lines with the stored records. It changes nothing. */
export function* planImport<Item extends StoredRecord>(
  { lines, invalid, exports }: CheckedFile,
  definition: SectionDefinition<Item>,
  { records, pastExports = [], targetCategory }: PlanContext<Item>,
): Work<ImportPlan<Item>> {
  const { categoryColumn, sameRecord } = definition;
  const categoryOf = (cells: Cells) =>
    categoryColumn === undefined ? "" : (cells[categoryColumn] as string);
  const stored = yield* mapEach(records, definition.toCells);
  const categories = new Set(stored.map(categoryOf));
  const file = createFiler(categoryColumn, categories);
  const fileAll = mapEach(lines, ({ cells }) => file(cells, targetCategory));
  const incoming = yield* fileAll;
  const partners = yield* pairLines(incoming, stored, sameRecord);

  // Of exports pasted together, the oldest decides what counts as newer here.
  const [exportedAt] = exports.flatMap((one) => one.exportedAt ?? []).sort();
  const ownExport = pastExports.find((past) => past.exportedAt === exportedAt);
  const conflictOver = (record: Item): Overwrite<Item>["conflict"] => {
    if (definition.canKeepBoth && !ownExport) return "notOurExport";
    const isNewer = exportedAt !== undefined && lastChange(record) > exportedAt;
    return isNewer ? "changedSinceExport" : undefined;
  };

  const plan: ImportPlan<Item> = {
    basis: records,
    added: [],
    overwrites: [],
    unchanged: 0,
    repeated: [],
    invalid,
    newCategories: [],
    missing: [],
  };
  const repeatedKeys = new Set<string | undefined>();
  const isInFile = new Uint8Array(records.length);
  yield* each(incoming, (given, index) => {
    const { line } = lines[index] as Line;
    const partner = partners[index] as number;
    if (partner === REPEATED) {
      if (definition.uniqueKeyOf) repeatedKeys.add(given[0]);
      return void plan.repeated.push({ line, cells: given });
    }
    const before = partner === UNPAIRED ? undefined : stored[partner];
    const cells = file(definition.complete(given, before));
    const category = categoryOf(cells);
    if (category !== "" && !categories.has(category)) {
      categories.add(category);
      plan.newCategories.push(category);
    }
    if (!before) return void plan.added.push({ line, cells });
    isInFile[partner] = 1;
    const isChange = !areEqual(cells, before);
    if (!isChange && !repeatedKeys.has(given[0])) return void plan.unchanged++;
    const record = records[partner] as Item;
    const conflict = isChange ? conflictOver(record) : undefined;
    plan.overwrites.push({ line, cells, record, before, isChange, conflict });
  });

  // An invalid line may be a record that the user meant to keep.
  if (
    ownExport &&
    !ownExport.offersNoRemoval &&
    exports.length === 1 &&
    invalid.length === 0
  ) {
    const wasExported = (record: Item, at: number) =>
      lastChange(record) <= ownExport.exportedAt &&
      (ownExport.scope === "all" ||
        (ownExport.scope === "category" &&
          categoryOf(stored[at] as Cells) === ownExport.category));
    plan.missing = records.filter(
      (record, at) => !isInFile[at] && wasExported(record, at),
    );
  }
  return plan;
}
