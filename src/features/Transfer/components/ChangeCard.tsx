import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Verdict } from "@/core/merge/decide";
import type { PlanRow } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { FieldChanges } from "@/features/Transfer/components/FieldChanges";
import type { Bundle } from "@/features/Transfer/services/previewRows";
import {
  detailOf,
  nameOf,
  showCell,
} from "@/features/Transfer/services/shownCells";
import { usePreviewStyles } from "@/features/Transfer/styles/usePreviewStyles";
import { abridge } from "@/utils/functions/text";

type ChangeCardProps<Item extends StoredRecord> = {
  definition: SectionDefinition<Item>;
  row: PlanRow<Item>;
  /** Where the row stands for many like it. */
  bundle?: Bundle<Item>;
  verdict: Verdict | undefined;
  onChoose: (verdict: Verdict) => void;
};

/** A record that differs from the file, and the choice of whose version stays. */
export const ChangeCard = <Item extends StoredRecord>({
  definition,
  row,
  bundle,
  verdict,
  onChoose,
}: ChangeCardProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = usePreviewStyles();
  const { cells, reason, displaced } = row;
  // A conflict shows what is in question, and below it what the file changes anyway.
  const mine = row.ifMine ?? row.before;

  const titleOf = ({ column, members }: Bundle<Item>) => {
    const [from = "", to = ""] = [row.before ?? [], cells].map(
      (side) =>
        abridge(showCell(definition, side, column), 40) || t("import.empty"),
    );
    const counted = { total: members.length, from, to };
    return t(
      column === definition.categoryColumn
        ? row.kind === "kept"
          ? "import.stay"
          : "import.move"
        : "import.same",
      counted,
    );
  };
  const name = bundle
    ? titleOf(bundle)
    : nameOf(definition, row.kind === "kept" ? (mine ?? cells) : cells);
  const verdicts: Verdict[] =
    row.ifBoth && !bundle ? ["file", "mine", "both"] : ["file", "mine"];
  const labelOf = (value: Verdict) =>
    t(
      mine || value === "both"
        ? `import.verdict.${value}`
        : `import.deletedVerdict.${value}`,
    );
  return (
    <View style={[base.listRow, base.card, !verdict && styles.undecided]}>
      <MatchText
        text={name}
        needle=""
        lines={bundle ? 3 : 1}
        style={base.heading}
      />
      {reason && (
        <Text style={base.muted}>
          {t(`import.reason.${reason}`, {
            other: displaced
              ? abridge(
                  detailOf(definition, definition.toCells(displaced)),
                  200,
                )
              : "",
          })}
        </Text>
      )}
      {displaced && !reason && (
        <Text style={base.muted}>{t("import.displaces")}</Text>
      )}
      {!mine && (
        <MatchText
          text={detailOf(definition, cells)}
          needle=""
          lines={2}
          style={base.text}
        />
      )}
      {mine && !bundle && (
        <FieldChanges
          definition={definition}
          before={mine}
          after={cells}
          afterLabel={t(
            reason || row.kind === "kept" ? "import.theirs" : "merge.after",
          )}
        />
      )}
      <Pills
        label={name}
        options={verdicts.map((value) => ({ value, label: labelOf(value) }))}
        chosen={verdict}
        onChoose={onChoose}
      />
      {row.before && mine && mine !== row.before && !bundle && (
        <>
          <Text style={base.muted}>{t("import.eitherWay")}</Text>
          <FieldChanges
            definition={definition}
            before={row.before}
            after={mine}
            afterLabel={t("merge.after")}
          />
        </>
      )}
    </View>
  );
};
