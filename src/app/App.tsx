import { Inter_300Light } from "@expo-google-fonts/inter/300Light";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { getLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { CrashBoundary } from "@/app/CrashBoundary";
import { RootStack } from "@/app/RootStack";
import { launch } from "@/app/launch";
import { FeedbackHost } from "@/common/components/FeedbackHost";
import { Providers } from "@/context/Providers";
import { preparePage } from "@/utils/services/page";
import { chooseLanguage, i18n } from "@/utils/translates/i18n";

const FONT_FILES = {
  InterLight: Inter_300Light,
  InterRegular: Inter_400Regular,
  InterSemiBold: Inter_600SemiBold,
};

const language = chooseLanguage(
  getLocales().map(({ languageCode }) => languageCode),
);
void i18n.changeLanguage(language);
preparePage(language);

export const App = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => {
    const launched = launch();
    return () => void launched.then((stop) => stop());
  }, []);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <Providers>
      <StatusBar style="auto" />
      <CrashBoundary>
        <RootStack />
      </CrashBoundary>
      <FeedbackHost />
    </Providers>
  );
};
