import { randomUUID } from "node:crypto";

/** `getUrl` is a function because the server starts after the tests are defined. */
export function createApiClient(getUrl) {
  const sendRequest = (path, init) => fetch(getUrl() + path, init);
  const getJson = async (path) => (await sendRequest(path)).json();

  /** Returns a function that sends the requests of one device. */
  function createDeviceSender(deviceId = randomUUID()) {
    const headers = { Authorization: `Bearer ${deviceId}`, "Content-Type": "application/json" };
    return (method, path, body) =>
      sendRequest(path, { method, headers, body: JSON.stringify(body) });
  }

  return { sendRequest, getJson, createDeviceSender };
}
