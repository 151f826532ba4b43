import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "@/common/components/ActionButton";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Replacement } from "@/features/Backup/services/merge";
import { FieldChanges } from "@/features/Transfer/components/FieldChanges";
import { nameOf } from "@/features/Transfer/services/shownCells";

type ReplacedListProps = { replaced: readonly Replacement[] };

const PAGE = 20;

/** The records that a merge would change, as they are and as they would be. */
export const ReplacedList = ({ replaced }: ReplacedListProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [count, setCount] = useState(PAGE);
  return (
    <>
      {replaced.slice(0, count).map((one, at) => (
        <View key={at} style={base.card}>
          <MatchText
            text={nameOf(one.definition, one.before)}
            needle=""
            style={base.heading}
          />
          <FieldChanges {...one} afterLabel={t("merge.after")} />
        </View>
      ))}
      {count < replaced.length && (
        <ActionButton
          label={t("merge.showMore", { total: replaced.length - count })}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
};
