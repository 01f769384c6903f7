import { parseConfig } from "@/lib/config";

/** Next calls this at start-up, so an invalid variable is reported before the first request. */
export function register(): void {
  parseConfig(process.env);
}
