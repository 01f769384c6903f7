export * from "./alertChanges";
export * from "./alertMessage";
export * from "./alertPlan";
export * from "./pushedFlightState";
