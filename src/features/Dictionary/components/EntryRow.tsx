import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { RecordCard } from "@/common/components/RecordCard";
import { deleteWithUndo } from "@/common/services/section/actions";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { DictEntry } from "@/core/sections/entry";
import { dictionary } from "@/features/Dictionary/services/store";
import { useEntryRowStyles } from "@/features/Dictionary/styles/useEntryRowStyles";

type EntryRowProps = {
  entry: DictEntry;
  needle: string;
  onOpen: (id: string) => void;
};

export const EntryRow = ({ entry, needle, onOpen }: EntryRowProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useEntryRowStyles();
  const swipe = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  // A mouse swipe also fires the row's press.
  const isSwiped = useRef(false);
  // A recycled row would keep the last entry's swipe.
  useEffect(() => {
    if (isSwiped.current) swipe.current?.reset();
    isSwiped.current = false;
    setIsRevealed(false);
  }, [entry.id]);
  const handleDelete = () => {
    setIsRevealed(false);
    swipe.current?.close();
    void deleteWithUndo(dictionary, entry.id, entry.key);
  };
  return (
    <View role="listitem" style={base.listRow}>
      <Swipeable
        ref={swipe}
        overshootRight={false}
        renderRightActions={() => <View style={styles.reveal} />}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableWillOpen={() => setIsRevealed(true)}
        onSwipeableWillClose={() => setIsRevealed(false)}
        onSwipeableClose={() => (isSwiped.current = false)}
      >
        <RecordCard
          title={entry.key}
          detail={entry.value}
          needle={needle}
          onPress={() => !isSwiped.current && onOpen(entry.id)}
        />
      </Swipeable>
      {isRevealed && (
        <TouchableRipple
          borderless
          role="button"
          style={styles.action}
          onPress={handleDelete}
        >
          <Text style={styles.actionLabel}>{t("action.delete")}</Text>
        </TouchableRipple>
      )}
    </View>
  );
};
