import type { ApiResult } from "./api-result";

/** The version of a record that nobody has changed since it was created. */
export const INITIAL_VERSION = 1;

export interface SaveTarget {
  id: string;
  isNew: boolean;
}

export type SaveResult<Data> = ApiResult<Data> & {
  /** The record as it is stored, when an earlier attempt to save a new record had created it. */
  createdRecord?: Data;
};
