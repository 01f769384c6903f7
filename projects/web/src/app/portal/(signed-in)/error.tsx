"use client";

import { CloudOff } from "lucide-react";
import { type ReactElement, useTransition } from "react";

import { Button } from "@/components/ui/button";
import { StateMessage } from "@/components/ui/state-message";

export default function PortalError({ retry }: { retry: () => void }): ReactElement {
  const [isRetrying, startRetry] = useTransition();
  return (
    <StateMessage
      icon={CloudOff}
      titleTag="h1"
      title="This page couldn’t load"
      message="Leylek’s server didn’t answer as expected. If this keeps happening, tell the person who runs it."
    >
      <Button variant="primary" isBusy={isRetrying} onClick={() => startRetry(retry)}>
        Try again
      </Button>
    </StateMessage>
  );
}
