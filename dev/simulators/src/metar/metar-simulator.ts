import type { IncomingHttpHeaders } from "node:http";

import { type Listener, type ListenOptions, startListener } from "@leylek/fixtures/listener";
import { millisecondsInMinute } from "date-fns/constants";
import express from "express";

// LTFM issues a report at 20 and 50 minutes past each hour.
const REPORT_INTERVAL_MS = 30 * millisecondsInMinute;
const REPORT_OFFSET_MS = 20 * millisecondsInMinute;

interface MetarResponse {
  status?: number;
  body: string;
}

interface MetarSimulatorOptions extends ListenOptions {
  clock?: { getNow: () => Date };
}

interface MetarSimulator extends Listener {
  /** The value for METAR_URL. */
  url: string;
  requests: { headers: IncomingHttpHeaders }[];
  /** Null restores the generated report. */
  setResponse: (response: MetarResponse | null) => void;
}

/** Returns the latest report at `now`: 14 °C with scattered clouds. */
function generateMetar(now: Date): string {
  const reportAgeMs = (now.getTime() - REPORT_OFFSET_MS) % REPORT_INTERVAL_MS;
  const issuedAt = new Date(now.getTime() - reportAgeMs).toISOString();
  const dayAndTime = issuedAt.slice(8, 16).replace(/\D/g, "");
  return `METAR LTFM ${dayAndTime}Z 03012KT 9999 SCT030 14/08 Q1018 NOSIG RMK RWY17L 03011KT\n`;
}

export async function startMetarSimulator(
  options: MetarSimulatorOptions = {},
): Promise<MetarSimulator> {
  const requests: MetarSimulator["requests"] = [];
  let scriptedResponse: MetarResponse | null = null;

  const app = express().get("/metar", (request, response) => {
    requests.push({ headers: request.headers });
    const now = options.clock?.getNow() ?? new Date();
    response
      .status(scriptedResponse?.status ?? 200)
      .type("text")
      .send(scriptedResponse?.body ?? generateMetar(now));
  });

  const listener = await startListener(app, options);
  return {
    ...listener,
    url: `${listener.url}/metar`,
    requests,
    setResponse(response) {
      scriptedResponse = response;
    },
  };
}
