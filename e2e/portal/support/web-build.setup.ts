import { test as setup } from "@playwright/test";

import { buildWeb } from "./web-server";

setup("builds the web project", () => buildWeb());
