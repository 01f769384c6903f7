import type {
  CodeshareRef,
  Direction,
  FlightChangeEvent,
  FlightStatus,
  LocalizedText,
  PassengerInstruction,
  Scope,
} from "@leylek/shared";
import type { ColumnType, GeneratedAlways, JSONColumnType } from "kysely";

export interface AirlineTable {
  /** The IATA code, or the ICAO code of a carrier that has none. */
  code: string;
  iataCode: string | null;
  icaoCode: string | null;
  name: LocalizedText;
  logoFileName: string;
  isMonogram: boolean;
  /** The icon that content/airlines.json names. */
  iconName: string | null;
  /** When true, content/airlines.json no longer applies to the airline. */
  isEditedByStaff: boolean;
  /** Starts at 1 and increases with each update. */
  version: number;
}

export interface FlightTable {
  id: string;
  direction: Direction;
  scope: Scope;
  operatingCarrierCode: string;
  operatingFlightNumber: string;
  codeshares: JSONColumnType<Pick<CodeshareRef, "carrierCode" | "flightNumber">[]>;
  airportCode: string;
  cityName: LocalizedText;
  countryCode: string | null;
  scheduledTime: ColumnType<Date, string, string>;
  estimatedTime: ColumnType<Date | null, string | null, string | null>;
  /** The later of the scheduled and the effective time. Retention counts from it. */
  latestTime: GeneratedAlways<Date>;
  status: FlightStatus;
  passengerInstruction: PassengerInstruction | null;
  checkInCounters: string | null;
  gate: string | null;
  /** Equals `gate`, and keeps its value while the feed gives no gate. */
  lastAssignedGate: string | null;
  previousGate: string | null;
  carousel: string | null;
  lastAssignedCarousel: string | null;
  previousCarousel: string | null;
  changeEvents: JSONColumnType<FlightChangeEvent[]>;
  /** False once the flight is too old for the flight lists. It can still be read by id. */
  isListed: boolean;
  revision: number;
  updatedAt: ColumnType<Date, string, string>;
}

interface FlightListTable {
  key: string;
  day: string;
  revision: number;
  /** The latest values of `revision`, oldest first. A delta can start from any of them. */
  knownRevisions: JSONColumnType<number[]>;
  /** The revision at which each flight left the list, by flight id. */
  removals: Record<string, number>;
  updatedAt: Date;
}

export interface FeedBoardTable {
  direction: Direction;
  scope: Scope;
  lastSuccessAt: Date | null;
  /** The time of the last read that returned a valid row. */
  lastRowAt: Date | null;
  lastError: string | null;
  lastErrorAt: Date | null;
}

export interface FeedAnomalyTable {
  kind: "skipped_row" | "unknown_remark";
  /** Empty when a skipped row has no valid flight number. */
  flightNumber: string;
  /** The validation error of a skipped row, or the text of an unknown remark. */
  detail: string;
  lastSeenAt: Date;
}

export interface FlightTables {
  airlines: AirlineTable;
  flights: FlightTable;
  flightLists: FlightListTable;
  feedBoards: FeedBoardTable;
  feedAnomalies: FeedAnomalyTable;
}
