import type { CodeshareRef, Flight } from "@leylek/shared";

/** The props that the layouts of FlightRow share. */
export interface FlightRowContentProps {
  flight: Flight;
  carrier: CodeshareRef;
  title: string;
  detail: string | undefined;
  note: string | undefined;
  isInCard: boolean;
}
