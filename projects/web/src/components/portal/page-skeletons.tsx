import { range } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";

import { Skeleton } from "@/components/ui/skeleton";

function PageSkeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <div role="progressbar" aria-label="Loading" className="space-y-4">
      <Skeleton className="mb-2.5 h-8 w-44" />
      <Skeleton className="mb-6 h-4 w-72" />
      {children}
    </div>
  );
}

export function TableSkeleton(): ReactElement {
  return (
    <PageSkeleton>
      <div className="card divide-y">
        {range(8).map((index) => (
          <div key={index} className="flex items-center gap-4 px-5 py-3">
            <Skeleton className="size-11" />
            <Skeleton className="mr-auto h-4 w-1/4" />
            <Skeleton className="mr-auto h-4 w-1/6" />
            <Skeleton className="h-6 w-20" />
          </div>
        ))}
      </div>
    </PageSkeleton>
  );
}

export function FormSkeleton(): ReactElement {
  return (
    <PageSkeleton>
      {range(2).map((cardIndex) => (
        <div key={cardIndex} className="card grid grid-cols-2 gap-6 p-6">
          <Skeleton className="col-span-2 h-6 w-40" />
          {range(4).map((fieldIndex) => (
            <Skeleton key={fieldIndex} className="h-14" />
          ))}
        </div>
      ))}
    </PageSkeleton>
  );
}

export function StatusSkeleton(): ReactElement {
  return (
    <PageSkeleton>
      <div className="grid gap-4 sm:grid-cols-3">
        {range(3).map((index) => (
          <div key={index} className="card space-y-4 p-5">
            <Skeleton className="h-9 w-32" />
            <Skeleton className="h-8 w-24" />
            <Skeleton className="h-4 w-40" />
          </div>
        ))}
      </div>
      <div className="grid gap-4 md:grid-cols-2">
        {range(2).map((index) => (
          <div key={index} className="card space-y-3 p-6">
            <Skeleton className="h-6 w-28" />
            <Skeleton className="h-4 w-2/3" />
            <Skeleton className="h-18" />
          </div>
        ))}
      </div>
    </PageSkeleton>
  );
}
