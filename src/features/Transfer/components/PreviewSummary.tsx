import sumBy from "lodash/sumBy";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { type PillOption, Pills } from "@/common/components/Pills";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { countLines } from "@/core/merge/decide";
import type { StoredRecord } from "@/core/records/types";
import { DocumentsSummary } from "@/features/Transfer/components/DocumentsSummary";
import type { PreviewProps } from "@/features/Transfer/components/previewProps";
import { TableSummary } from "@/features/Transfer/components/TableSummary";
import {
  FIRST_ROWS,
  type Group,
  type PreviewGroup,
} from "@/features/Transfer/services/previewRows";
import { abridge } from "@/utils/functions/text";

type PreviewSummaryProps<Item extends StoredRecord> = PreviewProps<Item> & {
  groups: readonly Group<Item>[];
  onJump: (group: PreviewGroup | "options") => void;
  onChooseColumns: () => void;
};

/** The preview's counts, which lead to their groups, and how the file was read. */
export const PreviewSummary = <Item extends StoredRecord>({
  session,
  plan,
  groups,
  onJump,
  onChooseColumns,
}: PreviewSummaryProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { reading, options, decisions, targetCategory, isKeepingMeanings } =
    useStore(session.store);
  const counts = useMemo(() => countLines(plan, decisions), [plan, decisions]);
  const readingProps = reading && {
    definition: session.definition,
    reading,
    options,
    onChange: session.setOptions,
  };
  const jumps: PillOption<PreviewGroup | "options">[] = groups.map(
    ({ name, count }) => ({
      value: name,
      label: t(`import.count.${name}`, { total: count }),
    }),
  );
  // With this many rows, the choice of a category lies below the screen.
  if (session.definition.checkCategory && sumBy(groups, "count") >= FIRST_ROWS)
    jumps.push({ value: "options", label: t("import.options") });
  return (
    <View style={base.listRow}>
      <Text role="status" style={base.heading}>
        {t("import.summary", counts)}
      </Text>
      {counts.unchanged + counts.repeated > 0 && (
        <Text style={base.muted}>{t("import.details", counts)}</Text>
      )}
      {plan.newCategories.length > 0 && (
        <Text style={base.muted}>
          {t("import.newCategories", {
            names: abridge(plan.newCategories.join(", "), 120),
          })}
        </Text>
      )}
      {plan.withheldRemovals > 0 && (
        <Text style={base.muted}>
          {t("import.removalWithheld", { count: plan.withheldRemovals })}
        </Text>
      )}
      {jumps.length > 1 && (
        <Pills
          isMenu
          label={t("import.goTo")}
          options={jumps}
          onChoose={onJump}
        />
      )}
      {readingProps && (
        <>
          <TableSummary
            {...readingProps}
            hasTargetCategory={!!targetCategory}
            onChooseColumns={onChooseColumns}
          />
          <DocumentsSummary {...readingProps} />
        </>
      )}
      {plan.hasOtherMeanings && (
        <SwitchRow
          label={t("import.keepMeanings")}
          hint={t(
            isKeepingMeanings ? "import.everyMeaning" : "import.lastMeaning",
          )}
          isOn={isKeepingMeanings}
          onChange={session.keepMeanings}
        />
      )}
    </View>
  );
};
