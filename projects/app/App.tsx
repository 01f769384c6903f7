import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import ErrorBoundary from "./src/components/status/ErrorBoundary";
import AppProviders from "./src/context/AppProviders";
import type { AppDependencies } from "./src/dependencies";
import { createI18n } from "./src/i18n/createI18n";
import RootNavigator from "./src/navigation/RootNavigator";
import { getDefaultLanguage } from "./src/services/storage/settingsStore";
import { FONT_ASSETS } from "./src/theme/fontAssets";

export default function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(getDefaultLanguage(dependencies.device.languageCode)));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs on the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView>
      {/* The screens apply no left or right inset, which a vertical status bar would need. */}
      <StatusBar style="auto" verticalBarBehaviorIOS="disabled" />
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary>
          <AppProviders dependencies={dependencies}>
            {canRenderText && <RootNavigator />}
          </AppProviders>
        </ErrorBoundary>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
