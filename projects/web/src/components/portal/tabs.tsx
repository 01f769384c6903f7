"use client";

import { Activity, Compass, FileText, History, Megaphone, Plane, ShoppingBag } from "lucide-react";
import Link from "next/link";
import { useSelectedLayoutSegment } from "next/navigation";
import type { ReactElement } from "react";

import { PORTAL_PATH } from "@/lib/portal-paths";

const TABS = [
  { segment: "status", label: "Status", icon: Activity },
  { segment: "places", label: "Places", icon: ShoppingBag },
  { segment: "articles", label: "Articles", icon: FileText },
  { segment: "city-guide", label: "City guide", icon: Compass },
  { segment: "ads", label: "Ads", icon: Megaphone },
  { segment: "airlines", label: "Airlines", icon: Plane },
  { segment: "audit-log", label: "Audit log", icon: History },
];

export function Tabs(): ReactElement {
  const selectedSegment = useSelectedLayoutSegment();
  return (
    <nav
      aria-label="Portal"
      className="flex overflow-x-auto max-lg:order-last max-lg:w-full max-md:justify-between"
    >
      {TABS.map(({ segment, label, icon: Icon }) => (
        <Link
          key={segment}
          href={`${PORTAL_PATH}/${segment}`}
          aria-current={segment === selectedSegment ? "page" : undefined}
          className="flex h-12 items-center gap-1.5 border-y-2 border-transparent px-3 text-sm font-bold whitespace-nowrap text-secondary -outline-offset-4 hover:text-primary aria-[current]:border-b-accent aria-[current]:text-accent max-md:flex-col max-md:justify-center max-md:gap-0.5 max-md:px-1 max-md:text-[0.6875rem] lg:h-16"
        >
          <Icon size={16} />
          {label}
        </Link>
      ))}
    </nav>
  );
}
