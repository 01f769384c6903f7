import type * as z from "zod";

import { readNewPassword } from "../auth/password-prompt";
import { createStaffAccount, newAccountSchema } from "../auth/staff-accounts";
import { ConfigError } from "../config";
import { reportCommandError, runWithDatabase } from "../lib/command";

const USAGE = `Usage: npm run staff:create -- <email> "<name>"
The password is read from standard input.`;

function parseValue(schema: z.ZodType<string>, value: string): string {
  const { data, error } = schema.safeParse(value);
  if (error) throw new ConfigError(error.issues[0]?.message);
  return data;
}

async function main(): Promise<void> {
  const [email, name, ...extraArguments] = process.argv.slice(2);
  if (!email || !name || extraArguments.length > 0) throw new ConfigError(USAGE);
  const fields = newAccountSchema.shape;
  const account = {
    email: parseValue(fields.email, email),
    name: parseValue(fields.name, name),
    password: parseValue(fields.password, await readNewPassword()),
  };

  const isCreated = await runWithDatabase((database) => createStaffAccount(database, account));
  if (!isCreated) {
    throw new ConfigError(
      `${account.email} already has an account. To set a new password, remove the account first.`,
    );
  }
  console.log(`Created the account of ${account.name} <${account.email}>.`);
}

main().catch(reportCommandError);
