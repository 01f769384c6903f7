import { expect, it } from "vitest";

import { formatListQuery, listQuerySchema, paginateRows } from "./list-query";

it.each(["abc", "0", "-1", "1.5", "1e30"])("reads page %s as the first page", (page) => {
  expect(listQuerySchema.parse({ page })).toEqual({ search: "", filter: "", page: 1 });
});

it("encodes the search text and leaves out defaults", () => {
  expect(formatListQuery({ search: "M&M", filter: "", page: 1 })).toBe("?search=M%26M");
});

it("gives the last page for a page past the end", () => {
  const rows = Array.from({ length: 52 }, (_row, index) => index);

  expect(paginateRows(rows, 9)).toEqual({ rows: [50, 51], page: 2, pageCount: 2, totalCount: 52 });
});
