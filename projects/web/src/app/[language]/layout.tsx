import { languageSchema } from "@leylek/shared";
import type { Metadata } from "next";
import type { ReactElement, ReactNode } from "react";

import { Document } from "@/components/document";

export const metadata: Metadata = { title: { default: "Leylek", template: "%s · Leylek" } };

interface PublicLayoutProps {
  params: Promise<{ language: string }>;
  children: ReactNode;
}

export default async function PublicLayout({
  params,
  children,
}: PublicLayoutProps): Promise<ReactElement> {
  // For an unsupported language, this layout wraps the not-found page.
  const language = languageSchema.catch("en").parse((await params).language);
  return <Document language={language}>{children}</Document>;
}
