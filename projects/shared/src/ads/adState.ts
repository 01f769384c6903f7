import type { Ad } from "../models";

export const AD_STATES = ["scheduled", "running", "ended"] as const;

/** An ad runs from `startsAt` up to, but not including, `endsAt`. */
export function getAdState(
  { startsAt, endsAt }: Pick<Ad, "startsAt" | "endsAt">,
  now: Date,
): (typeof AD_STATES)[number] {
  if (now < new Date(startsAt)) return "scheduled";
  return now < new Date(endsAt) ? "running" : "ended";
}
