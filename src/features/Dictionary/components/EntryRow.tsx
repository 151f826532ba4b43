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
import { localDay } from "@/utils/functions/dates";

type EntryRowProps = {
  entry: DictEntry;
  needle: string;
  /** Shows the day on which it was added. */
  hasDay: boolean;
  /** Given during a selection. */
  isChecked: boolean | undefined;
  onPress: (id: string) => void;
  onLongPress: (id: string) => void;
};

export const EntryRow = ({
  entry,
  needle,
  hasDay,
  isChecked,
  onPress,
  onLongPress,
}: EntryRowProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useEntryRowStyles();
  const swipe = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  // A mouse swipe also fires the row's press.
  const isSwiped = useRef(false);
  const canSwipe = isChecked === undefined;
  // A swipe would outlast the row's recycling, and the start of a selection.
  useEffect(() => {
    if (isSwiped.current) swipe.current?.reset();
    isSwiped.current = false;
    setIsRevealed(false);
  }, [entry.id, canSwipe]);
  const handleDelete = () => {
    setIsRevealed(false);
    swipe.current?.close();
    void deleteWithUndo(dictionary, entry.id, entry.key);
  };
  return (
    <View role="listitem" style={base.listRow}>
      <Swipeable
        ref={swipe}
        enabled={canSwipe}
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
          aside={hasDay ? localDay(new Date(entry.createdAt)) : undefined}
          isChecked={isChecked}
          onPress={() => !isSwiped.current && onPress(entry.id)}
          onLongPress={() => !isSwiped.current && onLongPress(entry.id)}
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
