import { staffAdSchema } from "@leylek/shared/staff";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { formatDateTime } from "@/lib/format";
import { getRecordPath, loadStaffData } from "@/lib/staff-api";

import { AdForm } from "../../ad-form";
import { DeleteAdButton } from "./delete-ad-button";

export const metadata: Metadata = { title: "Edit ad" };

export default async function EditAdPage({
  params,
}: {
  params: Promise<{ id: string }>;
}): Promise<ReactElement> {
  const { id } = await params;
  const ad = await loadStaffData(getRecordPath("ads", id), staffAdSchema);
  return (
    <>
      <PageHeader
        title="Edit ad"
        description={`Last updated ${formatDateTime(ad.updatedAt)}`}
        parent={{ label: "Ads", href: "/portal/ads" }}
      >
        <DeleteAdButton ad={ad} />
      </PageHeader>
      <AdForm ad={ad} />
    </>
  );
}
