import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";
import {
  describeOmissions,
  describeReading,
} from "@/features/Transfer/services/describeTable";
import { useColumnStyles } from "@/features/Transfer/styles/useColumnStyles";

type TableSummaryProps = ReadingProps & {
  onChooseColumns: () => void;
  /** Whether the user chose one category for the whole file. */
  hasTargetCategory?: boolean;
};

/** How the file's rows were read, at the top of the preview. */
export const TableSummary = ({
  definition,
  reading: { tabular },
  options,
  onChooseColumns,
  hasTargetCategory = false,
}: TableSummaryProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useColumnStyles();
  if (!tabular?.table.rows.length) return null;
  const omissions = describeOmissions(tabular, definition, hasTargetCategory);
  return (
    <View>
      <View style={base.wrap}>
        <Text numberOfLines={2} style={[base.muted, styles.reading]}>
          {describeReading(tabular, definition, options)}
        </Text>
        <ActionButton
          isTight
          label={t("columns.choose")}
          onPress={onChooseColumns}
        />
      </View>
      {omissions.length > 0 && (
        <Text style={base.muted}>{omissions.join(" ")}</Text>
      )}
    </View>
  );
};
