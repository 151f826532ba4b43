import { Inter_300Light } from "@expo-google-fonts/inter/300Light";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { getLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { CrashBoundary } from "@/app/CrashBoundary";
import { launch } from "@/app/launch";
import { RootStack } from "@/app/RootStack";
import { FeedbackHost } from "@/common/components/FeedbackHost";
import { Providers } from "@/context/Providers";
import { preparePage } from "@/utils/services/browser/page";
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

/** A failed launch shows the crash screen, whose Try again launches anew. */
const LaunchedApp = () => {
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    const launched = launch().catch((cause: unknown) =>
      setFailure(new Error("The launch failed.", { cause })),
    );
    return () => void launched.then((stop) => stop?.());
  }, []);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (failure) throw failure;
  return areFontsLoaded || fontError ? <RootStack /> : null;
};

export const App = () => (
  <Providers>
    <StatusBar style="auto" />
    <CrashBoundary>
      <LaunchedApp />
    </CrashBoundary>
    <FeedbackHost />
  </Providers>
);
