import type { ReactElement } from "react";

import { ButtonLink } from "@/components/ui/button";
import { formatCount } from "@/lib/format";
import { formatListQuery, type ListQuery, type PagePosition } from "@/lib/list-query";

interface PaginationProps {
  position: PagePosition;
  query: ListQuery;
  /** What one row is, such as "place". */
  noun: string;
}

export function Pagination({ position, query, noun }: PaginationProps): ReactElement {
  const { page, pageCount, totalCount } = position;
  return (
    <>
      <p role="status">
        {formatCount(totalCount, noun)}
        {pageCount > 1 && ` · page ${page} of ${pageCount}`}
      </p>
      <nav aria-label="Pages" className="flex gap-2 empty:hidden">
        {page > 1 && (
          <ButtonLink href={formatListQuery({ ...query, page: page - 1 })}>Previous</ButtonLink>
        )}
        {page < pageCount && (
          <ButtonLink href={formatListQuery({ ...query, page: page + 1 })}>Next</ButtonLink>
        )}
      </nav>
    </>
  );
}
