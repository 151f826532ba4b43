import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { differingColumns } from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";
import {
  compareTexts,
  type Span,
} from "@/features/Transfer/services/difference";
import {
  showCell,
  type ShownColumns,
} from "@/features/Transfer/services/shownCells";
import { usePreviewStyles } from "@/features/Transfer/styles/usePreviewStyles";

type FieldChangesProps = {
  definition: ShownColumns;
  before: Cells;
  after: Cells;
  afterLabel: string;
};

/** Each field that differs, as it is and as it would be, side by side. */
export const FieldChanges = ({
  definition,
  before,
  after,
  afterLabel,
}: FieldChangesProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = usePreviewStyles();
  const changes = useMemo(
    () =>
      differingColumns(before, after).map((at) => ({
        field: definition.columns[at]?.field ?? "text",
        ...compareTexts(
          showCell(definition, before, at),
          showCell(definition, after, at),
        ),
      })),
    [definition, before, after],
  );
  const renderSide = (label: string, spans: Span[]) => (
    <View style={styles.side}>
      <Text style={base.muted}>{label}</Text>
      <Text style={[base.text, directionOf(spans[0]?.text ?? "")]}>
        {spans.some(({ text }) => text)
          ? spans.map(({ text, isChanged }, at) => (
              <Text key={at} style={isChanged && base.match}>
                {text}
              </Text>
            ))
          : t("import.empty")}
      </Text>
    </View>
  );
  return changes.map((change) => (
    <View key={change.field} style={styles.sides}>
      {renderSide(
        `${t("import.mine")} · ${t(`field.${change.field}`)}`,
        change.before,
      )}
      {renderSide(afterLabel, change.after)}
    </View>
  ));
};
