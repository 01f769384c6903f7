import type { MessagePort, Worker } from "node:worker_threads";

import type { ChannelOptions } from "birpc";

/** The messages of one event loop iteration cross together, which wakes the other thread once. */
export function createThreadChannel(port: Worker | MessagePort): ChannelOptions {
  const pendingMessages: unknown[] = [];

  function flushMessages(): void {
    port.postMessage(pendingMessages.splice(0));
  }

  return {
    post(message) {
      if (pendingMessages.length === 0) setImmediate(flushMessages);
      pendingMessages.push(message);
    },
    on(handleMessage) {
      port.on("message", (messages: unknown[]) => {
        for (const message of messages) handleMessage(message);
      });
    },
  };
}
