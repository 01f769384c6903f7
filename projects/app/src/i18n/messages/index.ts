export { common } from "./common";
export { flight } from "./flight";
export { flightList } from "./flightList";
export { placeAreas, places } from "./places";
