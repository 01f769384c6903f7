export * from "./flights";
export * from "./models";
export * from "./text";
export * from "./time";
