import { ExternalLink } from "lucide-react";
import type { ReactElement } from "react";

import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { ApiError } from "@/lib/api-result";
import { SIGN_IN_PATH } from "@/lib/portal-paths";

export function ErrorNotice({ error }: { error: ApiError }): ReactElement {
  if (error.code !== "unauthorized") return <Notice tone="danger" title={error.message} />;
  return (
    <Notice
      tone="warning"
      title="Your session has ended."
      action={
        <ButtonLink href={SIGN_IN_PATH} target="_blank" icon={ExternalLink}>
          Sign in
        </ButtonLink>
      }
    >
      Your work is still here. Sign in on a new tab, then come back and try again.
    </Notice>
  );
}
