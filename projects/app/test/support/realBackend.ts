import { fork } from "node:child_process";
import { once } from "node:events";

/**
 * Starts the real server, on a temporary database, between the feed and push simulators. The feed
 * has TK0001 at gate A11. They run in a child process, since the Jest presets cannot load them.
 */
export async function startRealBackend() {
  const child = fork(require.resolve("@leylek/launcher/backend-process"), {
    execArgv: ["--import", "tsx"],
  });
  const exit = once(child, "exit");

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, "message"), exit]);
    if (child.exitCode !== null) throw new Error(`The backend exited with code ${child.exitCode}`);
    return message;
  }

  const { url } = await receiveMessage();
  return {
    url,
    /** Changes the feed's row and resolves with the next message that a push service accepts. */
    changeFlight(rowChanges) {
      child.send(rowChanges);
      return receiveMessage();
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}
