import { isBlank } from "@/core/formats/text/rows";
import { fromXmlText } from "@/core/formats/workbook/escapes";
import {
  columnOf,
  type Grid,
  type SheetRow,
} from "@/core/formats/workbook/grid";
import type { ShowNumber } from "@/core/formats/workbook/numbers";
import type { Parts } from "@/core/formats/workbook/parts";
import { createTextCollector } from "@/core/formats/workbook/strings";
import type { CellStyle } from "@/core/formats/workbook/styles";
import {
  type Attributes,
  isTrue,
  type XmlListener,
} from "@/core/formats/workbook/xml";
import type { Work } from "@/utils/functions/work";

/** What the sheets of a workbook share. */
export type Workbook = {
  parts: Parts;
  strings: readonly string[];
  styles: readonly CellStyle[];
  showNumber: ShowNumber;
  grid: Grid;
};

/** A sheet's rows that are not blank, as displayed. It may stop at `enough`. */
export function* readSheet(
  { parts, strings, styles, showNumber, grid }: Workbook,
  path: string,
  enough = Infinity,
): Work<SheetRow[]> {
  const rows: SheetRow[] = [];
  const collector = createTextCollector();
  let row: SheetRow = { line: 0, cells: [], isBold: true };
  let column = -1;
  let cell: Attributes = {};
  let formula = "";
  let isInFormula = false;

  const show = (stored: string, style: CellStyle | undefined): string => {
    const type = cell.t;
    if (type === "str" || type === "inlineStr" || type === "e") return stored;
    // A formula that no spreadsheet has calculated yet has only its own text.
    if (stored === "") return formula && `=${fromXmlText(formula)}`;
    if (type === "b") return isTrue(stored) ? "TRUE" : "FALSE";
    if (type !== "s") return showNumber(stored, style?.numberFormat);
    const text = strings[+stored];
    if (text === undefined) throw new Error(`No shared string ${stored}`);
    return text;
  };

  const endCell = () => {
    const style = styles[+(cell.s ?? 0)];
    const text = show(collector.take(), style);
    column = cell.r ? columnOf(cell.r) : column + 1;
    if (text === "") return;
    grid.setCell(row, column, text);
    if (!style?.isBold) row.isBold = false;
  };

  const listener: XmlListener = {
    open: (name, attributes) => {
      if (name === "c") {
        cell = attributes();
        formula = "";
      } else if (name === "row") {
        const line = Number(attributes().r) || row.line + 1;
        row = { line, cells: [], isBold: true };
        column = -1;
      } else if (name === "f") isInFormula = true;
      else if (name === "mergeCell")
        grid.fillMerged(rows, attributes().ref ?? "");
      else collector.open(name);
    },
    close: (name) => {
      isInFormula = false;
      if (name === "c") endCell();
      else if (name !== "row") collector.close(name);
      else if (!row.cells.every(isBlank)) grid.addRow(rows, row);
    },
    text: (xml) => {
      if (isInFormula) formula += xml;
      else collector.text(xml);
    },
  };
  yield* parts.parse(path, listener, () => rows.length >= enough);
  return rows;
}
