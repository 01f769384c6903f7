import type { AuditEntry } from "@leylek/shared/staff";
import type { GeneratedAlways } from "kysely";

/** Copies the staff member's name and email, so an entry outlives the account. */
interface AuditEntryTable extends Omit<AuditEntry, "id" | "occurredAt"> {
  id: GeneratedAlways<number>;
  occurredAt: Date;
}

/** Of better-auth's tables, only the columns that the server's own queries use are listed. */
export interface StaffTables {
  staffUsers: { id: string; name: string; email: string };
  staffCredentials: {
    id: string;
    userId: string;
    accountId: string;
    providerId: "credential";
    /** A salted scrypt hash. */
    password: string;
  };
  signInAttempts: {
    accountKey: string;
    isKnownBrowser: boolean;
    attemptCount: number;
    expiresAt: Date;
  };
  auditEntries: AuditEntryTable;
  alertCounts: { hour: Date; sentCount: number; failedCount: number };
}
