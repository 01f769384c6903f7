import type { Metadata } from "next";
import type { ReactElement } from "react";

import { Document } from "@/components/document";
import { PageNotFound } from "@/components/public/page-not-found";

export const metadata: Metadata = { title: "Page not found · Leylek" };

export default function GlobalNotFound(): ReactElement {
  return (
    <Document language="en">
      <PageNotFound />
    </Document>
  );
}
