export * from "./carriers";
export * from "./flightListing";
export * from "./flightNumber";
export * from "./flightSearch";
export * from "./flightSearchIndex";
export * from "./flightStatus";
export * from "./flightText";
export * from "./flightTiming";
