import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { navigation } from "@/app/navigation";
import { Tabs } from "@/app/Tabs";
import { useIsCovered } from "@/app/useIsCovered";
import { useTappedReminder } from "@/app/useTappedReminder";
import { noteFrontScreen } from "@/common/services/layers";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import { EntryEditor } from "@/features/Dictionary/screens/EntryEditor";
import { MemoryEditor } from "@/features/Memories/screens/MemoryEditor";
import { NoteEditor } from "@/features/Notes/screens/NoteEditor";
import { CategoryEditor } from "@/features/Settings/screens/CategoryEditor";
import { TodoEditor } from "@/features/Todos/screens/TodoEditor";
import type { Routes } from "@/utils/constants/routes";
import { coveredProps } from "@/utils/services/browser/page";

const Stack = createNativeStackNavigator<Routes>();
const PAGE_TITLE = { formatter: () => "Personal Diary Todo" };

/** The tabs and the editors that cover them. A tapped reminder opens its screen. */
export const RootStack = () => {
  const base = useBaseStyles();
  const { colors, isDark } = useAppearance();
  const isCovered = useIsCovered();
  const [isReady, setIsReady] = useState(false);
  useTappedReminder(isReady);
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
        onStateChange={() => noteFrontScreen(navigation.getCurrentRoute())}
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
