export { common } from "./common";
export { flight } from "./flight";
export { flightList } from "./flightList";
export { phase } from "./phase";
export { placeAreas, places } from "./places";
