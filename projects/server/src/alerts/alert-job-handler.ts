import { chunk } from "es-toolkit";
import pLimit from "p-limit";

import { deliverBatch, type DeliveryContext } from "./alert-delivery";
import type { AlertJobHandler } from "./alert-queue";
import { listTagIds } from "./delivery-store";

// Enough to keep the sender busy while a batch is read or stored. After a crash, only messages of
// the batches in progress are sent again.
const TAG_BATCH_SIZE = 100;
const MAX_CONCURRENT_BATCH_COUNT = 6;

/** Returns the job handler of one platform. Its concurrent calls share one limit on batches. */
export function createAlertJobHandler(context: DeliveryContext): AlertJobHandler {
  const limitAllBatches = pLimit(MAX_CONCURRENT_BATCH_COUNT);

  return async (flightIds, signal) => {
    // Queueing few batches at a time lets another flight's alerts pass a large fan-out.
    const limitOwnBatches = pLimit(MAX_CONCURRENT_BATCH_COUNT);
    async function deliverBatchUnlessAborted(tagIds: number[]): Promise<void> {
      signal.throwIfAborted();
      await deliverBatch(context, tagIds);
    }

    const tagIds = await listTagIds(context.database, context.platform, flightIds);
    // The job must stay active until every batch has ended, also when one of them fails.
    const results = await Promise.allSettled(
      chunk(tagIds, TAG_BATCH_SIZE).map((batch) =>
        limitOwnBatches(() => limitAllBatches(deliverBatchUnlessAborted, batch)),
      ),
    );
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) throw rejection.reason;
  };
}
