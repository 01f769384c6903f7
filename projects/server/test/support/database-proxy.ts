import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

const DEFAULT_POSTGRES_PORT = 5432;

/** A `host` parameter names the directory of a Unix socket. */
function getConnectOptions(url) {
  const port = Number(url.port) || DEFAULT_POSTGRES_PORT;
  const socketDirectory = url.searchParams.get("host");
  if (socketDirectory) return { path: `${socketDirectory}/.s.PGSQL.${port}` };
  return { host: url.hostname, port };
}

/** A TCP proxy for the database at `databaseUrl`. Connect to `url` to be subject to its faults. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = getConnectOptions(url);
  const sockets = new Set();
  let isAccepting = true;
  let refusalCount = 0;

  const server = createServer((clientSocket) => {
    if (!isAccepting) {
      refusalCount += 1;
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    sockets.add(clientSocket).add(databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => {
      sockets.delete(clientSocket);
      sockets.delete(databaseSocket);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete("host");

  /** Closes the open connections and refuses new ones. */
  function closeConnections() {
    isAccepting = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    closeConnections,
    /** Stops forwarding on the open connections without closing them, and refuses new ones. */
    stallConnections() {
      isAccepting = false;
      for (const socket of sockets) socket.unpipe();
    },
    getRefusalCount: () => refusalCount,
    acceptConnections() {
      isAccepting = true;
    },
    async stop() {
      closeConnections();
      await once(server.close(), "close");
    },
  };
}
