import { fileURLToPath } from "node:url";

// This module and the bundles in dist/ are at the same depth, so one relative path serves both.
export const CONTENT_DIRECTORY = fileURLToPath(new URL("../content", import.meta.url));
