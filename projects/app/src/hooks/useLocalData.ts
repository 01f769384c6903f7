import { useEffect, useState } from "react";

import type { AppDependencies } from "../dependencies";
import { type LocalData, openLocalData } from "../services/storage/openLocalData";

/** Returns null while the data opens, and throws to the error boundary when that fails. */
export function useLocalData(dependencies: AppDependencies): LocalData | null {
  const [result, setResult] = useState<LocalData | Error | null>(null);

  useEffect(() => {
    openLocalData(dependencies).then(setResult, (cause: unknown) =>
      setResult(new Error("Failed to open the local database or settings", { cause })),
    );
  }, [dependencies]);

  if (result instanceof Error) throw result;
  return result;
}
