import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PageHeader } from "@/components/portal/page-header";

import { PlaceForm } from "../place-form";

export const metadata: Metadata = { title: "New place" };

export default function NewPlacePage(): ReactElement {
  return (
    <>
      <PageHeader
        title="New place"
        description="It needs a name, a category and a zone."
        parent={{ label: "Places", href: "/portal/places" }}
      />
      <PlaceForm />
    </>
  );
}
