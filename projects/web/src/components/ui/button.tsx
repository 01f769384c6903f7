import { clsx } from "clsx";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import Link from "next/link";
import type { ComponentProps, ReactElement } from "react";

const VARIANT_CLASS_NAMES = {
  primary: "brand-gradient hover:brightness-95",
  secondary: "border bg-surface text-primary hover:bg-surface-variant",
  danger: "border bg-surface text-danger hover:bg-danger-tint",
};

interface ButtonStyle {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  icon?: LucideIcon;
}

export function getButtonClassName(variant: ButtonStyle["variant"] = "secondary"): string {
  return clsx(
    "inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-[0.875rem] px-4 font-bold transition active:scale-[0.98] disabled:pointer-events-none disabled:opacity-50",
    VARIANT_CLASS_NAMES[variant],
  );
}

interface ButtonProps extends ComponentProps<"button">, ButtonStyle {
  /** Ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant,
  icon: Icon,
  isBusy = false,
  className,
  onClick,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-disabled={isBusy}
      className={clsx(getButtonClassName(variant), className)}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <LoaderCircle size={18} className="animate-spin" /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  icon: Icon,
  children,
  ...props
}: ComponentProps<typeof Link> & ButtonStyle): ReactElement {
  return (
    <Link className={getButtonClassName(variant)} {...props}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<"button"> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-9 shrink-0 place-items-center rounded-[0.625rem] text-secondary transition hover:bg-primary/8 hover:text-primary disabled:pointer-events-none disabled:opacity-35 aria-disabled:opacity-35 aria-pressed:bg-accent-tint aria-pressed:text-accent pointer-coarse:size-11"
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
