import { findChromium } from "./chromium";
import { checkPostgres } from "./postgres-check";
import { runScript } from "./run-script";

await runScript(async () => {
  findChromium();
  await checkPostgres();
});
