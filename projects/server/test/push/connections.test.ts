import { once } from "node:events";
import { createServer } from "node:http2";

import { findFreePort } from "@leylek/launcher/ports";
import { describe, expect, it, onTestFinished } from "vitest";

import { createHttp2Client } from "../../src/push/http2-client";
import { createHttp2Thread } from "../../src/push/http2-thread";
import { startSender } from "../support/push-senders";

function sendBurst(sendMessage, messageCount) {
  return Promise.all(Array.from({ length: messageCount }, (_, index) => sendMessage(`t${index}`)));
}

describe.each([
  ["ios", "APNS_ORIGIN"],
  ["android", "FCM_ORIGIN"],
])("the %s sender", (platform, originVariable) => {
  it("keeps its connection open between messages", async () => {
    const { sendMessage, service } = await startSender(platform);

    await sendMessage();
    await sendMessage();

    expect(service.getConnectionCount()).toBe(1);
  });

  it("delivers each message of a cold burst once", async () => {
    const { sendMessage, simulator } = await startSender(platform);

    const outcomes = await sendBurst(sendMessage, 500);

    expect(outcomes).toEqual(new Array(500).fill({ type: "accepted" }));
    expect(simulator.messages).toHaveLength(500);
  });

  it.each(["goaway", "refused_stream"])("reconnects and sends again after %s", async (reply) => {
    const { sendMessage, service } = await startSender(platform);
    service.scriptReply(reply, { count: 1 });

    expect(await sendMessage()).toEqual({ type: "accepted" });
    expect(service.getConnectionCount()).toBe(2);
  });

  it("loses no message of a burst that a GOAWAY interrupts", async () => {
    const { sendMessage, service } = await startSender(platform);
    service.scriptReply("goaway", { token: "t50", count: 1 });

    expect(await sendBurst(sendMessage, 500)).toEqual(new Array(500).fill({ type: "accepted" }));
  });

  it("asks for a retry when the service is unreachable", async () => {
    const origin = `http://127.0.0.1:${await findFreePort()}`;
    const { sendMessage } = await startSender(platform, { [originVariable]: origin });

    expect(await sendMessage()).toMatchObject({ type: "retryable", reason: "ECONNREFUSED" });
  });
});

it("ends a request that gets no reply after the timeout", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  const client = createHttp2Client(`http://127.0.0.1:${server.address().port}`, 200);

  await expect(client.postRequest({ path: "/", headers: {}, body: "{}" })).rejects.toThrow(
    "within 200 ms",
  );
});

it("returns a reply from the thread while another request is unanswered", async () => {
  const server = createServer((request, response) => request.url === "/answered" && response.end());
  onTestFinished(() => void server.close());
  await once(server.listen(0, "127.0.0.1"), "listening");
  const thread = createHttp2Thread();
  onTestFinished(thread.stop);
  const client = thread.createClient(`http://127.0.0.1:${server.address().port}`);
  const settledPaths = [];

  for (const path of ["/unanswered", "/answered"]) {
    const recordPath = () => settledPaths.push(path);
    client.postRequest({ path, headers: {}, body: "{}" }).then(recordPath, recordPath);
  }

  await expect.poll(() => settledPaths).toEqual(["/answered"]);
});
