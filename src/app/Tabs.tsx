import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, type ViewStyle } from "react-native";
import { BottomNavigation, Icon, Text } from "react-native-paper";
import { InZone } from "@/app/InZone";
import { useTabStyles } from "@/app/useTabStyles";
import { ScreenToast } from "@/common/components/ScreenToast";
import { useAppearance } from "@/context/AppearanceProvider";
import { DictionaryScreen } from "@/features/Dictionary/screens/DictionaryScreen";
import { MemoriesScreen } from "@/features/Memories/screens/MemoriesScreen";
import { NotesScreen } from "@/features/Notes/screens/NotesScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";
import { TodosScreen } from "@/features/Todos/screens/TodosScreen";

const TABS = {
  Dictionary: {
    component: DictionaryScreen,
    title: "dictionary.title",
    icon: "book-open-page-variant",
  },
  Memories: {
    component: MemoriesScreen,
    title: "memories.title",
    icon: "calendar-heart",
  },
  Todos: { component: TodosScreen, title: "todos.title", icon: "check-circle" },
  Notes: { component: NotesScreen, title: "notes.title", icon: "note-text" },
  Settings: { component: SettingsScreen, title: "settings.title", icon: "cog" },
} as const;

const SHOWS_TIMES = ["Todos", "Notes", "Settings"];

/** Only a zoomed page is narrower, and five labels do not fit in it. */
const LABELLED_WIDTH = 300;

const Tab = createBottomTabNavigator();
const tabOf = (route: { name: string }) =>
  TABS[route.name as keyof typeof TABS];

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useTabStyles();
  const { colors } = useAppearance();
  const hasLabels = useWindowDimensions().width >= LABELLED_WIDTH;
  return (
    <BottomNavigation.Bar
      labeled={hasLabels}
      navigationState={state}
      safeAreaInsets={insets}
      style={styles.bar}
      activeIndicatorStyle={[
        styles.indicator,
        !hasLabels && styles.slimIndicator,
      ]}
      onTabPress={({ route }) => navigation.navigate(route.name)}
      renderIcon={({ route, focused }) => (
        <Icon
          source={tabOf(route).icon + (focused ? "" : "-outline")}
          size={24}
          color={colors.onTabBar}
        />
      )}
      renderLabel={({ route }) => (
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {t(tabOf(route).title)}
        </Text>
      )}
      renderTouchable={({ key, route, style, children, onPress }) => (
        <Pressable
          key={key}
          role="tab"
          aria-label={t(tabOf(route).title)}
          aria-selected={state.routes[state.index] === route}
          style={style as ViewStyle}
          onPress={onPress}
        >
          {children}
        </Pressable>
      )}
    />
  );
};

/** The five sections, over the toast and the tab bar. */
export const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) =>
      SHOWS_TIMES.includes(route.name) ? <InZone>{children}</InZone> : children
    }
    tabBar={(props) => (
      <>
        <ScreenToast />
        <TabBar {...props} />
      </>
    )}
  >
    {Object.entries(TABS).map(([name, { component }]) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);
