import { getLocalizedText } from "@leylek/shared";
import { staffCityGuideSchema } from "@leylek/shared/staff";
import type { Metadata } from "next";
import { notFound } from "next/navigation";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";
import { formatDateTime } from "@/lib/format";
import { loadStaffData } from "@/lib/staff-api";

import { SectionForm } from "./section-form";

export const metadata: Metadata = { title: "Edit city guide" };

export default async function EditSectionPage({
  params,
}: {
  params: Promise<{ id: string }>;
}): Promise<ReactElement> {
  const { id } = await params;
  const { sections } = await loadStaffData("/staff/city-guide", staffCityGuideSchema);
  const section = sections.find((candidate) => candidate.id === id) ?? notFound();
  return (
    <>
      <PageHeader
        title={getLocalizedText(section.title, "en")}
        description={`Last updated ${formatDateTime(section.updatedAt)}`}
        parent={{ label: "City guide", href: "/portal/city-guide" }}
      />
      <SectionForm section={section} />
    </>
  );
}
