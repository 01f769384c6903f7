import App from "@leylek/app/App";
import type { ReactElement } from "react";
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { createDevDependencies } from "./devDependencies";
import { previewOptions } from "./previewOptions";
import SampleDataBar from "./SampleDataBar";

const dependencies = createDevDependencies();

function AppWithSampleDataBar(): ReactElement {
  const deviceInsets = useSafeAreaInsets();
  const { insets = deviceInsets, isToolbarHidden = false } = previewOptions;
  return (
    <SafeAreaInsetsContext value={isToolbarHidden ? insets : { ...insets, top: 0 }}>
      {!isToolbarHidden && <SampleDataBar topInset={insets.top} />}
      <App dependencies={dependencies} />
    </SafeAreaInsetsContext>
  );
}

export default function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <AppWithSampleDataBar />
    </SafeAreaProvider>
  );
}
