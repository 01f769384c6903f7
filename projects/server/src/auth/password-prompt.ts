import { createInterface } from "node:readline";

import { ConfigError } from "../config";

/** Asks twice in a terminal, without echo. From a pipe it reads the first line. */
export async function readNewPassword(): Promise<string> {
  const { stdin, stderr } = process;
  // An interface without an output stream echoes nothing.
  const reader = createInterface({ input: stdin, terminal: stdin.isTTY, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (stdin.isTTY) stderr.write(prompt);
    const line = await lines.next();
    if (stdin.isTTY) stderr.write("\n");
    if (line.done) throw new ConfigError("No password was given on standard input.");
    return line.value;
  }

  try {
    const password = await readLine("Password: ");
    if (stdin.isTTY && password !== (await readLine("Repeat the password: "))) {
      throw new ConfigError("The two passwords differ.");
    }
    return password;
  } finally {
    reader.close();
  }
}
