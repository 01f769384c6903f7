import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { SetupError } from "./setup-error";

/** Listens on `port`, closes it again and returns its number. Port 0 selects a free one. */
async function probePort(port: number, host: string): Promise<number> {
  const server = createServer();
  await once(server.listen(port, host), "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0, "127.0.0.1");
}

/** @throws SetupError when one of `ports` cannot be listened on. */
export async function checkPorts(ports: number[], host: string): Promise<void> {
  for (const port of ports) {
    await probePort(port, host).catch((error: unknown) => {
      throw new SetupError(
        `Port ${port} is not available: ${(error as Error).message}\n` +
          "Stop the program that uses it, or set DEV_PORT_OFFSET in .env (10, for example) to move every port.",
      );
    });
  }
}
