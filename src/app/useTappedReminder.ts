import { StackActions } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { navigation } from "@/app/navigation";
import { leaveLayersOn } from "@/common/services/layers";
import { findRecord } from "@/common/services/section/actions";
import { todoIdOf } from "@/core/sections/todo";
import { BACKUP_REMINDER_ID } from "@/features/Backup/services/backup";
import { todos } from "@/features/Todos/services/store";
import { useFeedback } from "@/utils/services/feedback";
import { notifier } from "@/utils/services/notifier/notifier";

const openReminder = (notificationId: string) => {
  const todo = findRecord(
    todos.useStore.getState().records,
    todoIdOf(notificationId),
  );
  leaveLayersOn(navigation.getCurrentRoute());
  if (todo) navigation.navigate("TodoEditor", { id: todo.id });
  else if (notificationId === BACKUP_REMINDER_ID)
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Settings" }));
};

/** Opens a tapped reminder's screen, once no question waits for its answer. */
export const useTappedReminder = (canNavigate: boolean): void => {
  const [tapped, setTapped] = useState<string[]>([]);
  const areTodosLoaded = todos.useStore(({ status }) => status !== "loading");
  const isAsking = useFeedback(({ questions }) => questions.length > 0);
  useEffect(
    () => notifier.onOpen((id) => setTapped((ids) => [...ids, id])),
    [],
  );
  const canOpen = canNavigate && areTodosLoaded && !isAsking;
  useEffect(() => {
    if (!canOpen || tapped.length === 0) return;
    setTapped([]);
    tapped.forEach(openReminder);
  }, [canOpen, tapped]);
};
