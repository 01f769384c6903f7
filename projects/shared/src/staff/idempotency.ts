/**
 * An optional UUID on the POST of a new record. A repeated key creates nothing: the response has
 * the status 200 instead of 201, and the record as it is stored.
 */
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
