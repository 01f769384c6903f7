import type { DeviceRegistration, NotifiedState } from "@leylek/shared";
import type { GeneratedAlways } from "kysely";

interface DeviceTable extends DeviceRegistration {
  id: string;
  /** The time of the last registration, when `token` was last known to be valid. */
  registeredAt: Date;
  /** The time of the last registration or added tag. */
  lastActiveAt: Date;
}

/** A tag's latest message, which the push service did not accept. */
export interface DeliveryFailure {
  attemptedState: NotifiedState;
  isRetryable: boolean;
  attemptCount: number;
  firstAttemptAtMs: number;
  /** Until then the service accepts no message for the device, not even a newer one. */
  blockedUntilMs: number;
}

export interface TagTable {
  id: GeneratedAlways<number>;
  deviceId: string;
  flightId: string;
  savedNumber: string;
  lastNotifiedState: NotifiedState;
  /** The state in a message that may have reached the phone, but has no recorded reply. */
  unconfirmedState: NotifiedState | null;
  failure: DeliveryFailure | null;
  /** When a job must retry `failure`. Cleared in the transaction that enqueues that job. */
  retryAt: Date | null;
}

export interface AlertTables {
  devices: DeviceTable;
  tags: TagTable;
}
