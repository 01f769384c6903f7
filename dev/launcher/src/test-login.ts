import { createStaffAccount } from "@leylek/server/auth/staff-accounts";
import { createDatabase } from "@leylek/server/db/database";
import { createLogger } from "@leylek/server/lib/logger";

export const TEST_LOGIN = {
  name: "Deniz Yılmaz",
  email: "staff@leylek.test",
  password: "leylek-development",
};

/** Adds TEST_LOGIN as a staff account, unless the database has it. */
export async function createTestLogin({ databaseUrl }: { databaseUrl: string }): Promise<void> {
  const database = createDatabase(databaseUrl, createLogger("warn"));
  try {
    await createStaffAccount(database, TEST_LOGIN);
  } finally {
    await database.destroy();
  }
}
