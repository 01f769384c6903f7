import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PublicPage } from "@/components/public/public-page";
import { IconTile } from "@/components/ui/icon-tile";
import { parseLanguageSegment } from "@/lib/language";

import { PRIVACY_POLICY } from "./privacy-policy";

interface PrivacyPageProps {
  params: Promise<{ language: string }>;
}

export async function generateMetadata({ params }: PrivacyPageProps): Promise<Metadata> {
  const language = parseLanguageSegment((await params).language);
  return { title: PRIVACY_POLICY.title[language], description: PRIVACY_POLICY.summary[language] };
}

export default async function PrivacyPage({ params }: PrivacyPageProps): Promise<ReactElement> {
  const language = parseLanguageSegment((await params).language);
  const { title, summary, revision, sections } = PRIVACY_POLICY;

  return (
    <PublicPage language={language} path="privacy" isWide>
      <div className="space-y-2 py-4">
        <h1 className="text-title">{title[language]}</h1>
        <p className="text-lg/snug font-medium">{summary[language]}</p>
        <p className="text-detail text-secondary">{revision[language]}</p>
      </div>
      {sections.map(({ icon, heading, paragraphs }) => (
        <section key={heading.en} className="card space-y-3 p-4 sm:p-5">
          <h2 className="flex items-center gap-3 text-heading">
            <IconTile icon={icon} />
            {heading[language]}
          </h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph.en}>{paragraph[language]}</p>
          ))}
        </section>
      ))}
    </PublicPage>
  );
}
