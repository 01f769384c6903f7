export * from "./airportTime";
export * from "./formatting";
