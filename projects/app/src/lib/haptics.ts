import { selectionAsync } from "expo-haptics";

import { reportError } from "./reportError";

export function playSelectionHaptic(): void {
  selectionAsync().catch(reportError);
}
