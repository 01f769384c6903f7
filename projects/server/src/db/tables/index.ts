import type { CoreTables } from "./core";

export type Tables = CoreTables;
