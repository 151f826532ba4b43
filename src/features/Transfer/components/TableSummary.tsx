import range from "lodash/range";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { filledWidth } from "@/core/formats/text/rows";
import type { Reading } from "@/core/formats/types";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";

const SAMPLE_ROWS = 2000;

/** The file's columns, counted from 1, that hold text and are not imported. */
const unusedColumns = ({
  table,
  layout,
}: NonNullable<Reading["tabular"]>): number[] => {
  const widths = table.rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => filledWidth(cells));
  return range(Math.min(layout.width, Math.max(0, ...widths)))
    .filter((index) => !layout.columns?.includes(index))
    .map((index) => index + 1);
};

type TableSummaryProps = ReadingProps & { onChooseColumns: () => void };

/** How the file's rows were read, at the top of the preview. */
export const TableSummary = ({
  reading: { tabular },
  options,
  onChange,
  onChooseColumns,
}: TableSummaryProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  if (!tabular) return null;
  const unused = unusedColumns(tabular);
  return (
    <>
      {unused.length > 0 && (
        <Text style={base.muted}>
          {t("import.unusedColumns", { numbers: unused.join(", ") })}
        </Text>
      )}
      {tabular.layout.headerRow !== undefined && (
        <SwitchRow
          label={t("import.hasHeader")}
          isOn={!options.isHeaderIgnored}
          onChange={(isOn) => onChange({ isHeaderIgnored: !isOn })}
        />
      )}
      <ActionButton
        icon="table-column"
        label={t("import.changeColumns")}
        onPress={onChooseColumns}
      />
    </>
  );
};
