import { type CodeshareRef, type Flight, getLocalizedText, toAirportIsoTime } from "@leylek/shared";
import type { Selectable } from "kysely";

import type { AirlineTable, FlightTable } from "../db/tables/flights";
import { getMediaUrl } from "../media/media-store";

/** The airport has one terminal. */
const TERMINAL = "main";

type TimeField = "scheduledTime" | "estimatedTime" | "updatedAt";

/** A row of the flights table, with its times in the API's format. */
export type StoredFlight = Omit<Selectable<FlightTable>, TimeField | "latestTime"> &
  Pick<Flight, TimeField | "actualTime">;

/** `previous` is undefined for a new flight. */
export interface FlightChange {
  previous: StoredFlight | undefined;
  current: StoredFlight;
}

export function toStoredFlight({ latestTime, ...row }: Selectable<FlightTable>): StoredFlight {
  return {
    ...row,
    scheduledTime: toAirportIsoTime(row.scheduledTime),
    estimatedTime: row.estimatedTime && toAirportIsoTime(row.estimatedTime),
    // The feed has no actual time.
    actualTime: null,
    updatedAt: toAirportIsoTime(row.updatedAt),
  };
}

export function toFlight(
  stored: StoredFlight,
  airlines: ReadonlyMap<string, Pick<AirlineTable, "name" | "logoFileName">>,
  publicUrl: string,
): Flight {
  function describeCarrier(carrierCode: string): Pick<CodeshareRef, "airlineName" | "logoUrl"> {
    const airline = airlines.get(carrierCode);
    if (!airline) throw new Error(`Flight ${stored.id} has unknown carrierCode ${carrierCode}`);
    return {
      airlineName: getLocalizedText(airline.name, "en"),
      logoUrl: getMediaUrl(publicUrl, airline.logoFileName),
    };
  }

  return {
    id: stored.id,
    direction: stored.direction,
    scope: stored.scope,
    operatingCarrierCode: stored.operatingCarrierCode,
    operatingFlightNumber: stored.operatingFlightNumber,
    ...describeCarrier(stored.operatingCarrierCode),
    codeshares: stored.codeshares.map((codeshare) => ({
      ...codeshare,
      ...describeCarrier(codeshare.carrierCode),
    })),
    airportCode: stored.airportCode,
    cityName: stored.cityName,
    countryCode: stored.countryCode,
    scheduledTime: stored.scheduledTime,
    estimatedTime: stored.estimatedTime,
    actualTime: stored.actualTime,
    status: stored.status,
    passengerInstruction: stored.passengerInstruction,
    terminal: TERMINAL,
    checkInCounters: stored.checkInCounters,
    gate: stored.gate,
    previousGate: stored.gate === null ? null : stored.previousGate,
    carousel: stored.carousel,
    previousCarousel: stored.carousel === null ? null : stored.previousCarousel,
    updatedAt: stored.updatedAt,
  };
}
