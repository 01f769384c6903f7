export * from "./savedFlight";
export * from "./savedFlightListing";
