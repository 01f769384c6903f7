import { buildFeedRow } from "@leylek/simulators/feed";
import { expect } from "@playwright/test";

import { chooseFile, openForm, saveForm } from "./support/page-actions";
import { staffTest as test } from "./support/portal-test";
import { buildImageFile } from "./support/test-files";
import { getFeedTime, publishFlight } from "./support/test-flights";

const SCRIPT_TEXT = "</script><script>alert(1)</script>";

test("serves an uploaded logo in place of the monogram", async ({
  page,
  backend,
  readPublicApi,
}) => {
  async function readLogoUrl() {
    const { airlines } = await readPublicApi("/airlines");
    return airlines.find(({ iataCode }) => iataCode === "XX")?.logoUrl;
  }
  await publishFlight(
    backend,
    buildFeedRow({ flightNumber: "XX0101", airlineCode: "XX", scheduledDatetime: getFeedTime(90) }),
  );
  await expect.poll(readLogoUrl).toBeDefined();
  const monogramUrl = await readLogoUrl();
  await openForm(page, "/portal/airlines/XX/edit");

  await chooseFile(page, "Replace the logo", await buildImageFile(256, 256));
  await page.getByText("Unsaved changes", { exact: true }).waitFor();
  await saveForm(page);

  expect(await readLogoUrl()).not.toBe(monogramUrl);
});

test("script in an airline's name stays text on the public flight page", async ({
  page,
  backend,
}) => {
  const row = buildFeedRow({
    flightNumber: "LH1301",
    airlineCode: "LH",
    scheduledDatetime: getFeedTime(90),
  });
  const flightPath = await publishFlight(backend, row);
  await openForm(page, "/portal/airlines/LH/edit");
  await page.getByLabel("Name (English)").fill(SCRIPT_TEXT);
  await saveForm(page);

  await page.goto(`/en/${flightPath}`);

  await expect(page.getByRole("main").getByText(SCRIPT_TEXT)).toBeVisible();
});
