import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from "react-native-paper";
import { type Breakpoints, breakpointsOf } from "@/context/breakpoints";
import { FONT } from "@/utils/constants/fonts";
import { type Palette, PALETTES } from "@/utils/constants/palette";

/** What the theme, the window and the text size make of the screens. */
export type Appearance = Breakpoints & {
  colors: Palette;
  isDark: boolean;
};

const AppearanceContext = createContext<Appearance>({
  colors: PALETTES.light,
  isDark: false,
  ...breakpointsOf({ width: 390, height: 844, fontScale: 1 }),
});

/** The palette and the breakpoints in force. */
export const useAppearance = (): Appearance => useContext(AppearanceContext);

const toPaperTheme = ({ colors, isDark }: Appearance) => {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({
    config: {
      fontFamily: FONT.regular,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  });
  return {
    ...base,
    roundness: 3,
    fonts: {
      ...fonts,
      labelLarge: { ...fonts.labelLarge, fontFamily: FONT.bold },
    },
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.highlight,
      onSecondaryContainer: colors.text,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.error,
    },
  };
};

const TextIcon = ({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name as "plus"}
    color={color}
    size={size}
  />
);
const paperSettings = { icon: TextIcon };

type AppearanceProviderProps = { children: ReactNode };

/** One palette and the viewport, for Paper and every style hook. */
export const AppearanceProvider = ({ children }: AppearanceProviderProps) => {
  const isDark = useColorScheme() === "dark";
  const { isNarrow, isCramped, isShort, columns } = breakpointsOf(
    useWindowDimensions(),
  );
  const appearance = useMemo(
    () => ({
      colors: PALETTES[isDark ? "dark" : "light"],
      isDark,
      isNarrow,
      isCramped,
      isShort,
      columns,
    }),
    [isDark, isNarrow, isCramped, isShort, columns],
  );
  const theme = useMemo(() => toPaperTheme(appearance), [appearance]);
  return (
    <AppearanceContext.Provider value={appearance}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </AppearanceContext.Provider>
  );
};
