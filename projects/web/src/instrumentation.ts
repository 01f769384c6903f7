/** Next calls this once at start-up, and also compiles it for the Edge runtime. */
export async function register(): Promise<void> {
  if (process.env.NEXT_RUNTIME === "nodejs") {
    const { exitOnInvalidConfig } = await import("@/lib/config");
    exitOnInvalidConfig();
  }
}
