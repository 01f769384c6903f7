import type { AlertTables } from "./alerts";
import type { ContentTables } from "./content";
import type { CoreTables } from "./core";
import type { FlightTables } from "./flights";
import type { StaffTables } from "./staff";

export type Tables = CoreTables & FlightTables & AlertTables & ContentTables & StaffTables;
