import { clsx } from "clsx";
import type { ReactElement } from "react";

export function Skeleton({ className }: { className: string }): ReactElement {
  return <div className={clsx("rounded-lg bg-primary/7 motion-safe:animate-pulse", className)} />;
}
