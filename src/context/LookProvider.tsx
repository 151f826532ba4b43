import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from "react-native-paper";
import { type Fit, fitOf } from "@/context/fit";
import { FONT } from "@/utils/constants/fonts";
import { type Palette, PALETTES } from "@/utils/constants/palette";

/** What the theme, the window and the text size make of the screens. */
export type Look = Fit & {
  colors: Palette;
  isDark: boolean;
};

const LookContext = createContext<Look>({
  colors: PALETTES.light,
  isDark: false,
  ...fitOf({ width: 390, height: 844, fontScale: 1 }),
});

/** The palette and the fit in force. */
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
  const { isNarrow, isCramped, isShort, columns } = fitOf(
    useWindowDimensions(),
  );
  const look = useMemo(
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
  const theme = useMemo(() => toPaperTheme(look), [look]);
  return (
    <LookContext.Provider value={look}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </LookContext.Provider>
  );
};
