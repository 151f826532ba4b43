import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { RecordCard } from "@/common/components/RecordCard";
import { startWork } from "@/common/services/startWork";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { findCloseMatches } from "@/core/search/closeMatches";
import type { SearchIndex } from "@/core/search/searchIndex";
import type { DictEntry } from "@/core/sections/entry";
import { useDictionaryStyles } from "@/features/Dictionary/styles/useDictionaryStyles";

type CloseMatchesProps = {
  index: SearchIndex<DictEntry>;
  needle: string;
  selectedIds: ReadonlySet<string> | undefined;
  onPress: (id: string) => void;
  onLongPress: (id: string) => void;
};

/** The entries that a search which finds nothing may have been meant for. */
export const CloseMatches = ({
  index,
  needle,
  selectedIds,
  onPress,
  onLongPress,
}: CloseMatchesProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useDictionaryStyles();
  const [entries, setEntries] = useState<DictEntry[]>([]);
  useEffect(
    () => startWork(findCloseMatches(index, needle), setEntries),
    [index, needle],
  );
  if (entries.length === 0) return null;
  const title = t("dictionary.closeMatches");
  return (
    <View style={styles.closeMatches}>
      <Text role="heading" style={base.heading}>
        {title}
      </Text>
      <View role="list" aria-label={title} style={base.stack}>
        {entries.map(({ id, key, value }) => (
          <View key={id} role="listitem">
            <RecordCard
              title={key}
              detail={value}
              needle={needle}
              isChecked={selectedIds?.has(id)}
              onPress={() => onPress(id)}
              onLongPress={() => onLongPress(id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};
