import compact from "lodash/compact";
import maxBy from "lodash/maxBy";
import uniq from "lodash/uniq";
import { roleOf, rolesOf } from "@/core/formats/table/choice";
import type {
  FileColumn,
  Layout,
  Split,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import type { SectionColumns } from "@/core/sections/types";
import { abridge, firstLine } from "@/utils/functions/text";
import { t } from "@/utils/translates/i18n";

type Tabular = { table: Table; layout: Layout };

const SPLIT_NAMES = new Map([
  ["\t", "tab"],
  [",", "comma"],
  [";", "semicolon"],
  ["|", "bar"],
  [" - ", "dash"],
  ["=", "equals"],
  [": ", "colon"],
  ["→", "arrow"],
  [" ", "space"],
  ["words", "words"],
  ["pairs" as Split, "pairs"],
] as const);

/** The ways to split a line that are offered by name. */
export const NAMED_SPLITS = [...SPLIT_NAMES.keys()];

export const describeSplit = (split: Split | undefined): string => {
  if (!split) return t("columns.noSeparator");
  const name = SPLIT_NAMES.get(split);
  return name
    ? t(`columns.split.${name}`)
    : t("columns.quoted", { text: split });
};

/** The start of a cell, for a label. */
export const glimpse = (cell: string, length = 24): string =>
  abridge(firstLine(cell.trim()), length);

/** The reading in a few words: "Comma · Word → Meaning, Example". */
export const describeReading = (
  { table, layout }: Tabular,
  definition: SectionColumns,
  options: TableOptions,
): string => {
  const nameOf = (column: number) =>
    glimpse(
      layout.fileColumns.find(({ index }) => index === column)?.name ?? "",
    );
  const [first, ...others] = rolesOf(definition).flatMap(({ field }, role) => {
    const filled = (layout.columns?.[role] ?? []).filter((column) =>
      layout.fileColumns.some(
        ({ index, count }) => index === column && count > 0,
      ),
    );
    const label = t(`field.${field}`);
    if (layout.hasHeader)
      return filled.map((column) => nameOf(column) || label);
    return filled.length > 1
      ? `${label} ×${filled.length}`
      : filled.map(() => label);
  });
  return compact([
    options.sheet === "all" ? t("columns.allSheets") : table.sheet?.name,
    table.split && describeSplit(table.split),
    others.length > 0 && `${first} → ${others.join(", ")}`,
  ]).join(" · ");
};

/** A sentence for each kind of text that may not arrive as the user expects. */
export const describeOmissions = (
  tabular: Tabular,
  { categoryColumn }: SectionColumns,
  hasTargetCategory: boolean,
): string[] => {
  const sheets = [tabular, ...(tabular.layout.otherSheets ?? [])];
  const inEachSheet = (list: (layout: Layout) => string[]) =>
    uniq(
      sheets.flatMap(({ table, layout }) =>
        list(layout).map((column) =>
          table.sheet && sheets.length > 1
            ? t("columns.inSheet", { column, sheet: table.sheet.name })
            : column,
        ),
      ),
    );
  const nameOf = ({ index, name, samples: [sample = ""] }: FileColumn) =>
    name
      ? t("columns.quoted", { text: glimpse(name) })
      : t("columns.unnamed", {
          number: index + 1,
          sample: glimpse(sample, 12),
        });
  const namesInRole = (
    { columns = [], fileColumns, width }: Layout,
    role?: number,
  ) =>
    fileColumns
      .filter(
        ({ index, count }) =>
          count > 0 && index < width && roleOf(columns, index) === role,
      )
      .map(nameOf);
  const titleOf = ({ title }: Layout) => {
    const text = compact(title.flatMap(({ cells }) => cells)).join(" ");
    return text ? [t("columns.title", { text: glimpse(text, 60) })] : [];
  };

  const unread = (tabular.table.sheet?.choices ?? [])
    .filter(
      ({ number }) =>
        !sheets.some(({ table }) => table.sheet?.number === number),
    )
    .map(({ name }) => name);
  const leftOut = compact([
    ...inEachSheet((one) => [...titleOf(one), ...namesInRole(one, -1)]),
    unread[0] &&
      t("columns.otherSheets", { name: unread[0], count: unread.length }),
  ]).join(", ");
  const overridden =
    hasTargetCategory &&
    inEachSheet((one) => namesInRole(one, categoryColumn)).join(", ");
  const spans = tabular.table.syntax?.spans ?? [];
  const longest = maxBy(spans, ({ from, to }) => to - from);
  return compact([
    leftOut && t("columns.leftOut", { names: leftOut }),
    overridden && t("columns.overridden", { names: overridden }),
    longest && t("columns.spans", { ...longest, count: spans.length }),
  ]);
};
