import { expect, it } from "vitest";

import { startListener } from "./listener";

it("finishes a request in progress when the listener stops", async () => {
  const pendingResponse = Promise.withResolvers();
  const listener = await startListener(
    (_request, response) => pendingResponse.resolve(response),
    "127.0.0.1",
    0,
  );
  const clientResponse = fetch(`http://127.0.0.1:${listener.port}`);
  const serverResponse = await pendingResponse.promise;

  const listenerStop = listener.stop();
  serverResponse.setHeader("Connection", "close").end("finished");

  expect(await (await clientResponse).text()).toBe("finished");
  await listenerStop;
});
