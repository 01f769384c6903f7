"use client";

import { RefreshCw } from "lucide-react";
import { useRouter } from "next/navigation";
import { type ReactElement, useTransition } from "react";

import { Button } from "@/components/ui/button";

export function RefreshButton(): ReactElement {
  const router = useRouter();
  const [isRefreshing, startRefresh] = useTransition();
  return (
    <Button
      icon={RefreshCw}
      isBusy={isRefreshing}
      onClick={() => startRefresh(() => router.refresh())}
    >
      Refresh
    </Button>
  );
}
