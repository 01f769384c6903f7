export * from "./adState";
