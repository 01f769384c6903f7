export * from "./coordinates";
export * from "./corridors";
export * from "./gates";
export * from "./layout";
export type { PierId } from "./piers";
export * from "./placeMarker";
export { formatSvgPath, type TerminalShape } from "./shapes";
export * from "./viewBox";
export * from "./zones";
