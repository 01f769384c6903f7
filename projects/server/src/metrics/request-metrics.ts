import { millisecondsInSecond } from "date-fns/constants";
import type { Request, RequestHandler } from "express";
import { Histogram, type Registry } from "prom-client";

const DURATION_BUCKETS_SECONDS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 5];

/** Returns a route pattern and no part of the URL, so that a client cannot add label values. */
function getRouteLabel(request: Request, mountPath: string | undefined): string {
  if (mountPath === undefined) return "unknown";
  const routePath = (request.route as { path: string } | undefined)?.path ?? "/*";
  return routePath === "/" ? mountPath : mountPath + routePath;
}

/** `mountPaths` are the paths of the app's routers. */
export function createRequestTimer(registry: Registry, mountPaths: string[]): RequestHandler {
  const durations = new Histogram({
    name: "leylek_http_request_duration_seconds",
    help: "Time from the arrival of a request to the end of its response.",
    labelNames: ["method", "route", "status"],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  return (request, response, next) => {
    const startedAtMs = performance.now();
    // request.baseUrl is unsuitable: Express resets it when a route throws.
    const mountPath = mountPaths.find((path) => request.url.startsWith(path));
    response.on("finish", () => {
      const route = getRouteLabel(request, mountPath);
      const labels = { method: request.method, route, status: response.statusCode };
      durations.observe(labels, (performance.now() - startedAtMs) / millisecondsInSecond);
    });
    next();
  };
}
