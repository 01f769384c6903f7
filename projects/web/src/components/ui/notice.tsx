import type { Tone } from "@leylek/shared";
import { clsx } from "clsx";
import { type LucideIcon, TriangleAlert } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { TONE_CLASS_NAMES } from "./tone";

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = TriangleAlert,
  title,
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <div
      role="alert"
      className={clsx(
        "flex flex-wrap items-center gap-2.5 rounded-xl px-3.5 py-2.5 text-sm",
        TONE_CLASS_NAMES[tone],
      )}
    >
      <Icon size={18} />
      <p className="min-w-48 flex-1 wrap-anywhere">
        <strong className="font-bold">{title}</strong> {children}
      </p>
      {action}
    </div>
  );
}
