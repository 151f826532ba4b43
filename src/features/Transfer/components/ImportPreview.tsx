import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { LongList } from "@/common/components/LongList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { verdictOn } from "@/core/merge/decide";
import type { PlanRow } from "@/core/merge/types";
import type { CategoryCount } from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";
import type { Cells } from "@/core/sections/types";
import { ChangeCard } from "@/features/Transfer/components/ChangeCard";
import { GroupHeading } from "@/features/Transfer/components/GroupHeading";
import { LineCard } from "@/features/Transfer/components/LineCard";
import { PreviewOptions } from "@/features/Transfer/components/PreviewOptions";
import type { PreviewProps } from "@/features/Transfer/components/previewProps";
import { PreviewSummary } from "@/features/Transfer/components/PreviewSummary";
import {
  type Bundle,
  type PreviewGroup,
  type PreviewRow,
  toGroups,
  toPreviewRows,
} from "@/features/Transfer/services/previewRows";
import { detailOf, nameOf } from "@/features/Transfer/services/shownCells";
import { describeProblem } from "@/utils/translates/i18n";

type ImportPreviewProps<Item extends StoredRecord> = PreviewProps<Item> & {
  categories: readonly CategoryCount[];
  onChooseColumns: () => void;
};

/** Far enough for Tab and a screen reader to find the next group's choices. */
const DRAW_DISTANCE = 1200;

/** What an import would do, in groups. */
export const ImportPreview = <Item extends StoredRecord>({
  categories,
  onChooseColumns,
  ...props
}: ImportPreviewProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { session, plan } = props;
  const { definition } = session;
  const decisions = useStore(session.store, (state) => state.decisions);
  const isOfFiles = useStore(
    session.store,
    ({ reading }) => !!reading?.documents,
  );
  const list = useRef<FlashListRef<PreviewRow<Item>>>(null);
  const [opened, setOpened] = useState<PreviewGroup>();
  const groups = useMemo(() => toGroups(plan), [plan]);
  const rows = useMemo(() => toPreviewRows(groups, opened), [groups, opened]);
  const handleJump = (name: PreviewGroup | "options") => {
    if (name === "options")
      return list.current?.scrollToEnd({ animated: false });
    const index = rows.findIndex(
      (row) => "heading" in row && row.heading.name === name,
    );
    void list.current?.scrollToIndex({ index, animated: false });
  };

  const wordsOf = (cells: Cells) => ({
    name: nameOf(definition, cells),
    detail: detailOf(definition, cells),
  });
  const renderPlanRow = (row: PlanRow<Item>, bundle?: Bundle<Item>) => {
    const verdict = verdictOn(row, decisions);
    if (row.kind === "added" || row.kind === "missing") {
      const isLeftOut = verdict === "mine";
      const choice = {
        isLeftOut,
        onToggle: () => session.choose([row], isLeftOut ? "file" : "mine"),
      };
      const canChoose =
        row.kind === "added" ||
        (decisions.isRemovingMissing && !decisions.isAddingOnly);
      return (
        <LineCard
          {...wordsOf(row.cells)}
          choice={canChoose ? choice : undefined}
        />
      );
    }
    return (
      <ChangeCard
        definition={definition}
        row={row}
        bundle={bundle}
        verdict={verdict}
        onChoose={(chosen) => session.choose(bundle?.members ?? [row], chosen)}
      />
    );
  };
  const renderRow: ListRenderItem<PreviewRow<Item>> = ({ item }) => {
    if ("kind" in item) return renderPlanRow(item);
    if ("members" in item)
      return renderPlanRow(item.members[0] as PlanRow<Item>, item);
    if ("heading" in item) {
      const handleShorten =
        item.heading.name === opened ? () => setOpened(undefined) : undefined;
      return (
        <GroupHeading
          {...props}
          group={item.heading}
          onShorten={handleShorten}
        />
      );
    }
    if ("more" in item)
      return (
        <View style={base.listRow}>
          <ActionButton
            label={t("import.showAll", { total: item.more.count })}
            onPress={() => setOpened(item.more.name)}
          />
        </View>
      );
    if ("problem" in item)
      return (
        <LineCard
          {...(isOfFiles
            ? { name: item.text, detail: "" }
            : {
                name: t("import.line", { line: item.line }),
                detail: item.text,
              })}
        >
          <Text style={base.error}>{describeProblem(item.problem)}</Text>
        </LineCard>
      );
    return <LineCard {...wordsOf(item.cells)} />;
  };
  return (
    <LongList
      ref={list}
      data={rows}
      extraData={decisions}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      ListHeaderComponent={
        <PreviewSummary
          {...props}
          groups={groups}
          onJump={handleJump}
          onChooseColumns={onChooseColumns}
        />
      }
      ListFooterComponent={
        <PreviewOptions {...props} categories={categories} />
      }
    />
  );
};
