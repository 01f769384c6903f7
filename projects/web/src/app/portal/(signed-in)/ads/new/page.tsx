import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";

import { AdForm } from "../ad-form";

export const metadata: Metadata = { title: "New ad" };

export default function NewAdPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="New ad"
        description="A banner for the foot of the app’s Home screen."
        parent={{ label: "Ads", href: "/portal/ads" }}
      />
      <AdForm />
    </>
  );
}
