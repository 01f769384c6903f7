import type { Metadata } from "next";
import type { ReactElement, ReactNode } from "react";

import { Document } from "@/components/document";

export const metadata: Metadata = {
  title: { default: "Leylek staff portal", template: "%s · Leylek staff portal" },
  robots: { index: false },
};

export default function PortalLayout({ children }: { children: ReactNode }): ReactElement {
  return <Document language="en">{children}</Document>;
}
