import { type Language, languageSchema } from "@leylek/shared";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";

import { Brand } from "@/components/ui/brand";

import { MESSAGES } from "./messages";

const LANGUAGE_NAMES = { en: "English", tr: "Türkçe" };

interface PublicPageProps {
  language: Language;
  /** The path of the page after its language segment. */
  path: string;
  isWide?: boolean;
  /** Follow the link to the privacy policy. */
  footerLinks?: { href: string; label: string }[];
  children: ReactNode;
}

export function PublicPage({
  language,
  path,
  isWide,
  footerLinks = [],
  children,
}: PublicPageProps): ReactElement {
  const messages = MESSAGES[language];
  const privacyLink = { href: `/${language}/privacy`, label: messages.privacy };
  return (
    <div
      className={clsx(
        "mx-auto flex w-full flex-1 flex-col px-4",
        isWide ? "max-w-2xl" : "max-w-md",
      )}
    >
      <header className="flex flex-wrap items-center justify-between gap-2 py-3">
        <Brand />
        <nav aria-label={messages.language} className="flex rounded-full bg-primary/6">
          {languageSchema.options.map((option) => (
            <a
              key={option}
              href={`/${option}/${path}`}
              lang={option}
              aria-current={option === language ? "page" : undefined}
              className="flex min-h-11 items-center rounded-full border-4 border-transparent bg-clip-padding px-3 text-detail font-bold aria-[current]:bg-surface aria-[current]:text-accent"
            >
              {LANGUAGE_NAMES[option]}
            </a>
          ))}
        </nav>
      </header>
      <main className="flex flex-1 flex-col gap-2.5">{children}</main>
      <footer className="pt-1 pb-5 text-center text-xs text-secondary">
        {[privacyLink, ...footerLinks].map(({ href, label }) => (
          <a key={href} href={href} className="inline-block p-3.5 font-bold underline">
            {label}
          </a>
        ))}
        <p className="text-balance">{messages.independence}</p>
      </footer>
    </div>
  );
}
