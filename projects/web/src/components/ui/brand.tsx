import type { ReactElement } from "react";

export function Brand(): ReactElement {
  return (
    <span className="flex items-center gap-2 text-[1.375rem] font-black tracking-tight text-accent">
      <img src="/icon.svg" alt="" className="size-8 rounded-[0.5625rem]" />
      Leylek
    </span>
  );
}
