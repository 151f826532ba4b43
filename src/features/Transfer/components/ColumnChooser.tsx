import range from "lodash/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { isComplete } from "@/core/formats/table/layout";
import type { ColumnChoice, Layout, Table } from "@/core/formats/table/types";
import { filledWidth } from "@/core/formats/text/rows";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";
import { useTransferStyles } from "@/features/Transfer/styles/useTransferStyles";
import { abridge, firstLine } from "@/utils/functions/text";

type ColumnChooserProps = ReadingProps & {
  table: Table;
  layout: Layout;
  onDone: () => void;
};

/** Asks which column of a file holds which field. */
export const ColumnChooser = ({
  definition: { columns },
  table,
  layout,
  onChange,
  onDone,
}: ColumnChooserProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useTransferStyles();
  const [choice, setChoice] = useState<ColumnChoice>(layout.columns ?? []);
  const sample = table.rows.slice(layout.headerRow ?? 0).slice(0, 20);
  const numbered = range(
    Math.max(2, ...sample.map(({ cells }) => filledWidth(cells))),
  ).map((value) => ({
    value,
    label: t("import.column", { number: value + 1 }),
  }));
  // On a small screen, the samples have scrolled away by the time of choosing.
  const exampleOf = (column: number | undefined) => {
    const row = sample[layout.headerRow === undefined ? 0 : 1];
    const cell = column === undefined ? "" : row?.cells[column];
    return cell ? ` · ${abridge(firstLine(cell), 20)}` : "";
  };
  return (
    <>
      <ScrollView contentContainerStyle={base.gutter}>
        <Text style={base.heading}>{t("import.columnsQuestion")}</Text>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={base.stack}>
          {numbered.map(({ value, label }) => (
            <View key={value} style={base.card}>
              <Text style={base.text}>{label}</Text>
              {sample.slice(0, 3).map(({ line, cells }) => (
                <Text key={line} style={base.muted}>
                  {abridge(firstLine(cells[value] ?? ""), 20) || " "}
                </Text>
              ))}
            </View>
          ))}
        </ScrollView>
        {columns.map(({ field, isRequired }, at) => (
          <View key={field}>
            <Text style={base.text}>
              {t(`field.${field}`)}
              <Text style={base.muted}>{exampleOf(choice[at])}</Text>
            </Text>
            <Pills<number | undefined>
              label={t(`field.${field}`)}
              options={
                isRequired
                  ? numbered
                  : [
                      { value: undefined, label: t("import.noColumn") },
                      ...numbered,
                    ]
              }
              chosen={choice[at]}
              onChoose={(index) =>
                setChoice(
                  columns.map((_, other) =>
                    other === at ? index : choice[other],
                  ),
                )
              }
            />
          </View>
        ))}
      </ScrollView>
      <View style={styles.pinned}>
        <ActionButton
          mode="contained"
          label={t("action.continue")}
          isDisabled={!isComplete(choice, columns)}
          onPress={() => {
            onChange({ columns: choice });
            onDone();
          }}
        />
      </View>
    </>
  );
};
