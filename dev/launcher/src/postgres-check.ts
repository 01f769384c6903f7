import { getDatabaseUrl, runMaintenanceQuery } from "./database";
import { readSettings } from "./settings";
import { SetupError } from "./setup-error";

const MIN_MAJOR_VERSION = 15;
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^?]+/;
const SETTING_ADVICE = "DATABASE_URL in .env, as postgres://user:password@host:5432/leylek_dev";

/** PostgreSQL's invalid_authorization_specification, which a missing role gives. */
const UNKNOWN_ROLE_CODE = "28000";

interface ServerInfo {
  majorVersion: number;
  roleName: string;
  canCreateDatabase: boolean;
}

function describeConnectionError(error: NodeJS.ErrnoException): string {
  const { host, username } = new URL(getDatabaseUrl());
  // A refused connection to a host with two addresses has a code but no message.
  const reason = error.message || String(error.code);
  const advice =
    error.code === UNKNOWN_ROLE_CODE
      ? `Create the role with "sudo -u postgres createuser --createdb ${username}"`
      : "Check that it is running";
  return `PostgreSQL cannot be reached at ${host}: ${reason}\n${advice}, or set ${SETTING_ADVICE}`;
}

async function readServerInfo(): Promise<ServerInfo> {
  try {
    const { rows } = await runMaintenanceQuery<ServerInfo>(`
      select current_setting('server_version_num')::integer / 10000 as "majorVersion",
        quote_ident(rolname) as "roleName", rolsuper or rolcreatedb as "canCreateDatabase"
      from pg_roles where rolname = current_user`);
    return rows[0] as ServerInfo;
  } catch (error) {
    throw new SetupError(describeConnectionError(error as NodeJS.ErrnoException));
  }
}

/** @throws SetupError unless DATABASE_URL leads to a server on which databases can be created. */
export async function checkPostgres(): Promise<void> {
  const { DATABASE_URL } = readSettings();
  if (DATABASE_URL && !(DATABASE_URL_PATTERN.test(DATABASE_URL) && URL.canParse(DATABASE_URL))) {
    throw new SetupError(`DATABASE_URL is not the URL of a database. Set ${SETTING_ADVICE}`);
  }

  const { majorVersion, roleName, canCreateDatabase } = await readServerInfo();
  if (majorVersion < MIN_MAJOR_VERSION) {
    throw new SetupError(
      `DATABASE_URL must lead to PostgreSQL ${MIN_MAJOR_VERSION} or newer, found ${majorVersion}`,
    );
  }
  if (!canCreateDatabase) {
    throw new SetupError(
      `The role in DATABASE_URL cannot create databases. Run "alter role ${roleName} createdb" as a superuser.`,
    );
  }
}
