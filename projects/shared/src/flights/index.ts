export * from "./flightTiming";
