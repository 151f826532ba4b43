import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { Field } from "@/common/components/Field";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { isWordList } from "@/core/formats/table/choice";
import type { Split, Table, TableOptions } from "@/core/formats/table/types";
import { isWholeLines } from "@/core/formats/text/splitLines";
import type { SectionColumns } from "@/core/sections/types";
import { ChoiceDialog } from "@/features/Transfer/components/ChoiceDialog";
import {
  describeSplit,
  glimpse,
  NAMED_SPLITS,
} from "@/features/Transfer/services/describeTable";

type OwnSeparatorProps = { onChoose: (split: Split) => void };

const OwnSeparator = ({ onChoose }: OwnSeparatorProps) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const handleUse = () => typed && onChoose(typed);
  return (
    <>
      <Field
        label={t("columns.ownSeparator")}
        value={typed}
        maxLength={20}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={handleUse}
      />
      <ActionButton
        mode="contained-tonal"
        label={t("columns.useSeparator")}
        isDisabled={!typed}
        onPress={handleUse}
      />
    </>
  );
};

type ReadingControlsProps = {
  definition: SectionColumns;
  table: Table;
  options: TableOptions;
  onChange: (options: TableOptions) => void;
  /** The table, which stands between the question and the buttons. */
  children: ReactNode;
};

const toOption = (value: Split) => ({ value, label: describeSplit(value) });

/** Chooses what makes the table: a workbook's sheet, and a line's separator. */
export const ReadingControls = ({
  definition,
  table: { sheet, split, needsSplit },
  options,
  onChange,
  children,
}: ReadingControlsProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [asked, setAsked] = useState<"sheet" | "separator">();
  const hasNoSeparator = needsSplit || isWholeLines(split);
  const isAllSheets = options.sheet === "all";
  const handleClose = () => setAsked(undefined);
  // Another table has other columns, so they are proposed afresh.
  const handleChoice = (chosen: TableOptions) => {
    handleClose();
    onChange({
      columns: undefined,
      isHeaderIgnored: undefined,
      split: undefined,
      ...chosen,
    });
  };
  const handleSplit = (chosen: Split) => handleChoice({ split: chosen });
  const renderButton = (setting: NonNullable<typeof asked>, value: string) => (
    <ActionButton
      mode="outlined"
      icon="chevron-down"
      label={t("columns.setting", { name: t(`columns.${setting}`), value })}
      onPress={() => setAsked(setting)}
    />
  );
  return (
    <>
      {hasNoSeparator && (
        <Pills
          label={t("columns.splitQuestion")}
          options={NAMED_SPLITS.filter(isWholeLines).map(toOption)}
          chosen={split}
          onChoose={handleSplit}
        />
      )}
      {children}
      <View style={base.wrap}>
        {sheet &&
          renderButton(
            "sheet",
            isAllSheets ? t("columns.allSheets") : glimpse(sheet.name, 20),
          )}
        {(split || needsSplit) &&
          renderButton(
            "separator",
            describeSplit(hasNoSeparator ? undefined : split),
          )}
      </View>
      {asked === "separator" && (
        <ChoiceDialog
          title={t("columns.separator")}
          options={NAMED_SPLITS.filter(
            (one) =>
              !isWholeLines(one) || (isWordList(definition) && !hasNoSeparator),
          ).map(toOption)}
          chosen={split}
          onChoose={handleSplit}
          onClose={handleClose}
        >
          <OwnSeparator onChoose={handleSplit} />
        </ChoiceDialog>
      )}
      {asked === "sheet" && sheet && (
        <ChoiceDialog<TableOptions["sheet"]>
          title={t("columns.sheet")}
          options={[
            ...sheet.choices.map(({ number, name }) => ({
              value: number,
              label: name,
            })),
            { value: "all", label: t("columns.allSheets") },
          ]}
          chosen={isAllSheets ? "all" : sheet.number}
          onChoose={(chosen) => handleChoice({ sheet: chosen })}
          onClose={handleClose}
        >
          {definition.categoryColumn !== undefined && (
            <Text style={base.muted}>{t("columns.allSheetsHint")}</Text>
          )}
        </ChoiceDialog>
      )}
    </>
  );
};
