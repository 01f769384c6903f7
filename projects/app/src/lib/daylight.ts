import { daysInYear, millisecondsInDay } from "date-fns/constants";

const RADIANS_PER_DEGREE = Math.PI / 180;
const AIRPORT_LATITUDE_RADIANS = 41.26 * RADIANS_PER_DEGREE;
const AIRPORT_LONGITUDE_RADIANS = 28.74 * RADIANS_PER_DEGREE;
const AXIAL_TILT_RADIANS = 23.44 * RADIANS_PER_DEGREE;
/** Noon UTC on a day of the June solstice. */
const REFERENCE_TIME_MS = Date.parse("2026-06-21T12:00:00Z");

/** True while the sun is below the airport's horizon, to within about 25 minutes. */
export function isNightAtAirport(now: Date): boolean {
  const elapsedDays = (now.getTime() - REFERENCE_TIME_MS) / millisecondsInDay;
  const declination = AXIAL_TILT_RADIANS * Math.cos((2 * Math.PI * elapsedDays) / daysInYear);
  const hourAngle = 2 * Math.PI * elapsedDays + AIRPORT_LONGITUDE_RADIANS;
  return Math.cos(hourAngle) < -Math.tan(AIRPORT_LATITUDE_RADIANS) * Math.tan(declination);
}
