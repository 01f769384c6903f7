import "@/app/globals.css";

import type { Language } from "@leylek/shared";
import type { ReactElement, ReactNode } from "react";

interface DocumentProps {
  language: Language;
  children: ReactNode;
}

export function Document({ language, children }: DocumentProps): ReactElement {
  return (
    <html lang={language}>
      <body className="flex min-h-dvh flex-col bg-background bg-linear-to-b from-accent-tint to-transparent bg-size-[100%_15rem] bg-no-repeat text-body text-primary antialiased">
        {children}
      </body>
    </html>
  );
}
