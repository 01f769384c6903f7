import { randomUUID } from "node:crypto";

import { MAX_PASSWORD_LENGTH, staffEmailSchema } from "@leylek/shared/staff";
import { hashPassword } from "better-auth/crypto";
import * as z from "zod";

import type { Database } from "../db/database";

const MIN_PASSWORD_LENGTH = 12;
const PASSWORD_MESSAGE = `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;

export const newAccountSchema = z.object({
  email: staffEmailSchema,
  name: z.string().trim().min(1, "Enter the staff member’s name."),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, PASSWORD_MESSAGE)
    .max(MAX_PASSWORD_LENGTH, PASSWORD_MESSAGE),
});
type NewAccount = z.infer<typeof newAccountSchema>;

/** Returns false, and changes nothing, when an account already has the email. */
export async function createStaffAccount(
  database: Database,
  { email, name, password }: NewAccount,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto("staffUsers")
      .values({ id: randomUUID(), email, name })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!user) return false;

    await transaction
      .insertInto("staffCredentials")
      .values({
        id: randomUUID(),
        userId: user.id,
        accountId: user.id,
        providerId: "credential",
        password: passwordHash,
      })
      .execute();
    return true;
  });
}

/** The account's sessions are deleted with it. Returns false when no account has `email`. */
export async function removeStaffAccount(database: Database, email: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom("staffUsers")
    .where("email", "=", email.toLowerCase())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
