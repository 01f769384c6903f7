export { startMetarSimulator } from "./metar-simulator";
