import { type ConditionCode, toAirportIsoTime, type Weather } from "@leylek/shared";
import { startOfMinute } from "date-fns/startOfMinute";
import {
  CloudQuantity,
  Descriptive,
  type IMetar,
  type IMetarDated,
  Intensity,
  type IWeatherCondition,
  ParseError,
  parseMetar,
  Phenomenon,
} from "metar-taf-parser";

/** A report from its station and time groups to the end of the line. */
const REPORT_PATTERN = /\b[A-Z][A-Z\d]{3} \d{6}Z [^=\r\n]*/;

/** METAR weather codes by condition. The first entry with a reported code decides. */
const WEATHER_CODES: [ConditionCode, string[]][] = [
  ["thunderstorm", ["TS", "FC"]],
  ["hail", ["GR", "GS", "PL"]],
  ["snow", ["SN", "SG"]],
  ["rain", ["RA", "UP"]],
  ["drizzle", ["DZ"]],
  ["fog", ["FG"]],
  ["haze", ["BR", "HZ", "FU", "DU", "SA", "DS", "SS", "VA"]],
];

export type Observation = Omit<Weather, "updatedAt">;

/** Excludes weather that is only near the airport, and lying snow that drifts along the ground. */
function isPresentWeather({ intensity, descriptive, phenomenons }: IWeatherCondition): boolean {
  const isDriftingSnow =
    descriptive === Descriptive.DRIFTING && phenomenons.includes(Phenomenon.SNOW);
  return intensity !== Intensity.IN_VICINITY && !isDriftingSnow;
}

function getSkyCondition({ clouds, verticalVisibility }: IMetar): ConditionCode {
  const quantities = new Set(clouds.map(({ quantity }) => quantity));
  const hasCeiling = quantities.has(CloudQuantity.BKN) || quantities.has(CloudQuantity.OVC);
  if (hasCeiling || verticalVisibility !== undefined) return "cloudy";
  const hasClouds = quantities.has(CloudQuantity.FEW) || quantities.has(CloudQuantity.SCT);
  return hasClouds ? "partly_cloudy" : "clear";
}

function getConditionCode(report: IMetar): ConditionCode {
  const reportedCodes = new Set<string | undefined>(
    report.weatherConditions
      .filter(isPresentWeather)
      .flatMap(({ descriptive, phenomenons }) => [descriptive, ...phenomenons]),
  );
  const entry = WEATHER_CODES.find(([, codes]) => codes.some((code) => reportedCodes.has(code)));
  return entry?.[0] ?? getSkyCondition(report);
}

function parseReport(metar: string, receivedAt: Date): IMetarDated | null {
  try {
    // The parser copies the seconds of `issued` into the observation time.
    return parseMetar(metar, { issued: startOfMinute(receivedAt) });
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

/** Returns the first report in `text` without any heading, or "" when `text` holds none. */
export function extractMetar(text: string): string {
  return REPORT_PATTERN.exec(text)?.[0].trim() ?? "";
}

/**
 * Returns null when `metar` is unparsable or has no temperature. A METAR names only the day of the
 * month, so the observation is placed in the month that is nearest to `receivedAt`.
 */
export function parseObservation(metar: string, receivedAt: Date): Observation | null {
  const report = parseReport(metar, receivedAt);
  if (report?.temperature === undefined) return null;
  return {
    // "M00" is parsed as -0.
    tempC: report.temperature || 0,
    conditionCode: getConditionCode(report),
    observedAt: toAirportIsoTime(report.issued),
  };
}
