import { millisecondsInSecond } from "date-fns/constants";

import type { ServerContext } from "../context";
import { startExclusiveTask } from "../db/exclusive-task";
import { ingestFeedRead, type OnFlightsChanged } from "../flights/flight-ingest";
import { applyFlightRetention } from "../flights/flight-retention";
import type { StoredFlight } from "../flights/stored-flight";
import { type BackgroundTask, startPeriodicTask } from "../lib/periodic-task";
import { type BoardRead, isFlightCovered, readBoard, type ReadRequest } from "./board-reader";
import { createBoardSchedule } from "./board-schedule";
import { BOARDS, isOnBoard } from "./boards";
import { recordBoardRead } from "./read-recording";

/** Returns a function that reads the boards that are due and stores the result. */
export function createFeedPoll(
  context: ServerContext,
  onFlightsChanged: OnFlightsChanged,
): (signal: AbortSignal) => Promise<void> {
  const { config, logger, clock, database } = context;
  const pollIntervalMs = config.FEED_POLL_INTERVAL_SECONDS * millisecondsInSecond;
  const schedules = new Map(BOARDS.map((board) => [board, createBoardSchedule(pollIntervalMs)]));

  /** Returns the flights that the read may have retimed but does not cover. */
  async function readAndStoreBoards(
    requests: ReadRequest[],
    signal: AbortSignal,
  ): Promise<StoredFlight[]> {
    const reads = await Promise.all(requests.map((request) => readBoard(context, request, signal)));
    for (const read of reads) schedules.get(read.board)?.recordRead(read);
    signal.throwIfAborted();
    return storeReads(reads);
  }

  function storeReads(reads: BoardRead[]): Promise<StoredFlight[]> {
    const now = clock.getNow();
    const feedRead = {
      rows: reads.flatMap((read) => read.rows),
      coversFlight: (flight: StoredFlight) => reads.some((read) => isFlightCovered(read, flight)),
    };
    return database.transaction().execute(async (transaction) => {
      const result = await ingestFeedRead(transaction, feedRead, now, onFlightsChanged);
      await applyFlightRetention(transaction, now);
      for (const read of reads) await recordBoardRead(transaction, logger, read);
      return result.undecidedFlights;
    });
  }

  return async (signal) => {
    const dueRequests = [...schedules].flatMap(([board, schedule]) => {
      const plan = schedule.planRead(clock.getNow());
      return plan === "none" ? [] : { board, isFull: plan === "full" };
    });
    const undecidedFlights = await readAndStoreBoards(dueRequests, signal);

    const decidingRequests = [...schedules].flatMap(([board, schedule]) => {
      const flightsToCover = undecidedFlights.filter((flight) => isOnBoard(flight, board));
      const isNeeded = flightsToCover.length > 0 && !schedule.isBackingOff();
      return isNeeded ? { board, isFull: true, flightsToCover } : [];
    });
    if (decidingRequests.length > 0) await readAndStoreBoards(decidingRequests, signal);
  };
}

/** Of the processes that share a database, one at a time polls the feed. */
export function startFeedPoller(
  context: ServerContext,
  onFlightsChanged: OnFlightsChanged,
): BackgroundTask {
  return startExclusiveTask(context, "feed poller", () =>
    startPeriodicTask({
      name: "feed poll",
      logger: context.logger,
      run: createFeedPoll(context, onFlightsChanged),
      getDelayMs: () => context.config.FEED_POLL_INTERVAL_SECONDS * millisecondsInSecond,
    }),
  );
}
