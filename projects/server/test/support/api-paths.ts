export const DEPARTURES_PATH = "/flights?direction=departure&day=today";
