import { removeStaffAccount } from "../auth/staff-accounts";
import { ConfigError } from "../config";
import { reportCommandError, runWithDatabase } from "../lib/command";

const USAGE = "Usage: npm run staff:remove -- <email>";

async function main(): Promise<void> {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) throw new ConfigError(USAGE);

  const isRemoved = await runWithDatabase((database) => removeStaffAccount(database, email));
  if (!isRemoved) throw new ConfigError(`No account has the email ${email}.`);
  console.log(`Removed the account of ${email} and ended its sessions.`);
}

main().catch(reportCommandError);
