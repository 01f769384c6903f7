import { randomBytes, randomUUID } from "node:crypto";

/** A phone that calls the device routes of `server` and receives from the simulator `push`. */
export function createTestDevice(server, push, overrides = {}) {
  const id = randomUUID();
  const registration = {
    token: randomBytes(32).toString("hex"),
    platform: "ios",
    language: "en",
    alertTypes: ["status", "gate", "time", "carousel"],
    ...overrides,
  };

  function sendRequest(method, path, body) {
    const headers = { authorization: `Bearer ${id}`, "content-type": "application/json" };
    return server.sendRequest(path, { method, headers, body: JSON.stringify(body) });
  }

  const isOwnPush = ({ token }) => token === registration.token;
  const listMessages = () => push.messages.filter(isOwnPush);

  return {
    id,
    token: registration.token,
    /** `changes` also apply to later calls. */
    registerDevice: (changes) =>
      sendRequest("PUT", "/device", Object.assign(registration, changes)),
    unregisterDevice: () => sendRequest("DELETE", "/device"),
    addTag: (flight, body) =>
      sendRequest("PUT", `/device/tags/${flight.id}`, {
        savedNumber: flight.flightNumber,
        ...body,
      }),
    removeTag: (flight) => sendRequest("DELETE", `/device/tags/${flight.id}`),
    listMessages,
    /** Returns the first change of each accepted message, such as "New gate F7 (was A11)". */
    listLeadingChanges: () => listMessages().map(({ body }) => body.split(" · ")[0]),
    countAttempts: () => push[registration.platform].attempts.filter(isOwnPush).length,
  };
}
