import { useToast } from "../context/ToastContext";
import { useLocalization } from "../i18n/useLocalization";
import { reportError } from "../lib/reportError";

/** Returns a rejection handler that tells the traveller that a change was not stored. */
export function useWriteErrorHandler(): (error: unknown) => void {
  const showToast = useToast();
  const { t } = useLocalization();
  return (error) => {
    reportError(error);
    showToast({ message: t("saved.writeFailed") });
  };
}
