import { ChevronLeft } from "lucide-react";
import Link from "next/link";
import type { ReactElement, ReactNode } from "react";

interface PageHeaderProps {
  title: string;
  description: string;
  parent?: { label: string; href: string };
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({
  title,
  description,
  parent,
  children,
}: PageHeaderProps): ReactElement {
  return (
    <div className="mb-2 flex flex-wrap items-center gap-4">
      {parent && (
        <Link
          href={parent.href}
          aria-label={`Back to ${parent.label}`}
          className="grid size-11 place-items-center rounded-[0.875rem] border bg-surface hover:bg-surface-variant"
        >
          <ChevronLeft size={20} />
        </Link>
      )}
      <div className="min-w-56 flex-1">
        <h1 className="text-title wrap-anywhere">{title}</h1>
        <p className="mt-0.5 text-secondary">{description}</p>
      </div>
      {children && <div className="flex flex-wrap gap-2 *:grow">{children}</div>}
    </div>
  );
}
