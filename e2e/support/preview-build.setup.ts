import { test as setup } from "@playwright/test";

import { buildPreview } from "./preview-server";

setup("builds the app preview", () => buildPreview());
