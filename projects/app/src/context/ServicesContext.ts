import type { AppDependencies, LocalDatabase } from "../dependencies";
import { createRequiredContext } from "./createRequiredContext";

/** The injected dependencies, with the database opened and migrated. */
interface Services extends AppDependencies {
  database: LocalDatabase;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
