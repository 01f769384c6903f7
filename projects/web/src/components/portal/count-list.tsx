import { clsx } from "clsx";
import type { ReactElement } from "react";

import { formatNumber } from "@/lib/format";

interface Count {
  label: string;
  value: number;
  /** Highlights a value above zero. */
  isProblem?: boolean;
}

export function CountList({ counts }: { counts: Count[] }): ReactElement {
  return (
    <dl className="mt-auto flex flex-wrap gap-2">
      {counts.map(({ label, value, isProblem }) => (
        <div key={label} className="min-w-24 flex-1 rounded-xl bg-surface-variant px-4 py-3">
          <dt className="caption">{label}</dt>
          <dd className={clsx("text-title tabular-nums", isProblem && value > 0 && "text-danger")}>
            {formatNumber(value)}
          </dd>
        </div>
      ))}
    </dl>
  );
}
