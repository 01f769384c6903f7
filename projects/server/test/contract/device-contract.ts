import { beforeAll, expect, it } from "vitest";

import { readError } from "../support/read-error";

const REGISTRATION = { token: "a1b2c3", platform: "ios", language: "en", alertTypes: ["gate"] };

export function defineDeviceContract({ sendRequest, getJson, createDeviceSender }) {
  let flights;
  beforeAll(async () => {
    ({ flights } = await getJson("/flights?direction=arrival&day=today"));
  });

  function putTag(sendAsDevice, { id, operatingFlightNumber }) {
    return sendAsDevice("PUT", `/device/tags/${id}`, { savedNumber: operatingFlightNumber });
  }

  async function registerDevice({ tagCount = 0 } = {}) {
    const sendAsDevice = createDeviceSender();
    await sendAsDevice("PUT", "/device", REGISTRATION);
    for (const flight of flights.slice(0, tagCount)) await putTag(sendAsDevice, flight);
    return sendAsDevice;
  }

  it.each(["ios", "android"])("registers a device on %s", async (platform) => {
    const response = await createDeviceSender()("PUT", "/device", { ...REGISTRATION, platform });

    expect(response.status).toBe(204);
  });

  it("rejects a bearer token that is not a UUID", async () => {
    const response = await createDeviceSender("device-1")("PUT", "/device", REGISTRATION);

    expect(await readError(response)).toMatchObject({ status: 401, code: "unauthorized" });
  });

  it.each([
    ["/device", "language", { ...REGISTRATION, language: "de" }],
    ["/device/tags/unknown", "savedNumber", {}],
  ])("answers an invalid PUT %s with a 400 that names %s", async (path, fieldName, body) => {
    expect(await readError(await createDeviceSender()("PUT", path, body))).toEqual({
      status: 400,
      code: "invalid_request",
      message: expect.stringContaining(fieldName),
    });
  });

  it("rejects a tag of an unregistered device", async () => {
    const response = await putTag(createDeviceSender(), flights[0]);

    expect(await readError(response)).toMatchObject({ status: 404, code: "device_not_registered" });
  });

  it("rejects a tag of a deleted device", async () => {
    const sendAsDevice = await registerDevice();
    await sendAsDevice("DELETE", "/device");

    const response = await putTag(sendAsDevice, flights[0]);

    expect(await readError(response)).toMatchObject({ code: "device_not_registered" });
  });

  it("rejects a tag for an unknown flight", async () => {
    const response = await putTag(await registerDevice(), { ...flights[0], id: "unknown" });

    expect(await readError(response)).toMatchObject({ status: 404, code: "flight_not_found" });
  });

  it("rejects the 21st tag", async () => {
    const response = await putTag(await registerDevice({ tagCount: 20 }), flights[20]);

    expect(await readError(response)).toMatchObject({ status: 409, code: "tag_limit_reached" });
  });

  it("accepts a repeated tag at the limit", async () => {
    const response = await putTag(await registerDevice({ tagCount: 20 }), flights[0]);

    expect(response.status).toBe(204);
  });

  it("accepts a new tag after one of 20 is deleted", async () => {
    const sendAsDevice = await registerDevice({ tagCount: 20 });
    await sendAsDevice("DELETE", `/device/tags/${flights[0].id}`);

    expect((await putTag(sendAsDevice, flights[20])).status).toBe(204);
  });

  it.each(["/device", "/device/tags/unknown"])(
    "answers DELETE %s with 204 for an unknown device",
    async (path) => {
      expect((await createDeviceSender()("DELETE", path)).status).toBe(204);
    },
  );

  it("allows a page on any origin to send Authorization", async () => {
    const { headers } = await sendRequest("/device", {
      method: "OPTIONS",
      headers: {
        Origin: "https://app.example",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
      },
    });

    expect(headers.get("Access-Control-Allow-Headers")).toBe("authorization");
  });
}
