export * from "./alerts";
export * from "./flights";
export * from "./journey";
export * from "./models";
export * from "./places";
export * from "./terminal";
export * from "./text";
export * from "./time";
