import { Smartphone } from "lucide-react";
import type { Metadata } from "next";
import type { ReactElement } from "react";

import { PublicPage } from "@/components/public/public-page";
import { getButtonClassName } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { parseLanguageSegment } from "@/lib/language";
import { PORTAL_PATH } from "@/lib/portal-paths";

import { HOME_CONTENT } from "./home-content";

interface HomePageProps {
  params: Promise<{ language: string }>;
}

export async function generateMetadata({ params }: HomePageProps): Promise<Metadata> {
  return { description: HOME_CONTENT.summary[parseLanguageSegment((await params).language)] };
}

export default async function HomePage({ params }: HomePageProps): Promise<ReactElement> {
  const language = parseLanguageSegment((await params).language);
  const { title, summary, features, sharedFlightTitle, sharedFlightMessage } = HOME_CONTENT;
  const staffLink = { href: PORTAL_PATH, label: HOME_CONTENT.staffSignIn[language] };

  return (
    <PublicPage language={language} path="" footerLinks={[staffLink]}>
      <div className="space-y-2 py-4">
        <h1 className="text-title text-balance">{title[language]}</h1>
        <p className="text-lg/snug font-medium text-secondary">{summary[language]}</p>
      </div>
      <div className="card grid gap-5 p-4">
        <ul className="space-y-4">
          {features.map(({ icon, text }) => (
            <li key={text.en} className="flex items-center gap-3 font-medium">
              <IconTile icon={icon} />
              {text[language]}
            </li>
          ))}
        </ul>
        <a href="leylek://" className={getButtonClassName("primary")}>
          <Smartphone size={18} />
          {HOME_CONTENT.openApp[language]}
        </a>
      </div>
      <section className="card space-y-1 p-4">
        <h2 className="font-bold">{sharedFlightTitle[language]}</h2>
        <p className="text-secondary">{sharedFlightMessage[language]}</p>
      </section>
    </PublicPage>
  );
}
