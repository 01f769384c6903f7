import { sheetFormatSchema } from "@leylek/shared/staff";
import { Download } from "lucide-react";
import type { ReactElement } from "react";

import { SectionCard } from "@/components/portal/section-card";
import { getButtonClassName } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

export function ExportCard({ hasFailed }: { hasFailed: boolean }): ReactElement {
  return (
    <SectionCard
      title="Export"
      description="Every place, hidden ones included. Edit the file and import it again."
    >
      {hasFailed && (
        <Notice tone="danger" title="The export failed.">
          Try again in a moment.
        </Notice>
      )}
      <div className="mt-auto grid gap-2 sm:grid-cols-2">
        {sheetFormatSchema.options.map((format) => (
          <a
            key={format}
            href={`/portal/places/export?format=${format}`}
            className={getButtonClassName()}
          >
            <Download size={18} />
            Export {format.toUpperCase()}
          </a>
        ))}
      </div>
    </SectionCard>
  );
}
