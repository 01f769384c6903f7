import type { NotificationPermission } from "@leylek/app/src/services/push/types";
import type { SavedFlight } from "@leylek/shared";
import type { EdgeInsets } from "react-native-safe-area-context";

import type { PushFault } from "./fakePushGateway";

/** What a browser test or screenshot sets on `globalThis` before the app loads. */
interface PreviewOptions {
  apiUrl?: string;
  /** The origin of the feed simulator. */
  feedUrl?: string;
  /** An ISO time at which the clock stands still. */
  now?: string;
  fontScale?: number;
  /** The safe area of the phone that the page imitates. */
  insets?: EdgeInsets;
  isToolbarHidden?: boolean;
  /** Saved at every launch. */
  savedFlights?: SavedFlight[];
  notificationPermission?: NotificationPermission;
  pushFault?: PushFault;
}

declare global {
  var leylekPreviewOptions: PreviewOptions | undefined;
}

export const previewOptions: PreviewOptions = globalThis.leylekPreviewOptions ?? {};
