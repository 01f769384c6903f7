import { type Flight, type FlightStatus, isFlightLate, normalizeSearchText } from "@leylek/shared";

import type { FeedRow } from "./feed-row";

type Progress = Pick<Flight, "status" | "passengerInstruction">;
type StoredProgress = Progress & Pick<Flight, "scheduledTime" | "estimatedTime" | "actualTime">;

const SCHEDULED: Progress = { status: "scheduled", passengerInstruction: null };
const DIVERTED: Progress = { status: "diverted", passengerInstruction: null };
const DIVERTED_REMARK_CODE = "DVR";

/** Null marks a remark that says nothing about the status. */
const PROGRESS_BY_REMARK: Record<string, Progress | null> = {
  "Kontuar Açık": { status: "on_time", passengerInstruction: "check_in_open" },
  "Kapıya Gidiniz": { status: "on_time", passengerInstruction: "go_to_gate" },
  "Uçağa Gidiniz": { status: "boarding", passengerInstruction: null },
  "Son Çağrı": { status: "boarding", passengerInstruction: "last_call" },
  "Kapı Kapandı": { status: "gate_closed", passengerInstruction: null },
  Kalktı: { status: "departed", passengerInstruction: null },
  Zamanında: { status: "on_time", passengerInstruction: null },
  "Erken Geliş": { status: "on_time", passengerInstruction: null },
  Gecikme: { status: "delayed", passengerInstruction: null },
  İndi: { status: "landed", passengerInstruction: null },
  İptal: { status: "cancelled", passengerInstruction: null },
  Yönlendirildi: DIVERTED,
  "Yeni Kapı Kodu": null,
  "Yeni Bagaj Alım Kodu": null,
};

const PROGRESS_BY_NORMALIZED_REMARK = new Map(
  Object.entries(PROGRESS_BY_REMARK).map(([remark, progress]) => [
    normalizeSearchText(remark),
    progress,
  ]),
);

const STATUSES_BEFORE_BOARDING = new Set<FlightStatus>(["scheduled", "on_time", "delayed"]);

/** Returns null when the row states no status, and undefined when its remark is unknown. */
function findStatedProgress({ remark, remarkCode }: FeedRow): Progress | null | undefined {
  if (remarkCode === DIVERTED_REMARK_CODE) return DIVERTED;
  return remark === null ? null : PROGRESS_BY_NORMALIZED_REMARK.get(normalizeSearchText(remark));
}

function getRetainedProgress(row: FeedRow, stored: StoredProgress | undefined): Progress {
  if (!stored) return SCHEDULED;
  if (row.remark === null && STATUSES_BEFORE_BOARDING.has(stored.status)) return SCHEDULED;

  const { status, passengerInstruction } = stored;
  // A delay that the stored times explain is decided again by the times of the row.
  if (status === "delayed" && isFlightLate(stored)) {
    return passengerInstruction === null ? SCHEDULED : { status: "on_time", passengerInstruction };
  }
  return { status, passengerInstruction };
}

export function hasUnknownRemark(row: FeedRow): boolean {
  return findStatedProgress(row) === undefined;
}

/** Returns the status and passenger instruction of the flight `stored` after `row`. */
export function resolveProgress(row: FeedRow, stored: StoredProgress | undefined): Progress {
  const progress = findStatedProgress(row) ?? getRetainedProgress(row, stored);
  const { scheduledTime, estimatedTime } = row;
  const isLate = isFlightLate({ scheduledTime, estimatedTime, actualTime: null });

  if (isLate && STATUSES_BEFORE_BOARDING.has(progress.status)) {
    return { ...progress, status: "delayed" };
  }
  if (progress.status === "landed" && row.hasBaggageRemark) {
    return { ...progress, status: "baggage" };
  }
  return progress;
}
