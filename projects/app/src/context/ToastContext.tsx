import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import Toast, { type ToastContent } from "../components/ui/Toast";
import { createRequiredContext } from "./createRequiredContext";

const DURATION_MS = 8000;

const [ToastContext, useToast] =
  createRequiredContext<(content: ToastContent | null) => void>("ToastContext");
export { useToast };

/** Shows one toast at a time, above every screen. The function of `useToast` hides it on null. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast key={content.message} {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}
