import { buildArrival, buildCodeshare, buildFlight, toIsoTime } from "@leylek/fixtures/factories";

/** Flight detail's subtitle once the flight and the translated airline names have loaded. */
export const LOADED_SUBTITLE =
  /Jan\s· Turkish Airlines$|(Jan|Cts|Paz)\s· (Türk Hava Yolları|Lufthansa|IndiGo)$/;

export const TO_LONDON = {
  operatingFlightNumber: "TK1985",
  airportCode: "LHR",
  cityName: { en: "London", tr: "Londra" },
  countryCode: "GB",
};

const AT_GATE = { status: "on_time", checkInCounters: "F-H", gate: "F7" };
const LANDED = { scheduledTime: toIsoTime("13:05"), estimatedTime: toIsoTime("13:27") };

const FLIGHTS_BY_ID = {
  upcoming: buildFlight({ scheduledTime: toIsoTime("14:50", "2027-01-10") }),
  night: buildFlight({ scheduledTime: toIsoTime("00:40", "2027-01-10") }),
  "check-in": buildFlight({
    scheduledTime: toIsoTime("16:50"),
    estimatedTime: toIsoTime("17:35"),
    status: "delayed",
    passengerInstruction: "check_in_open",
    checkInCounters: "F-H",
  }),
  "awaiting-gate": buildFlight({ ...AT_GATE, gate: null }),
  gate: buildFlight({ ...AT_GATE, scheduledTime: toIsoTime("15:30"), gate: "A7" }),
  "gate-changed": buildFlight({
    ...AT_GATE,
    passengerInstruction: "go_to_gate",
    previousGate: "A11",
    codeshares: [
      buildCodeshare({ carrierCode: "6E", flightNumber: "6E4015" }),
      buildCodeshare({ carrierCode: "AV", flightNumber: "AV6629" }),
    ],
  }),
  boarding: buildFlight({
    operatingFlightNumber: "TK2170",
    scope: "domestic",
    airportCode: "ESB",
    cityName: { en: "Ankara", tr: "Ankara" },
    countryCode: "TR",
    scheduledTime: toIsoTime("14:25"),
    status: "boarding",
    checkInCounters: "D-E",
    gate: "G10B",
  }),
  "last-call": buildFlight({
    ...AT_GATE,
    scheduledTime: toIsoTime("14:10"),
    status: "boarding",
    passengerInstruction: "last_call",
    gate: "D19",
  }),
  "gate-closed": buildFlight({
    ...AT_GATE,
    scheduledTime: toIsoTime("14:00"),
    status: "gate_closed",
  }),
  departed: buildFlight({ ...AT_GATE, scheduledTime: toIsoTime("13:30"), status: "departed" }),
  cancelled: buildFlight({ ...TO_LONDON, status: "cancelled" }),
  "long-delay": buildFlight({
    ...TO_LONDON,
    operatingFlightNumber: "TK1987",
    scheduledTime: toIsoTime("22:50"),
    estimatedTime: toIsoTime("01:20", "2027-01-10"),
    status: "delayed",
  }),
  "long-delay-with-gate": buildFlight({
    ...TO_LONDON,
    ...AT_GATE,
    operatingFlightNumber: "TK1983",
    estimatedTime: toIsoTime("21:45"),
    status: "delayed",
  }),
  "no-recent-update": buildFlight({ scheduledTime: toIsoTime("08:15") }),
  expected: buildArrival({ status: "on_time" }),
  approaching: buildArrival({ status: "on_time", scheduledTime: toIsoTime("14:05") }),
  landed: buildArrival({ ...LANDED, status: "landed" }),
  carousel: buildArrival({ ...LANDED, status: "baggage", carousel: "18A" }),
  diverted: buildArrival({ scheduledTime: toIsoTime("14:05"), status: "diverted" }),
};

/** One flight for each look of the phase card at 13:52. Its id names its screenshots. */
export const PHASE_FLIGHTS = Object.entries(FLIGHTS_BY_ID).map(([id, flight]) => ({
  ...flight,
  id,
}));
