import { flightDetailSchema, flightListDeltaSchema } from "@leylek/shared";
import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { DEPARTURES_PATH } from "../support/api-paths";
import { readError } from "../support/read-error";

const LUFTHANSA_NUMBERS = Array.from({ length: 20 }, (_, index) => `LH${1300 + index}`);

/** Every board has a row, and the arrivals are enough to pass the tag limit. */
export function buildContractRows(gate = "A11") {
  return [
    buildFeedRow({ gate, codeshare: ["XX5001"] }),
    buildFeedRow({ scheduledDatetime: "2027-01-10T09:00:00", flightNumber: "TK0003" }),
    buildFeedRow({
      scheduledDatetime: "2027-01-09T14:00:00",
      flightNumber: "TK2101",
      isInternational: 0,
      toCityCode: "ESB",
    }),
    buildArrivalFeedRow({ flightNumber: "TK2102", isInternational: 0, fromCityCode: "ESB" }),
    ...LUFTHANSA_NUMBERS.map((flightNumber) => buildArrivalFeedRow({ flightNumber })),
  ];
}

export function defineFlightContract({ sendRequest, getJson }, setRows) {
  /** Changes the gate of TK0001 and returns the path of the delta that holds the change. */
  async function changeGate(gate) {
    const { revision } = await getJson(DEPARTURES_PATH);
    setRows(buildContractRows(gate));
    await expect.poll(async () => (await getJson(DEPARTURES_PATH)).flights[1].gate).toBe(gate);
    return `${DEPARTURES_PATH}&sinceRevision=${revision}`;
  }

  it.each([
    ["direction=departure&day=today", ["TK2101", "TK0001"]],
    ["direction=departure&day=today&scope=international", ["TK0001"]],
    ["direction=departure&day=today&scope=domestic", ["TK2101"]],
    ["direction=departure&day=2027-01-09&scope=international", ["TK0001"]],
    ["direction=departure&day=tomorrow", ["TK0003"]],
    ["direction=departure&day=2027-01-10&scope=all", ["TK0003"]],
    ["direction=arrival&day=today&scope=domestic", ["TK2102"]],
    ["direction=arrival&day=today", [...LUFTHANSA_NUMBERS, "TK2102"]],
    ["direction=arrival&day=2030-01-01", []],
  ])("lists the flights of %s in scheduled order", async (query, expectedNumbers) => {
    const { flights } = await getJson(`/flights?${query}`);

    expect(flights.map((flight) => flight.operatingFlightNumber)).toEqual(expectedNumbers);
  });

  it.each([
    ["day=today", "direction"],
    ["direction=departure&day=2027-02-30", "day"],
    ["direction=departure&day=today&scope=local", "scope"],
    ["direction=departure&day=today&sinceRevision=-1", "sinceRevision"],
  ])("answers %s with a 400 that names %s", async (query, parameterName) => {
    expect(await readError(await sendRequest(`/flights?${query}`))).toEqual({
      status: 400,
      code: "invalid_request",
      message: expect.stringMatching(`\\b${parameterName}\\b`),
    });
  });

  it("serves a listed flight by its id", async () => {
    const [flight] = (await getJson(DEPARTURES_PATH)).flights;

    expect(flightDetailSchema.parse(await getJson(`/flights/${flight.id}`)).flight).toEqual(flight);
  });

  it.each([
    ["list", () => DEPARTURES_PATH],
    ["detail", (flightId) => `/flights/${flightId}`],
  ])("sends X-Feed-Checked-At with a %s and with its 304", async (_name, getPath) => {
    const path = getPath((await getJson(DEPARTURES_PATH)).flights[0].id);
    const response = await sendRequest(path);

    const headers = { "If-None-Match": response.headers.get("ETag") };
    const secondResponse = await sendRequest(path, { headers });

    const expectedTime = /^2027-01-09T13:5\d:\d\d\+03:00$/;
    expect(response.headers.get("X-Feed-Checked-At")).toMatch(expectedTime);
    expect(secondResponse.status).toBe(304);
    expect(secondResponse.headers.get("X-Feed-Checked-At")).toMatch(expectedTime);
  });

  it("answers a known sinceRevision with only the changed flights", async () => {
    const delta = await getJson(await changeGate("F7"));

    expect(flightListDeltaSchema.parse(delta)).toMatchObject({
      flights: [{ operatingFlightNumber: "TK0001", gate: "F7" }],
      removedIds: [],
    });
  });

  it("gives a delta the ETag of the full list", async () => {
    const deltaResponse = await sendRequest(await changeGate("B5"));

    const listResponse = await sendRequest(DEPARTURES_PATH);

    expect(deltaResponse.headers.get("ETag")).toBe(listResponse.headers.get("ETag"));
  });

  it("answers an unknown sinceRevision with the full list", async () => {
    const list = await getJson(`${DEPARTURES_PATH}&sinceRevision=7`);

    expect(list).toEqual(await getJson(DEPARTURES_PATH));
  });

  it("lists a gate change as the latest change event", async () => {
    const [flight] = (await getJson(await changeGate("D8"))).flights;

    const { changeEvents } = await getJson(`/flights/${flight.id}`);

    expect(changeEvents.at(-1)).toMatchObject({ field: "gate", value: "D8" });
  });
}
