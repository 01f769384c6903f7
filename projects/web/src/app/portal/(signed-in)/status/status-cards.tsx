import { formatDuration, formatTimeWithDate, isFlightDataStale } from "@leylek/shared";
import type { StaffStatus } from "@leylek/shared/staff";
import { CloudSun, type LucideIcon, Plane, RadioTower } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { Chip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { formatCount, formatNumber } from "@/lib/format";

interface Reading {
  value: string;
  detail: string;
}

function describeAge(verb: string, isoTime: string, now: Date): Reading {
  const seconds = Math.max(0, Math.round((now.getTime() - Date.parse(isoTime)) / 1000));
  const age = seconds < 60 ? `${seconds} s` : formatDuration(Math.floor(seconds / 60), "en");
  return { value: `${age} ago`, detail: `${verb} ${formatTimeWithDate(isoTime, now, "en")}` };
}

function describeFeed({ checkedAt }: StaffStatus["feed"], now: Date): Reading {
  if (checkedAt) return describeAge("Last read", checkedAt, now);
  return { value: "Never read", detail: "The app has no flights until the first read." };
}

function describeWeather({ isConfigured, observedAt }: StaffStatus["weather"], now: Date): Reading {
  if (observedAt) return describeAge("Observed", observedAt, now);
  return {
    value: isConfigured ? "No report" : "Not set up",
    detail: "The app hides its weather card.",
  };
}

interface StatusCardProps extends Reading {
  icon: LucideIcon;
  title: string;
  chip?: ReactNode;
}

function StatusCard({ icon, title, chip, value, detail }: StatusCardProps): ReactElement {
  return (
    <section aria-label={title} className="card p-4 sm:p-6">
      <div className="flex items-center gap-3">
        <IconTile icon={icon} />
        <h2 className="mr-auto font-extrabold">{title}</h2>
        {chip}
      </div>
      <p className="mt-4 text-display tabular-nums">{value}</p>
      <p className="mt-1.5 text-sm text-secondary">{detail}</p>
    </section>
  );
}

export function StatusCards({ status }: { status: StaffStatus }): ReactElement {
  const now = new Date(status.now);
  const { departureCount, arrivalCount } = status.flightsToday;
  const isFeedStale = isFlightDataStale(status.feed.checkedAt, now);

  return (
    <div className="grid gap-4 md:grid-cols-3">
      <StatusCard
        icon={RadioTower}
        title="Flight feed"
        chip={
          isFeedStale ? <Chip tone="danger">Out of date</Chip> : <Chip tone="success">Live</Chip>
        }
        {...describeFeed(status.feed, now)}
      />
      <StatusCard
        icon={Plane}
        title="Flights today"
        value={formatNumber(departureCount + arrivalCount)}
        detail={`${formatCount(departureCount, "departure")} · ${formatCount(arrivalCount, "arrival")}`}
      />
      <StatusCard icon={CloudSun} title="Weather" {...describeWeather(status.weather, now)} />
    </div>
  );
}
