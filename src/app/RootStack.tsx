import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { Tabs } from "@/app/Tabs";
import { useOverlays } from "@/common/components/Overlay";
import { findRecord } from "@/common/services/section/actions";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import { todoIdOf } from "@/core/sections/todo";
import { BACKUP_REMINDER_ID } from "@/features/Backup/services/backup";
import { EntryEditor } from "@/features/Dictionary/screens/EntryEditor";
import { MemoryEditor } from "@/features/Memories/screens/MemoryEditor";
import { NoteEditor } from "@/features/Notes/screens/NoteEditor";
import { CategoryEditor } from "@/features/Settings/screens/CategoryEditor";
import { TodoEditor } from "@/features/Todos/screens/TodoEditor";
import { todos } from "@/features/Todos/services/store";
import type { Routes } from "@/utils/constants/routes";
import { coveredProps } from "@/utils/services/browser/page";
import { notifier } from "@/utils/services/notifier/notifier";

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const PAGE_TITLE = { formatter: () => "Personal Diary Todo" };

const openReminder = (notificationId: string) => {
  const todo = findRecord(
    todos.useStore.getState().records,
    todoIdOf(notificationId),
  );
  if (todo) navigation.navigate("TodoEditor", { id: todo.id });
  else if (notificationId === BACKUP_REMINDER_ID)
    navigation.navigate("Tabs", { screen: "Settings" });
};

/** The tabs and the editors that cover them. A tapped reminder opens its screen. */
export const RootStack = () => {
  const base = useBaseStyles();
  const { colors, isDark } = useAppearance();
  const isCovered = useOverlays(({ ids }) => ids.length > 0);
  const [isReady, setIsReady] = useState(false);
  const areTodosLoaded = todos.useStore(({ status }) => status !== "loading");
  useEffect(
    () =>
      isReady && areTodosLoaded ? notifier.onOpen(openReminder) : undefined,
    [isReady, areTodosLoaded],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <View style={base.screen} {...coveredProps(isCovered)}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={PAGE_TITLE}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="EntryEditor" component={EntryEditor} />
          <Stack.Screen name="NoteEditor" component={NoteEditor} />
          <Stack.Screen name="MemoryEditor" component={MemoryEditor} />
          <Stack.Screen
            name="TodoEditor"
            component={TodoEditor}
            getId={({ params }) => params.id}
          />
          <Stack.Screen name="CategoryEditor" component={CategoryEditor} />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
};
