import { SearchX } from "lucide-react";
import type { ReactElement } from "react";

import { ButtonLink } from "@/components/ui/button";
import { StateMessage } from "@/components/ui/state-message";

export default function RecordNotFound(): ReactElement {
  return (
    <StateMessage
      icon={SearchX}
      titleTag="h1"
      title="Nothing at this address"
      message="The link may be incomplete, or someone may have deleted what it pointed to."
    >
      <ButtonLink href="/portal/audit-log">Open the audit log</ButtonLink>
    </StateMessage>
  );
}
