import type { EdgeInsets } from "react-native-safe-area-context";

/** What a browser test or screenshot sets on `globalThis` before the app loads. */
interface PreviewOptions {
  apiUrl?: string;
  /** An ISO time at which the clock stands still. */
  now?: string;
  fontScale?: number;
  /** The safe area of the phone that the page imitates. */
  insets?: EdgeInsets;
  isToolbarHidden?: boolean;
}

declare global {
  var leylekPreviewOptions: PreviewOptions | undefined;
}

export const previewOptions: PreviewOptions = globalThis.leylekPreviewOptions ?? {};
