import { useState } from "react";
import { v4 as generateUuid } from "uuid";

import type { SaveTarget } from "@/lib/save-target";

/** A new record has the same id in every attempt to save it, so a retry cannot duplicate it. */
export function useSaveTarget(record: { id: string } | undefined): SaveTarget {
  // crypto.randomUUID is unavailable on a page served over http.
  const [newId] = useState(() => generateUuid());
  return { id: record?.id ?? newId, isNew: !record };
}
