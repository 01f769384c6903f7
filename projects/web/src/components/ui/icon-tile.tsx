import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <span className="grid size-9 shrink-0 place-items-center rounded-xl bg-accent-tint text-accent">
      <Icon size={18} />
    </span>
  );
}
