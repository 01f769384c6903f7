"use client";

import { clsx } from "clsx";
import { LoaderCircle, Search } from "lucide-react";
import { useRouter } from "next/navigation";
import { type ReactElement, useOptimistic, useTransition } from "react";

import { formatListQuery, type ListQuery } from "@/lib/list-query";

interface ListToolbarProps {
  query: ListQuery;
  searchLabel: string;
  filters?: { value: string; label: string }[];
}

/** Keeps the search text and the filter in the URL, from which the page selects its rows. */
export function ListToolbar({ query, searchLabel, filters = [] }: ListToolbarProps): ReactElement {
  const router = useRouter();
  const [isPending, startTransition] = useTransition();
  const [shownQuery, setShownQuery] = useOptimistic(query);

  function updateQuery(changes: Partial<ListQuery>): void {
    const nextQuery = { ...shownQuery, ...changes, page: 1 };
    startTransition(() => {
      setShownQuery(nextQuery);
      router.replace(formatListQuery(nextQuery), { scroll: false });
    });
  }

  return (
    <search className="flex flex-wrap items-center gap-2">
      <div className="relative w-full sm:mr-1 sm:w-80">
        <span className="pointer-events-none absolute top-3.25 left-3 text-secondary">
          {isPending ? <LoaderCircle size={18} className="animate-spin" /> : <Search size={18} />}
        </span>
        <input
          type="search"
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={shownQuery.search}
          onChange={(event) => updateQuery({ search: event.target.value })}
          className="control pl-10"
        />
      </div>
      {filters.map(({ value, label }) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === shownQuery.filter}
          onClick={() => updateQuery({ filter: value })}
          className={clsx(
            "min-h-9 rounded-full px-4 text-detail font-bold pointer-coarse:min-h-11",
            value === shownQuery.filter ? "brand-gradient" : "bg-primary/6 hover:bg-primary/10",
          )}
        >
          {label}
        </button>
      ))}
    </search>
  );
}
