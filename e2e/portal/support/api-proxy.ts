import { request as createRequest } from "node:http";

import { startListener } from "@leylek/fixtures/listener";

/** Sits between the web project and the server at `apiUrl`, so that a test can break that link. */
export async function startApiProxy(apiUrl) {
  let fault = null;

  const listener = await startListener((request, response) => {
    if (fault && request.url.match(fault.pathPattern)) {
      if (fault.kind === "unreachable") response.destroy();
      return;
    }
    const { method } = request;
    // On a loaded machine, a reused connection can time out just as a request is sent on it.
    const headers = { ...request.headers, connection: "close" };
    const upstreamRequest = createRequest(apiUrl + request.url, { method, headers, agent: false })
      .on("response", (upstreamResponse) =>
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        ),
      )
      .on("error", () => response.destroy());
    request.pipe(upstreamRequest);
  });

  return {
    ...listener,
    /** "unreachable" drops each matching request, and "unresponsive" never answers it. */
    setFault(kind, pathPattern = /./) {
      fault = { kind, pathPattern };
    },
    clearFault() {
      fault = null;
    },
  };
}
