import { type ListenOptions, startListener } from "@leylek/fixtures/listener";
import express, { type ErrorRequestHandler } from "express";
import * as z from "zod";

import { getStartTime, selectBoardPage, sendBoardPage } from "./board-page";
import { type BoardRequest, parseBoardRequest } from "./board-request";
import { createControlRouter } from "./control-routes";
import { type FeedFailure, isRequestAffected, sendFailure } from "./feed-failure";
import type { WireRow } from "./feed-row";
import type { GeneratorOptions } from "./generator/day-plan";
import { createGeneratedRowSource } from "./generator/generated-rows";
import { createRowStore, FlightNotFoundError, type RowStore } from "./row-store";

const BOARD_PATH = "/umbraco/api/FlightInfo/GetFlightStatusBoard";
const MAX_LOGGED_REQUEST_COUNT = 10_000;

export interface FeedContent extends GeneratorOptions {
  /** The rows to serve. Without them, the simulator generates the rows of any date. */
  rows?: WireRow[];
}

interface FeedSimulatorOptions extends FeedContent, ListenOptions {
  clock: { getNow: () => Date };
}

export interface FeedSimulator extends Omit<RowStore, "listRows"> {
  /** The value for FEED_URL. */
  url: string;
  controlUrl: string;
  /** The valid board requests, oldest first. */
  requests: BoardRequest[];
  /** Null restores normal service. */
  setFailure: (failure: FeedFailure | null) => void;
  stop: () => Promise<void>;
}

const rejectInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else if (error instanceof FlightNotFoundError)
    response.status(404).json({ error: error.message });
  else next(error);
};

/** Starts a server that speaks the wire format of Istanbul Airport's flight board. */
export async function startFeedSimulator(options: FeedSimulatorOptions): Promise<FeedSimulator> {
  const { clock, rows } = options;
  const rowStore = createRowStore(createGeneratedRowSource(clock.getNow, options), clock.getNow);
  if (rows) rowStore.setRows(rows);
  const requests: BoardRequest[] = [];
  let failure: FeedFailure | null = null;

  function setFailure(nextFailure: FeedFailure | null): void {
    failure = nextFailure;
  }

  const app = express();
  app.post(BOARD_PATH, express.urlencoded(), (httpRequest, response) => {
    const request = parseBoardRequest(httpRequest);
    requests.push(request);
    if (requests.length > MAX_LOGGED_REQUEST_COUNT) requests.shift();

    const startTime = getStartTime(request, clock.getNow());
    const page = selectBoardPage(rowStore.listRows(startTime.slice(0, 10)), request, startTime);
    if (failure && isRequestAffected(failure, request))
      sendFailure(response, failure, request, page);
    else sendBoardPage(response, page);
  });
  app.use("/control", createControlRouter(rowStore, setFailure));
  app.use(rejectInvalidRequest);

  const { url, stop } = await startListener(app, options);
  return {
    ...rowStore,
    url: url + BOARD_PATH,
    controlUrl: `${url}/control`,
    requests,
    setFailure,
    stop,
  };
}
