import { createStaffClient } from "@leylek/launcher/staff-client";
import { TEST_LOGIN } from "@leylek/launcher/test-login";
import { staffSessionSchema } from "@leylek/shared/staff";
import { addMinutes } from "date-fns/addMinutes";
import { countBy, range } from "es-toolkit";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { setUpStaffServer } from "../support/staff-server";
import { startTestServer } from "../support/test-server";

const { server, database, createClient, createAccount } = await setUpStaffServer();

async function signIn(account) {
  const client = createClient();
  await client.signIn(account);
  return client;
}

async function getSessionStatus(client) {
  return (await client.sendRequest("GET", "/staff/session")).status;
}

/** Sends the attempts at the same time, each with an X-Forwarded-For address of its own. */
function failSignIns(account, attemptCount, client = createClient()) {
  return Promise.all(
    range(attemptCount).map((index) =>
      client.signIn({ ...account, password: "wrong" }, { "x-forwarded-for": `203.0.113.${index}` }),
    ),
  );
}

describe("sign-in", () => {
  it("ignores the case of the email and the spaces around it", async () => {
    const client = await signIn({ ...TEST_LOGIN, email: " Staff@Leylek.test " });

    const response = await client.sendRequest("GET", "/staff/session");

    expect(staffSessionSchema.parse(await response.json()).name).toBe("Deniz Yılmaz");
  });

  it.each([{ password: "wrong" }, { email: "nobody@leylek.test" }])(
    "does not reveal whether the account exists, for %o",
    async (overrides) => {
      const response = await createClient().signIn({ ...TEST_LOGIN, ...overrides });

      expect([response.status, (await response.json()).error.message]).toEqual([
        401,
        "The email or the password is not right.",
      ]);
    },
  );

  it("names an empty field", async () => {
    const response = await createClient().signIn({ ...TEST_LOGIN, password: "" });

    expect((await response.json()).error.fieldErrors).toEqual({ password: "Enter your password." });
  });

  it("has no sign-up", async () => {
    const account = { ...TEST_LOGIN, email: "new@leylek.test" };

    const response = await createClient().sendRequest("POST", "/api/auth/sign-up/email", account);

    expect(response.status).toBe(404);
  });

  it("neither stores nor logs the client's address", async () => {
    await failSignIns(TEST_LOGIN, 1);
    await createClient().signIn(TEST_LOGIN, { "x-forwarded-for": "203.0.113.9" });

    const sessions = await database.selectFrom("staffSessions").selectAll().execute();

    expect(JSON.stringify([sessions, server.logLines])).not.toContain("203.0.113");
  });
});

describe("a session", () => {
  it("has an HttpOnly cookie that lasts 12 hours", async () => {
    const { headers } = await createClient().signIn(TEST_LOGIN);

    expect(headers.getSetCookie()[0]).toMatch(/^leylek.session_token=.*Max-Age=43200.*HttpOnly/);
  });

  it("ends at its expiry", async () => {
    const client = await signIn(TEST_LOGIN);

    await database
      .updateTable("staffSessions")
      .set({ expiresAt: new Date(0) })
      .execute();

    expect(await getSessionStatus(client)).toBe(401);
  });

  it("ends at sign-out, also for a copy of its cookie", async () => {
    const client = await signIn(TEST_LOGIN);
    const token = client.cookies.get("leylek.session_token");

    await client.sendRequest("POST", "/api/auth/sign-out");
    client.cookies.set("leylek.session_token", token);

    expect(await getSessionStatus(client)).toBe(401);
  });
});

describe("the throttle", () => {
  it("checks five passwords, whatever X-Forwarded-For says", async () => {
    const responses = await failSignIns(await createAccount(), 8);

    expect(countBy(responses, ({ status }) => status)).toEqual({ 401: 5, 429: 3 });
  });

  it("also limits a browser that has signed in before", async () => {
    const account = await createAccount();

    const responses = await failSignIns(account, 8, await signIn(account));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 401: 5, 429: 3 });
  });

  it("resets the count after a successful sign-in", async () => {
    const account = await createAccount();
    await failSignIns(account, 4);
    await signIn(account);

    expect((await createClient().signIn(account)).status).toBe(200);
  });

  it("lifts a block after 15 minutes", async () => {
    const account = await createAccount();
    await failSignIns(account, 6);

    server.clock.setNow(addMinutes(server.clock.getNow(), 15).toISOString());

    expect((await createClient().signIn(account)).status).toBe(200);
  });
});

describe("after five failures from an unknown browser", () => {
  let account;
  let knownBrowser;
  beforeAll(async () => {
    account = await createAccount();
    knownBrowser = await signIn(account);
    await knownBrowser.sendRequest("POST", "/api/auth/sign-out");
    await failSignIns(account, 5);
  });

  it("a new browser is told how long to wait", async () => {
    const response = await createClient().signIn(account);

    expect([response.headers.get("retry-after"), (await response.json()).error.message]).toEqual([
      "900",
      "Too many sign-in attempts. Try again in 15 min.",
    ]);
  });

  it("a browser known only to another account is refused", async () => {
    const otherBrowser = await signIn(TEST_LOGIN);

    expect((await otherBrowser.signIn(account)).status).toBe(429);
  });

  it("a browser that has signed in before still can", async () => {
    expect((await knownBrowser.signIn(account)).status).toBe(200);
  });

  it("another account can still sign in", async () => {
    expect((await createClient().signIn(TEST_LOGIN)).status).toBe(200);
  });
});

describe("a second server on the same database, with an https WEB_URL", () => {
  const WEB_URL = "https://portal.leylek.test";
  let secondServer;
  beforeAll(async () => {
    const environment = { DATABASE_URL: server.databaseUrl, WEB_URL };
    secondServer = await startTestServer({ environment, clock: server.clock });
  });
  afterAll(() => secondServer.stop());

  it("counts the attempts made on the first", async () => {
    const account = await createAccount();
    await failSignIns(account, 5);

    const response = await createStaffClient(secondServer.url, WEB_URL).signIn(account);

    expect(response.status).toBe(429);
  });

  it("sets Secure cookies", async () => {
    const { headers } = await createStaffClient(secondServer.url, WEB_URL).signIn(TEST_LOGIN);

    expect(headers.getSetCookie()).toEqual([
      expect.stringMatching(/^__Secure-leylek.session_token=.*; Secure/),
      expect.stringMatching(/^__Secure-leylek.known_browser=.*; Secure/),
    ]);
  });
});
