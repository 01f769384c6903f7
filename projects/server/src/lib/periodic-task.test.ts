import { once } from "node:events";

import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createLogger } from "./logger";
import { startPeriodicTask } from "./periodic-task";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startTask(run, getDelayMs = () => 1000) {
  const logMessages = [];
  const logger = createLogger("error", { write: (line) => logMessages.push(JSON.parse(line).msg) });
  return { ...startPeriodicTask({ name: "sample task", logger, run, getDelayMs }), logMessages };
}

it("runs at once and again after each delay", async () => {
  const run = vi.fn();
  startTask(run);

  await vi.advanceTimersByTimeAsync(2999);

  expect(run).toHaveBeenCalledTimes(3);
});

it("starts no run while one is in progress", async () => {
  const run = vi.fn(() => new Promise(() => {}));
  startTask(run);

  await vi.advanceTimersByTimeAsync(5000);

  expect(run).toHaveBeenCalledTimes(1);
});

it("passes the number of consecutive failures to getDelayMs", async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  const getDelayMs = vi.fn(() => 1000);
  startTask(run, getDelayMs);

  await vi.advanceTimersByTimeAsync(2000);

  expect(getDelayMs.mock.calls).toEqual([[1], [2], [0]]);
});

it("logs a failed run", async () => {
  const task = startTask(() => Promise.reject(new Error()));

  await vi.advanceTimersByTimeAsync(0);

  expect(task.logMessages).toEqual(["sample task failed"]);
});

it("aborts the run in progress at stop and starts no other", async () => {
  const run = vi.fn((signal) => once(signal, "abort"));
  const task = startTask(run);

  await task.stop();
  await vi.advanceTimersByTimeAsync(5000);

  expect(run).toHaveBeenCalledTimes(1);
});
