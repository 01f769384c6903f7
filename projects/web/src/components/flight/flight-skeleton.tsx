import type { ReactElement } from "react";

import { Skeleton } from "@/components/ui/skeleton";

export function FlightSkeleton({ label }: { label: string }): ReactElement {
  return (
    <div role="progressbar" aria-label={label} className="space-y-2.5 pt-2">
      <Skeleton className="h-6 w-56" />
      <Skeleton className="h-4 w-40" />
      <div className="card grid grid-cols-2 gap-y-8 p-4 *:even:justify-self-end">
        <Skeleton className="h-12 w-16" />
        <Skeleton className="h-12 w-16" />
        <Skeleton className="h-16 w-32" />
        <Skeleton className="h-16 w-16" />
        <Skeleton className="col-span-2 h-6" />
      </div>
      <div className="card p-1">
        <Skeleton className="h-50 rounded-xl" />
      </div>
    </div>
  );
}
