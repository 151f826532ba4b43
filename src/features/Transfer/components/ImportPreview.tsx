import type { ListRenderItem } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { LongList } from "@/common/components/LongList";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { verdictOn } from "@/core/merge/decide";
import type { StoredRecord } from "@/core/records/types";
import type { Cells } from "@/core/sections/types";
import { OverwriteCard } from "@/features/Transfer/components/OverwriteCard";
import {
  PreviewOptions,
  type PreviewProps,
} from "@/features/Transfer/components/PreviewOptions";
import {
  type PreviewRow,
  toPreviewRows,
  verdictsFor,
} from "@/features/Transfer/services/previewRows";
import type { Problem } from "@/utils/functions/problem";
import { describeProblem } from "@/utils/translates/i18n";

export const ImportPreview = <Item extends StoredRecord>(
  props: PreviewProps<Item>,
) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { session, plan } = props;
  const { definition } = session;
  const decisions = useStore(session.store, (state) => state.decisions);
  const rows = useMemo(() => toPreviewRows(plan), [plan]);

  const renderCard = (title: string, detail: string, problem?: Problem) => (
    <View style={[base.listRow, base.card]}>
      <MatchText text={title} needle="" style={base.text} />
      <MatchText text={detail} needle="" lines={2} style={base.muted} />
      {problem && <Text style={base.error}>{describeProblem(problem)}</Text>}
    </View>
  );
  const renderCells = ([first = "", ...rest]: Cells) =>
    renderCard(first, rest.join(" · "));
  const renderRow: ListRenderItem<PreviewRow<Item>> = ({ item }) => {
    if ("id" in item) return renderCells(definition.toCells(item));
    if ("group" in item)
      return (
        <Text role="heading" style={[base.listRow, base.heading]}>
          {t(`import.group.${item.group}`, { total: item.count })}
        </Text>
      );
    if ("problem" in item)
      return renderCard(
        t("import.line", { line: item.line }),
        item.text,
        item.problem,
      );
    if (!("record" in item)) return renderCells(item.cells);
    return (
      <OverwriteCard
        overwrite={item}
        columns={definition.columns}
        verdicts={verdictsFor(definition)}
        verdict={verdictOn(item, decisions)}
        onChoose={(verdict) =>
          session.decide({
            byId: { ...decisions.byId, [item.record.id]: verdict },
          })
        }
      />
    );
  };
  return (
    <LongList
      data={rows}
      extraData={decisions}
      renderItem={renderRow}
      ListHeaderComponent={<PreviewOptions {...props} />}
    />
  );
};
