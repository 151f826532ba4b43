import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from "react-native-paper";
import { FONT } from "@/utils/constants/fonts";
import { type Palette, PALETTES } from "@/utils/constants/palette";

export type Look = {
  colors: Palette;
  isDark: boolean;
  isNarrow: boolean;
  columns: number;
};

const LookContext = createContext<Look>({
  colors: PALETTES.light,
  isDark: false,
  isNarrow: false,
  columns: 2,
});

export const useLook = (): Look => useContext(LookContext);

const toPaperTheme = ({ colors, isDark }: Look) => {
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

type LookProviderProps = { children: ReactNode };

/** One palette and the viewport, for Paper and every style hook. */
export const LookProvider = ({ children }: LookProviderProps) => {
  const isDark = useColorScheme() === "dark";
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 360;
  const columns = width > 1024 ? 4 : width > 768 ? 3 : 2;
  const look = useMemo(
    () => ({
      colors: PALETTES[isDark ? "dark" : "light"],
      isDark,
      isNarrow,
      columns,
    }),
    [isDark, isNarrow, columns],
  );
  const theme = useMemo(() => toPaperTheme(look), [look]);
  return (
    <LookContext.Provider value={look}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </LookContext.Provider>
  );
};
