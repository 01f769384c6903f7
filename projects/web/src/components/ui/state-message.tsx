import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  /** `h1` when the message replaces a whole page. */
  titleTag?: "h1" | "h2";
  message: ReactNode;
  /** The next step, as a button or a link. */
  children?: ReactNode;
}

/** The empty, not-found or error state of a page or a card. */
export function StateMessage({
  icon: Icon,
  title,
  titleTag: Title = "h2",
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <div className="m-auto flex max-w-md flex-col items-center px-4 py-14 text-center">
      <span className="mb-5 grid size-20 place-items-center rounded-full bg-accent-tint text-accent">
        <Icon size={34} />
      </span>
      <Title className="text-heading wrap-anywhere">{title}</Title>
      <p className="mt-2 text-balance text-secondary">{message}</p>
      {children && <div className="mt-6 *:min-w-28">{children}</div>}
    </div>
  );
}
