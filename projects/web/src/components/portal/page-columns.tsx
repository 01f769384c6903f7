import { getLocalizedText } from "@leylek/shared";
import type { StaffArticle, StaffCityGuideSection } from "@leylek/shared/staff";

import { Chip } from "@/components/ui/chip";
import { Thumbnail } from "@/components/ui/media-image";
import { formatDate } from "@/lib/format";
import { getEditPath } from "@/lib/portal-paths";

import { CellLink, type Column } from "./data-table";

/** The columns that articles and city guide sections have in common. */
export function createPageColumns(
  section: "articles" | "city-guide",
): Column<StaffArticle | StaffCityGuideSection>[] {
  return [
    {
      header: "Title",
      className: "min-w-80",
      renderCell: ({ id, title, summary, photos }) => (
        <CellLink
          href={getEditPath(section, id)}
          image={<Thumbnail fileName={photos[0]?.fileName} />}
          text={getLocalizedText(title, "en")}
          detail={getLocalizedText(summary, "en")}
        />
      ),
    },
    {
      header: "Languages",
      className: "whitespace-nowrap text-secondary max-sm:hidden",
      renderCell: ({ body }) =>
        body.en && body.tr ? (
          "English, Turkish"
        ) : (
          <Chip tone="warning">{body.en ? "No Turkish text" : "No English text"}</Chip>
        ),
    },
    {
      header: "Updated",
      className: "whitespace-nowrap text-secondary max-sm:hidden",
      renderCell: ({ updatedAt }) => formatDate(updatedAt),
    },
  ];
}
