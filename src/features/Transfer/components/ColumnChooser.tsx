import maxBy from "lodash/maxBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import {
  createCellReader,
  createRecordReader,
} from "@/core/formats/table/cells";
import {
  missingRole,
  roleOf,
  rolesOf,
  withFirst,
  withRole,
} from "@/core/formats/table/choice";
import { mayHaveHeader } from "@/core/formats/table/top";
import type {
  ColumnChoice,
  Layout,
  Table,
  TableOptions,
} from "@/core/formats/table/types";
import { isWholeLines } from "@/core/formats/text/splitLines";
import { ChoiceDialog } from "@/features/Transfer/components/ChoiceDialog";
import { ColumnTable } from "@/features/Transfer/components/ColumnTable";
import { ReadingControls } from "@/features/Transfer/components/ReadingControls";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";
import { SampleRecord } from "@/features/Transfer/components/SampleRecord";
import { glimpse } from "@/features/Transfer/services/describeTable";
import { useTransferStyles } from "@/features/Transfer/styles/useTransferStyles";

type ColumnChooserProps = ReadingProps & {
  table: Table;
  layout: Layout;
  onDone: () => void;
};

const SHOWN_ROWS = 3;
const SHOWN_LINES = 4;
const SHOWN_COLUMNS = 100;

/** Shows how a file is read, and lets each part of that be changed. */
export const ColumnChooser = ({
  definition,
  table,
  layout,
  options,
  onChange,
  onDone,
}: ColumnChooserProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useTransferStyles();
  // Kept here until Continue, since reading a large file again takes seconds.
  const [draft, setDraft] = useState<{ of: Layout; choice: ColumnChoice }>();
  const [askedIndex, setAskedIndex] = useState<number>();
  const edited = draft?.of === layout ? draft.choice : undefined;
  const isInFile = (column: number) =>
    layout.fileColumns.some(({ index }) => index === column);
  const choice =
    edited ?? layout.columns?.map((role) => role.filter(isInFile)) ?? [];

  const roles = rolesOf(definition);
  const labels = roles.map(({ field }) => t(`field.${field}`));
  const missing = missingRole(choice, roles);
  const hasColumns = !table.needsSplit && !isWholeLines(table.split);
  const rows = layout.records
    .slice(0, table.needsSplit ? SHOWN_LINES : SHOWN_ROWS)
    .map(({ cells }) => cells);
  const fullest = maxBy(rows, (cells) => new Set(cells).add("").size);
  const readCell = createCellReader(table);
  const columns = layout.fileColumns
    .slice(0, SHOWN_COLUMNS)
    .map(({ index, name, samples }) => ({
      index,
      name,
      sample: readCell(samples[0] ?? ""),
      role: labels[roleOf(choice, index)],
      cells: rows.map((cells) => readCell(cells[index] ?? "")),
    }));
  const asked = columns.find(({ index }) => index === askedIndex);

  // A table of notes stays a table, whatever it looks like once changed.
  const handleChange = (changed: TableOptions) =>
    onChange({ ...changed, isDocument: false });
  const handleChoice = (changed: ColumnChoice) => {
    setDraft({ of: layout, choice: changed });
    setAskedIndex(undefined);
  };
  const handleContinue = () => {
    if (edited) handleChange({ columns: edited });
    onDone();
  };
  return (
    <>
      <ScrollView contentContainerStyle={base.gutter}>
        <Text style={base.heading}>
          {t(hasColumns ? "columns.question" : "columns.splitQuestion")}
        </Text>
        <ReadingControls
          definition={definition}
          table={table}
          options={options}
          onChange={handleChange}
        >
          <ColumnTable
            columns={columns}
            onPress={table.needsSplit ? undefined : setAskedIndex}
          />
          {missing && !table.needsSplit && (
            <Text role="alert" style={base.text}>
              {t("columns.missing", { field: t(`field.${missing.field}`) })}
            </Text>
          )}
          {fullest && !missing && (
            <SampleRecord
              cells={createRecordReader(table, choice, definition)(fullest)}
              categoryColumn={definition.categoryColumn}
            />
          )}
        </ReadingControls>
        {mayHaveHeader(table) && (
          <SwitchRow
            label={t("columns.hasHeader")}
            isOn={layout.hasHeader}
            onChange={(isOn) =>
              handleChange({
                isHeaderIgnored: !isOn,
                columns: missing ? undefined : (edited ?? options.columns),
              })
            }
          />
        )}
      </ScrollView>
      <View style={styles.pinned}>
        <ActionButton
          mode="contained"
          label={t("action.continue")}
          isDisabled={edited ? !!missing : !layout.columns}
          onPress={handleContinue}
        />
      </View>
      {asked && (
        <ChoiceDialog
          title={t("columns.setting", {
            name: t("columns.column", { number: asked.index + 1 }),
            value: glimpse(asked.name || asked.sample, 60),
          })}
          options={[
            ...labels.map((label, value) => ({ value, label })),
            { value: -1, label: t("columns.leaveOut") },
          ]}
          chosen={roleOf(choice, asked.index)}
          onChoose={(role) =>
            handleChoice(withRole(choice, roles, asked.index, role))
          }
          onClose={() => setAskedIndex(undefined)}
        >
          {choice.some((role) => role.indexOf(asked.index) > 0) && (
            <ActionButton
              mode="outlined"
              label={t("columns.putFirst")}
              onPress={() => handleChoice(withFirst(choice, asked.index))}
            />
          )}
        </ChoiceDialog>
      )}
    </>
  );
};
