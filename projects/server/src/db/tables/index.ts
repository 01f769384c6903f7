import type { ContentTables } from "./content";
import type { CoreTables } from "./core";

export type Tables = CoreTables & ContentTables;
