import { useCallback } from "react";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { useLocalization } from "../i18n/useLocalization";

/** Content must not be able to start other apps through their own schemes. */
const ALLOWED_SCHEME_PATTERN = /^(https?:\/\/|tel:|mailto:)/i;

/** Returns a function that opens a link, or shows its address when it cannot be opened. */
export function useOpenLink(): (url: string) => void {
  const { openUrl } = useServices();
  const { t } = useLocalization();
  const showToast = useToast();

  return useCallback(
    (url) => {
      function showFailure(): void {
        const address = url.replace(ALLOWED_SCHEME_PATTERN, "");
        showToast({ message: t("content.linkFailed", { address }) });
      }
      if (ALLOWED_SCHEME_PATTERN.test(url)) openUrl(url).catch(showFailure);
      else showFailure();
    },
    [openUrl, showToast, t],
  );
}
