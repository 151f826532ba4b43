import { GestureHandlerRootView } from "react-native-gesture-handler";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppearanceProvider } from "@/context/AppearanceProvider";
import { TapGuard } from "@/context/TapGuard";
import { i18n } from "@/utils/translates/i18n";

type ProvidersProps = { children: ReactNode };

/** Nests every provider that the screens need. */
export const Providers = ({ children }: ProvidersProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <TapGuard>
            <AppearanceProvider>{children}</AppearanceProvider>
          </TapGuard>
        </I18nextProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
