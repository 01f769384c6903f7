import { Socket } from "node:net";

import type { PoolConfig } from "pg";

// Longer than the 10 s after which a pool closes an idle connection and pg-boss pings its listener.
const STALL_TIMEOUT_MS = 20_000;

// query_timeout is unsuitable: Kysely would return the stalled connection to the pool.
function createExpiringSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(STALL_TIMEOUT_MS, () => {
    socket.destroy(new Error(`Database connection had no traffic for ${STALL_TIMEOUT_MS} ms`));
  });
}

/**
 * A network fault can stop a connection's traffic without closing it. With these options its query
 * fails instead of waiting forever, and PostgreSQL releases the locks of its transaction.
 */
export const STALL_TIMEOUT_OPTIONS = {
  stream: createExpiringSocket,
  idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
} satisfies PoolConfig;
