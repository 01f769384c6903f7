import { MAX_IMPORT_BYTES, placeImportPreviewSchema } from "@leylek/shared/staff";
import { range } from "es-toolkit";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { beforeAll, describe, expect, it } from "vitest";

import { buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";

const { server, client, requestJson, requestError, getPublicEtag, getLatestAuditEntry } =
  await setUpStaffServer();

const buildCsv = (lines) => Buffer.from(["Name,Category,Zone", ...lines].join("\n"));

async function getApplyPath(file) {
  const preview = await requestJson("POST", "/place-import/preview", file);
  return `/place-import/apply?previewToken=${placeImportPreviewSchema.parse(preview).previewToken}`;
}

const importFile = async (file) => requestJson("POST", await getApplyPath(file), file);

async function exportFile(format) {
  const response = await client.sendRequest("GET", `/staff/place-export/${format}`);
  return Buffer.from(await response.arrayBuffer());
}

async function listPublicPlaces(name) {
  return (await server.getJson("/places")).places.filter((place) => place.name.en === name);
}

describe("an export", () => {
  const TEXTS = ["=1+1", "+90", "-2+3", "@SUM(A1)", "'Tis", "'=1", "007", "TRUE", "_x0041_", "<&>"];
  const HOURS = [
    null,
    { open: "00:00", close: "00:00" },
    ...Array(5).fill({ open: "18:00", close: "03:00" }),
  ];

  beforeAll(async () => {
    for (const text of TEXTS) {
      const input = buildPlaceInput({
        name: { en: text, tr: "" },
        description: { en: `Tea;${text}\n${text}`, tr: `${text}; "çay",\n\t☕ simit` },
        floor: -2,
        position: { x: -170.5, y: -0.01 },
        hours: HOURS,
        open24: false,
        isHidden: true,
      });
      await requestJson("POST", "/places", input);
    }
  });

  it.each(["csv", "xlsx"])("as %s changes nothing when it is imported", async (format) => {
    const previousEtag = await getPublicEtag("/places");
    const previousList = await requestJson("GET", "/places");

    await importFile(await exportFile(format));

    expect(await requestJson("GET", "/places")).toEqual(previousList);
    expect(await getPublicEtag("/places")).toBe(previousEtag);
  });

  it("changes nothing when it is imported without its ID column", async () => {
    const file = Buffer.from((await exportFile("csv")).toString().replace("ID", "Ignored"));

    expect(await importFile(file)).toMatchObject({ addedCount: 0, changedCount: 0 });
  });

  it.each([",", ";"])("as CSV has no formula when it is split at %j", async (delimiter) => {
    const cells = Papa.parse((await exportFile("csv")).toString(), {
      delimiter,
      newline: "\n",
    }).data.flat();

    expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
  });

  it("as XLSX has no formula", async () => {
    const parts = unzipSync(await exportFile("xlsx"));

    expect(strFromU8(parts["xl/worksheets/sheet1.xml"])).not.toMatch(/<f[ >]/);
  });

  it("is named with the date", async () => {
    const { headers } = await client.sendRequest("GET", "/staff/place-export/csv");

    expect(headers.get("content-disposition")).toContain("leylek-places-2027-01-09.csv");
  });
});

describe("an import", () => {
  it("changes nothing at its preview", async () => {
    await getApplyPath(buildCsv(["Previewed,coffee,plaza"]));

    expect(await listPublicPlaces("Previewed")).toEqual([]);
  });

  it("is served at once", async () => {
    await importFile(buildCsv(["Imported,Kahve,Plaza"]));

    expect(await listPublicPlaces("Imported")).toMatchObject([{ category: "coffee" }]);
  });

  it("is audited with the changed fields", async () => {
    await importFile(Buffer.from("ID,Floor\ngodiva,5"));

    expect(await getLatestAuditEntry()).toMatchObject({
      action: "import_update",
      entityId: "godiva",
      changedFields: ["floor"],
    });
  });

  it("makes a form that was opened before it outdated", async () => {
    const place = await requestJson("GET", "/places/godiva");

    await importFile(Buffer.from("ID,Floor\ngodiva,6"));

    expect((await requestError("PUT", "/places/godiva", place)).status).toBe(409);
  });

  it("rejects an exported row that would undo a later edit", async () => {
    const place = await requestJson("POST", "/places", buildPlaceInput({ floor: 1 }));
    const file = await exportFile("csv");
    await requestJson("PUT", `/places/${place.id}`, { ...place, floor: 2 });

    const { rows } = await requestJson("POST", "/place-import/preview", file);

    expect(rows).toMatchObject([
      { placeId: place.id, outcome: "rejected", errors: [{ column: "Version" }] },
    ]);
  });

  it("of the same new rows twice adds them once", async () => {
    const file = buildCsv(["Repeated,coffee,plaza", "Repeated,coffee,pier_a"]);
    await importFile(file);

    expect(await importFile(file)).toEqual({ addedCount: 0, changedCount: 0, unchangedCount: 2 });
  });

  it("applies no row when one is rejected", async () => {
    const file = buildCsv(["Valid,coffee,plaza", "Invalid,casino,plaza"]);

    const { code } = await requestError("POST", await getApplyPath(file), file);

    expect([code, await listPublicPlaces("Valid")]).toEqual(["rows_rejected", []]);
  });

  it("is refused when a place changed after the preview", async () => {
    const file = buildCsv(["Late,coffee,plaza"]);
    const applyPath = await getApplyPath(file);
    await requestJson("POST", "/places", buildPlaceInput());

    expect((await requestError("POST", applyPath, file)).status).toBe(409);
  });

  it("is refused for another file than the previewed one", async () => {
    const applyPath = await getApplyPath(buildCsv(["First,coffee,plaza"]));

    const { status } = await requestError("POST", applyPath, buildCsv(["Second,coffee,plaza"]));

    expect(status).toBe(409);
  });

  it("is refused over 5 MB", async () => {
    const file = Buffer.alloc(MAX_IMPORT_BYTES + 1);

    expect(await requestError("POST", "/place-import/preview", file)).toMatchObject({
      status: 413,
      message: "This file is larger than 5 MB. Choose a smaller one.",
    });
  });

  it("takes 5,000 rows", async () => {
    const file = buildCsv(range(5000).map((index) => `Unit ${index},books,plaza`));

    expect((await importFile(file)).addedCount).toBe(5000);
  });
});
