import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import { reportError } from "./reportError";

export function playSelectionHaptic(): void {
  selectionAsync().catch(reportError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(reportError);
}

export function playDeletionHaptic(): void {
  impactAsync().catch(reportError);
}
