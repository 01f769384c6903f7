// Usage: node run-command.js <command> [arguments]
// A production install has no tsx, so there a command runs from its bundle in dist/.
import { createRequire } from "node:module";

function isTsxInstalled() {
  try {
    createRequire(import.meta.url).resolve("tsx");
    return true;
  } catch {
    return false;
  }
}

const [command] = process.argv.splice(2, 1);

if (isTsxInstalled()) {
  await import("tsx");
  await import(`./src/commands/${command}.ts`);
} else {
  await import(`./dist/${command}.js`);
}
