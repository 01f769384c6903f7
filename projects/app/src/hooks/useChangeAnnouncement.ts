import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read `text` when it changes on the visible screen. `aria-live` is Android only. */
export function useChangeAnnouncement(text: string): void {
  const isFocused = useIsFocused();
  const previousTextRef = useRef(text);

  useEffect(() => {
    const hasNewText = text !== "" && text !== previousTextRef.current;
    previousTextRef.current = text;
    if (Platform.OS === "ios" && isFocused && hasNewText) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text, isFocused]);
}
