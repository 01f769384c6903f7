import { randomUUID } from "node:crypto";

import { buildAd } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { buildArticleInput, buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";
import { createImage } from "../support/test-images";

const { client, requestJson, uploadImage } = await setUpStaffServer();
const creative = await uploadImage("ad-creative", createImage(400, 100).png());

describe.each([
  ["places", buildPlaceInput()],
  ["articles", buildArticleInput()],
  ["ads", { ...buildAd(), creativeFileName: creative.fileName }],
])("POST /staff/%s", (collection, input) => {
  function postRecord(idempotencyKey) {
    const headers = idempotencyKey ? { "Idempotency-Key": idempotencyKey } : {};
    return client.sendRequest("POST", `/staff/${collection}`, input, headers);
  }

  async function countRecords() {
    return (await requestJson("GET", `/${collection}`))[collection].length;
  }

  it("creates one record for concurrent requests with the same key", async () => {
    const key = randomUUID();
    const initialCount = await countRecords();

    await Promise.all([postRecord(key), postRecord(key)]);

    expect((await countRecords()) - initialCount).toBe(1);
  });

  it("creates a record for each request without a key", async () => {
    const initialCount = await countRecords();

    await Promise.all([postRecord(), postRecord()]);

    expect((await countRecords()) - initialCount).toBe(2);
  });

  it("answers a repeated key with 200 and the stored record", async () => {
    const key = randomUUID();
    await postRecord(key);

    const response = await postRecord(key);

    expect(response.status).toBe(200);
    expect(await response.json()).toMatchObject({ id: key, version: 1 });
  });

  it("writes one audit entry for a repeated key", async () => {
    const key = randomUUID();
    await postRecord(key);

    await postRecord(key);

    const { entries } = await requestJson("GET", "/audit-log");
    expect(entries.filter(({ entityId }) => entityId === key)).toHaveLength(1);
  });

  it("refuses a key that is not a UUID", async () => {
    expect((await postRecord("godiva")).status).toBe(400);
  });
});
