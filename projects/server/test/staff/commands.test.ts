import { expect, it } from "vitest";

import { runCommand } from "../support/run-command";
import { setUpStaffServer } from "../support/staff-server";

const PASSWORD = "a long şifre with spaces";

const { server, createClient, createAccount } = await setUpStaffServer();

it("create-staff adds an account that can sign in", async () => {
  await runCommand(
    server.databaseUrl,
    ["create-staff", "Mert@Leylek.test", "Mert Demir"],
    `${PASSWORD}\n`,
  );

  const response = await createClient().signIn({ email: "mert@leylek.test", password: PASSWORD });

  expect(response.status).toBe(200);
});

it("remove-staff ends the account's sessions", async () => {
  const account = await createAccount();
  const client = createClient();
  await client.signIn(account);

  await runCommand(server.databaseUrl, ["remove-staff", account.email]);

  expect((await client.sendRequest("GET", "/staff/session")).status).toBe(401);
});

it.each([
  [["create-staff", "a@leylek.test", "Ada", PASSWORD], "", "is read from standard input"],
  [["create-staff", "a@leylek.test", "Ada"], "short", "must have 12 to 128 characters"],
  [["create-staff", "staff@leylek.test", "Ada"], PASSWORD, "already has an account"],
  [["remove-staff", "nobody@leylek.test"], "", "No account has the email nobody@leylek.test"],
])("%j with the input %j fails with %j", async (commandArguments, input, expectedMessage) => {
  await expect(runCommand(server.databaseUrl, commandArguments, input)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
