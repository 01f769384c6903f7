import { request as createRequest } from "node:http";

import { startListener } from "@leylek/fixtures/listener";

/** Sits between the web project and the server at `apiUrl`, so that a test can break that link. */
export async function startApiProxy(apiUrl) {
  let fault = null;

  const listener = await startListener((request, response) => {
    const faultKind = fault?.pathPattern.test(request.url) ? fault.kind : null;
    if (faultKind === "unresponsive") return;
    if (faultKind === "unreachable") {
      response.destroy();
      return;
    }
    const { method } = request;
    // On a loaded machine, a reused connection can time out just as a request is sent on it.
    const headers = { ...request.headers, connection: "close" };
    const upstreamRequest = createRequest(apiUrl + request.url, { method, headers, agent: false })
      .on("response", (upstreamResponse) => {
        if (faultKind === "response-lost") {
          upstreamResponse.resume();
          response.destroy();
          return;
        }
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        );
      })
      .on("error", () => response.destroy());
    request.pipe(upstreamRequest);
  });

  return {
    ...listener,
    /**
     * "unreachable" drops each matching request, "unresponsive" never answers it, and
     * "response-lost" forwards it and drops its response.
     */
    setFault(kind, pathPattern = /./) {
      fault = { kind, pathPattern };
    },
    clearFault() {
      fault = null;
    },
  };
}
