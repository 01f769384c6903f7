export { createTestDatabase } from "@leylek/launcher/database";
