/** Identifies the server to the feed and to METAR_URL. */
export const USER_AGENT = "Leylek/1.0 (independent flight status app)";
