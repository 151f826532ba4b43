import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import { reminderOf, type Todo } from "@/core/sections/todo";
import { useTodoRowStyles } from "@/features/Todos/styles/useTodoRowStyles";
import { localDayAndTime } from "@/utils/functions/dates";

type TodoRowProps = {
  todo: Todo;
  needle: string;
  now: Date;
  /** With the height on screen of a tap. */
  onTick: (y: number | undefined) => void;
  onOpen: () => void;
};

/** A to-do with its checkbox, and a bell while a reminder is to come. */
export const TodoRow = ({
  todo,
  needle,
  now,
  onTick,
  onOpen,
}: TodoRowProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useTodoRowStyles();
  const { colors } = useAppearance();
  const isDone = todo.status === "done";
  const reminder = reminderOf(todo);
  return (
    <View
      role="listitem"
      style={[base.listRow, base.card, base.row, styles.card]}
    >
      <TouchableRipple
        borderless
        role="checkbox"
        aria-checked={isDone}
        aria-label={t("todos.markDone", { title: todo.title })}
        style={styles.checkbox}
        onPress={({ nativeEvent }) => onTick(nativeEvent.pageY)}
      >
        <Icon
          source={isDone ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={colors.primary}
        />
      </TouchableRipple>
      <TouchableRipple role="button" style={styles.body} onPress={onOpen}>
        <View>
          <MatchText text={todo.title} needle={needle} style={base.heading} />
          <MatchText
            text={localDayAndTime(todo.due)}
            needle={needle}
            style={base.muted}
          />
        </View>
      </TouchableRipple>
      {reminder && reminder.at > now.getTime() && (
        <View accessible role="img" aria-label={t("todos.hasReminder")}>
          <Icon source="bell-outline" size={20} color={colors.primary} />
        </View>
      )}
    </View>
  );
};
