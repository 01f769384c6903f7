import * as z from "zod";

const PAGE_SIZE = 50;

export type SearchParams = Promise<Record<string, string | string[] | undefined>>;

/** The search parameters of a list page. An invalid one gets its default. */
export const listQuerySchema = z.object({
  search: z.string().catch(""),
  filter: z.string().catch(""),
  page: z.coerce.number().pipe(z.int32().positive()).catch(1),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface PagePosition {
  page: number;
  pageCount: number;
  totalCount: number;
}

/** Returns a link to the current page with `query`. Defaults are left out. */
export function formatListQuery({ search, filter, page }: ListQuery): string {
  const parameters = Object.entries({ search, filter, page: page === 1 ? "" : String(page) });
  return `?${new URLSearchParams(parameters.filter(([, value]) => value !== ""))}`;
}

/** A `requestedPage` past the end gives the last page. */
export function paginateRows<Row>(
  allRows: readonly Row[],
  requestedPage: number,
): PagePosition & { rows: Row[] } {
  const pageCount = Math.max(1, Math.ceil(allRows.length / PAGE_SIZE));
  const page = Math.min(requestedPage, pageCount);
  const rows = allRows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { rows, page, pageCount, totalCount: allRows.length };
}
