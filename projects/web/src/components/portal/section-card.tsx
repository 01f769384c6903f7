import type { ReactElement, ReactNode } from "react";

interface SectionCardProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function SectionCard({ title, description, children }: SectionCardProps): ReactElement {
  return (
    <section aria-label={title} className="card flex min-w-0 flex-col gap-4 p-4 sm:p-6">
      <div>
        <h2 className="text-heading">{title}</h2>
        {description && <p className="mt-1 text-sm text-secondary">{description}</p>}
      </div>
      {children}
    </section>
  );
}
