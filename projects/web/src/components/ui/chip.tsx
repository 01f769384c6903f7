import type { Tone } from "@leylek/shared";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";

import { TONE_CLASS_NAMES } from "./tone";

export function Chip({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <span
      className={clsx(
        "inline-flex items-center gap-1.5 rounded-full px-2.5 py-1 text-xs font-bold whitespace-nowrap",
        TONE_CLASS_NAMES[tone],
      )}
    >
      <span className="size-1.5 rounded-full bg-current" />
      {children}
    </span>
  );
}

export function VisibilityChip({ isHidden }: { isHidden: boolean }): ReactElement {
  return isHidden ? <Chip tone="neutral">Hidden</Chip> : <Chip tone="success">Visible</Chip>;
}
