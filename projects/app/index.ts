import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import App from "./App";
import { reportError } from "./src/lib/reportError";
import { createPhoneDependencies } from "./src/services/phoneDependencies";

preventAutoHideAsync().catch(reportError);

const dependencies = createPhoneDependencies();

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  ),
);
