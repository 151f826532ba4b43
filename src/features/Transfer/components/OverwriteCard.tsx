import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { Pills } from "@/common/components/Pills";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Verdict } from "@/core/merge/decide";
import type { Overwrite } from "@/core/merge/plan";
import type { StoredRecord } from "@/core/records/types";
import type { Column } from "@/core/sections/types";
import {
  compareTexts,
  type Span,
} from "@/features/Transfer/services/difference";
import { useTransferStyles } from "@/features/Transfer/styles/useTransferStyles";

type OverwriteCardProps = {
  overwrite: Overwrite<StoredRecord>;
  columns: readonly Column[];
  verdicts: readonly Verdict[];
  verdict: Verdict | undefined;
  onChoose: (verdict: Verdict) => void;
};

/** Each changed field, as stored and as in the file, side by side. */
export const OverwriteCard = ({
  overwrite,
  columns,
  verdicts,
  verdict,
  onChoose,
}: OverwriteCardProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useTransferStyles();
  const { cells, before, isChange } = overwrite;
  const name =
    cells[
      Math.max(
        0,
        columns.findIndex(({ field }) => field === "title"),
      )
    ] ?? "";
  const changes = useMemo(
    () =>
      columns.flatMap(({ field }, at) =>
        cells[at] === before[at]
          ? []
          : { field, ...compareTexts(before[at] ?? "", cells[at] ?? "") },
      ),
    [columns, cells, before],
  );
  const renderSide = (label: string, spans: Span[]) => (
    <View style={styles.side}>
      <Text style={base.muted}>{label}</Text>
      <Text style={[base.text, directionOf(spans[0]?.text ?? "")]}>
        {spans.map(({ text, isChanged }, at) => (
          <Text key={at} style={isChanged && base.match}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
  return (
    <View style={[base.listRow, base.card]}>
      <MatchText text={name} needle="" style={base.heading} />
      {changes.map((change) => (
        <View key={change.field} style={styles.sides}>
          {renderSide(
            `${t("import.mine")} · ${t(`field.${change.field}`)}`,
            change.before,
          )}
          {renderSide(t("import.theirs"), change.after)}
        </View>
      ))}
      {isChange ? (
        <Pills
          label={name}
          options={verdicts.map((value) => ({
            value,
            label: t(`import.verdict.${value}`),
          }))}
          chosen={verdict}
          onChoose={onChoose}
        />
      ) : (
        <Text style={base.muted}>{t("import.sameAsMine")}</Text>
      )}
    </View>
  );
};
