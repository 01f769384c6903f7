import { useState } from "react";

/**
 * Keeps `isOffline` true while the next request is in progress. React Query clears the error of a
 * query without data on each poll, which would hide the offline banner for up to the timeout.
 */
export function useStableOfflineState(isOffline: boolean, isFetching: boolean): boolean {
  const [wasOffline, setWasOffline] = useState(isOffline);
  const isStillOffline = isOffline || (wasOffline && isFetching);
  if (isStillOffline !== wasOffline) setWasOffline(isStillOffline);
  return isStillOffline;
}
