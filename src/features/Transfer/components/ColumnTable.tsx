import chunk from "lodash/chunk";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { glimpse } from "@/features/Transfer/services/describeTable";
import { useColumnStyles } from "@/features/Transfer/styles/useColumnStyles";

export type ShownColumn = {
  index: number;
  /** What it becomes; missing if it is left out. */
  role: string | undefined;
  name: string;
  cells: readonly string[];
  /** Its first text, which may stand further down. */
  sample: string;
};

type ColumnTableProps = {
  columns: readonly ShownColumn[];
  /** Without it, the columns have no headings. */
  onPress?: (index: number) => void;
};

const LEAST_COLUMN_WIDTH = 70;
const SHEET_WIDTH = 768;
const MARGINS = 32;

/**
 * A file's first rows, each column headed by what it becomes. Columns that do
 * not fit continue below, so that none is out of sight.
 */
export const ColumnTable = ({ columns, onPress }: ColumnTableProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useColumnStyles();
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, SHEET_WIDTH) - MARGINS) / fontScale;
  const fitting = Math.max(1, Math.floor(room / LEAST_COLUMN_WIDTH));
  const bandCount = Math.ceil(columns.length / fitting);

  const renderColumn = (
    { index, role, name, cells, sample }: ShownColumn,
    hasNames: boolean,
  ) => {
    const texts =
      sample && !cells.some(Boolean)
        ? [...cells.slice(1).map(() => "⋮"), sample]
        : cells;
    const value = role ?? t("columns.leaveOut");
    const ink = !role && styles.faint;
    const ground = !role && styles.leftOut;
    return (
      <View key={index} style={[styles.column, ground]}>
        {onPress && (
          <TouchableRipple
            role="button"
            aria-label={t("columns.setting", {
              name: t("columns.column", { number: index + 1 }),
              value,
            })}
            onPress={() => onPress(index)}
            style={[styles.head, ground]}
          >
            <>
              <Text numberOfLines={1} style={[styles.headLabel, ink]}>
                {value}
              </Text>
              <Icon source="chevron-down" size={16} />
            </>
          </TouchableRipple>
        )}
        {(hasNames ? [name, ...texts] : texts).map((cell, row) => (
          <View key={row} style={styles.cell}>
            <Text
              numberOfLines={1}
              style={[
                styles.cellText,
                hasNames && row === 0 && styles.name,
                ink,
                directionOf(cell),
              ]}
            >
              {glimpse(cell, 100) || "\u00a0"}
            </Text>
          </View>
        ))}
      </View>
    );
  };
  return (
    <View style={base.stack}>
      {chunk(columns, Math.ceil(columns.length / bandCount)).map((band, at) => (
        <View key={at} style={styles.band}>
          {band.map((column) =>
            renderColumn(
              column,
              band.some(({ name }) => name),
            ),
          )}
        </View>
      ))}
    </View>
  );
};
