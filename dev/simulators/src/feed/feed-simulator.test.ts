import { createTestClock } from "@leylek/fixtures/factories";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { buildArrivalFeedRow, buildFeedRow, startFeedSimulator } from ".";

let clock;
let feed;
beforeEach(async () => {
  clock = createTestClock();
  feed = await startFeedSimulator({ clock });
});
afterEach(() => feed.stop());

function requestBoard(fields = {}, signal) {
  const form = { nature: 1, isInternational: 1, pageSize: 100, culture: "tr", date: "2027-01-09" };
  return fetch(feed.url, {
    method: "POST",
    body: new URLSearchParams({ ...form, ...fields }),
    signal,
  });
}

async function readPage(fields) {
  const { result } = await (await requestBoard(fields)).json();
  const rows = result.data.flights;
  return { ...result, rows, flightNumbers: rows.map((row) => row.flightNumber) };
}

function readNextPage(page) {
  return readPage({ date: page.newStartDate, clickedButton: "moreFlight" });
}

function requestControl(method, path, body) {
  const headers = { "Content-Type": "application/json" };
  return fetch(feed.controlUrl + path, { method, headers, body: JSON.stringify(body) });
}

/** TK1000 at 15:00, TK1001 at 15:01, and so on. */
function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildFeedRow({
      flightNumber: `TK${1000 + index}`,
      scheduledDatetime: `2027-01-09T15:${String(index).padStart(2, "0")}:00`,
    }),
  );
}

describe("paging", () => {
  it("serves only the rows of the requested board", async () => {
    feed.setRows([
      buildFeedRow(),
      buildArrivalFeedRow(),
      buildArrivalFeedRow({ flightNumber: "TK2102", isInternational: 0 }),
    ]);

    expect((await readPage({ nature: 0 })).flightNumbers).toEqual(["LH1300"]);
  });

  it("caps a page at 50 rows", async () => {
    feed.setRows(buildRows(52));

    const page = await readPage();

    expect(page.rows).toHaveLength(50);
    expect(page.showMoreFlightsBtn).toBe(true);
  });

  it("repeats the last row on the next page", async () => {
    feed.setRows(buildRows(52));

    expect(await readNextPage(await readPage())).toMatchObject({
      flightNumbers: ["TK1049", "TK1050", "TK1051"],
      showMoreFlightsBtn: false,
    });
  });

  it("selects rows by estimate and sorts them by schedule", async () => {
    const earlyRow = buildFeedRow({
      scheduledDatetime: "2027-01-09T23:00:00",
      estimatedDatetime: "2027-01-09T09:05:00",
    });
    feed.setRows([earlyRow, ...buildRows(3)]);

    expect((await readPage({ pageSize: 2 })).flightNumbers).toEqual(["TK1000", "TK0001"]);
  });

  it("stops at midnight", async () => {
    feed.setRows([buildFeedRow({ scheduledDatetime: "2027-01-10T00:00:00" })]);

    expect((await readPage({ endDate: "2027-01-10" })).rows).toEqual([]);
  });

  it("starts near now when date is empty", async () => {
    feed.setRows([buildFeedRow({ scheduledDatetime: "2027-01-09T09:00:00" }), ...buildRows(1)]);

    expect((await readPage({ date: "" })).flightNumbers).toEqual(["TK1000"]);
  });

  it("serves a row that has no valid time", async () => {
    feed.setRows([buildFeedRow({ scheduledDatetime: "invalid" })]);

    expect((await readPage()).flightNumbers).toEqual(["TK0001"]);
  });

  it("logs each request with its board", async () => {
    await readPage({ isInternational: 0 });

    expect(feed.requests).toMatchObject([{ direction: "departure", scope: "domestic" }]);
  });

  it("moves a generated flight on with the clock", async () => {
    await readPage();
    clock.setNow("2027-01-09T14:30:00+03:00");

    const { rows } = await readPage({ date: "2027-01-09T14:50:00" });

    expect(rows.find((row) => row.flightNumber === "TK0001").remark).toBe("Son Çağrı");
  });
});

describe("failures", () => {
  beforeEach(() => feed.setRows([buildFeedRow()]));

  it("answers with the given status code and Retry-After", async () => {
    feed.setFailure({ mode: "status", statusCode: 429, retryAfterSeconds: 120 });

    const response = await requestBoard();

    expect(response.status).toBe(429);
    expect(response.headers.get("Retry-After")).toBe("120");
  });

  it("delays the response in slow mode", async () => {
    feed.setFailure({ mode: "slow", delayMs: 600_000 });

    await expect(requestBoard({}, AbortSignal.timeout(200))).rejects.toThrow("timeout");
  });

  it.each([
    ["empty", '"flights":[]'],
    ["html", "<!doctype html>"],
    ["error_envelope", '"status":false'],
    ["repeated_page", '"showMoreFlightsBtn":true'],
  ])("answers in %s mode with %s", async (mode, expectedText) => {
    feed.setFailure({ mode });

    expect(await (await requestBoard()).text()).toContain(expectedText);
  });

  it("adds a new row to every page in endless_paging mode", async () => {
    feed.setFailure({ mode: "endless_paging" });

    expect(await readNextPage(await readNextPage(await readPage()))).toMatchObject({
      rows: [{ scheduledDatetime: "2027-01-09T14:50:03" }],
      showMoreFlightsBtn: true,
    });
  });

  it.each([
    [{ direction: "arrival" }, { nature: 0 }],
    [{ scope: "domestic" }, { isInternational: 0 }],
    [{ isAfterFirstPage: true }, { clickedButton: "moreFlight" }],
  ])("fails only the requests that match %o", async (filter, matchingFields) => {
    feed.setFailure({ mode: "status", statusCode: 500, ...filter });

    expect((await requestBoard(matchingFields)).status).toBe(500);
    expect((await requestBoard()).status).toBe(200);
  });
});

describe("control endpoint", () => {
  beforeEach(() => {
    feed.setRows([buildFeedRow({ scheduledDatetime: "2027-01-10T14:50:00" }), buildFeedRow()]);
  });

  it("accumulates the changes to today's flight", async () => {
    await requestControl("PATCH", "/flights/TK0001", { gate: "F7" });
    await requestControl("PATCH", "/flights/TK0001", { remark: "Son Çağrı" });

    expect((await readPage()).rows).toMatchObject([{ gate: "F7", remark: "Son Çağrı" }]);
  });

  it("changes only the flight of the given date", async () => {
    await requestControl("PATCH", "/flights/TK0001?date=2027-01-10", { gate: "F7" });

    expect((await readPage({ date: "2027-01-10" })).rows).toMatchObject([{ gate: "F7" }]);
    expect((await readPage()).rows).toMatchObject([{ gate: "" }]);
  });

  it.each([
    ["/flights/ZZ9999", { gate: "F7" }, 404, "ZZ9999"],
    ["/flights/TK0001", { gait: "F7" }, 400, "gait"],
    ["/flights/TK0001", { estimatedDatetime: "15:20" }, 400, "estimatedDatetime"],
  ])("rejects a change to %s of %o", async (path, changes, expectedStatus, expectedText) => {
    const response = await requestControl("PATCH", path, changes);

    expect(response.status).toBe(expectedStatus);
    expect(await response.text()).toContain(expectedText);
  });

  it("starts a failure", async () => {
    await requestControl("PUT", "/failure", { mode: "status", statusCode: 503 });

    expect((await requestBoard()).status).toBe(503);
  });

  it("ends a failure", async () => {
    feed.setFailure({ mode: "status", statusCode: 503 });

    await requestControl("DELETE", "/failure");

    expect((await requestBoard()).status).toBe(200);
  });

  it("discards the changes on reset", async () => {
    feed.updateFlight("TK0001", { gate: "F7" });

    await requestControl("POST", "/reset");

    expect((await readPage()).rows).toMatchObject([{ gate: "" }]);
  });
});
