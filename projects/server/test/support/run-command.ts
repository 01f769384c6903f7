import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

const COMMAND_RUNNER_PATH = path.join(import.meta.dirname, "../../run-command.js");

/** Runs a server command with `input` as its standard input. Rejects on a nonzero exit code. */
export function runCommand(databaseUrl, commandArguments, input = "") {
  const run = promisify(execFile)(process.execPath, [COMMAND_RUNNER_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  run.child.stdin.end(input);
  return run;
}
