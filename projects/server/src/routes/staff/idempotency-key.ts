import { randomUUID } from "node:crypto";

import { IDEMPOTENCY_KEY_HEADER } from "@leylek/shared/staff";
import type { Request } from "express";
import * as z from "zod";

import { parseInput } from "../../http/parse-input";

const headersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.uuid().optional() });

/** The idempotency key becomes the id, so the primary key stops a retry from adding a duplicate. */
export function getNewRecordId({ headers }: Request): string {
  return parseInput(headersSchema, headers)[IDEMPOTENCY_KEY_HEADER] ?? randomUUID();
}
