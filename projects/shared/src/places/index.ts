export * from "./labels";
export * from "./openingHours";
export * from "./placeFilter";
