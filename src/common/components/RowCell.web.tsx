import sortBy from "lodash/sortBy";
import throttle from "lodash/throttle";
import { useEffect } from "react";
import { View, type ViewProps } from "react-native";

const SORT_MS = 100;

const sortCells = (list: Element) => {
  const cells = [...list.children];
  const sorted = sortBy(cells, (cell) => Number(cell.getAttribute("data-row")));
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // A cell that is moved loses the focus, so the others move round that one.
  const at = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[at]?.before(...sorted.slice(0, at));
  sorted[at]?.after(...sorted.slice(at + 1));
};

const sortSoon = throttle(
  () =>
    document
      .querySelectorAll("[data-row]:first-child")
      .forEach(
        ({ parentElement }) => parentElement && sortCells(parentElement),
      ),
  SORT_MS,
  { leading: false },
);

/**
 * A list's cell. Recycling shuffles the cells in the document, which is the
 * order that screen readers follow, so they are put back in the order shown.
 */
export const RowCell = ({ index, ...props }: ViewProps & { index: number }) => {
  useEffect(() => void sortSoon(), [index]);
  return <View {...props} {...{ dataSet: { row: index } }} />;
};
