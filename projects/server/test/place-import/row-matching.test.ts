import { expect, it } from "vitest";

import { planFile } from "../support/place-sheets";
import { buildStoredPlace } from "../support/stored-content";

const CHAIN_NAME = { en: "Simit Sarayı", tr: "Simit Sarayı" };
const PHARMACY = buildStoredPlace({
  id: "pharmacy",
  name: { en: "Pharmacy", tr: "Eczane" },
  floor: 2,
  nearestGate: "F7",
  position: { x: 400, y: -300 },
  featuredRank: 1,
  photoKeys: ["shop-pharmacy"],
});
const PLACES = [
  PHARMACY,
  buildStoredPlace({ id: "simit-a", name: CHAIN_NAME, zone: "pier_a", nearestGate: "A1" }),
  buildStoredPlace({ id: "simit-f1", name: CHAIN_NAME, zone: "pier_f", nearestGate: "F1" }),
  buildStoredPlace({ id: "simit-f9", name: CHAIN_NAME, zone: "pier_f", nearestGate: "F9" }),
];

const planLines = (...lines) => planFile(lines.join("\n"), PLACES);

it.each([
  ["ID", "SIMIT-A", "simit-a"],
  ["Name", "ECZANE", "pharmacy"],
  ["Name,Zone", "SİMİT SARAYI,Pier A", "simit-a"],
  ["Name,Zone,Gate", "Simit Sarayi,Pier F,F9", "simit-f9"],
])("matches the %s %j to %s", async (headers, cells, placeId) => {
  const { rows } = await planLines(`${headers},Floor`, `${cells},5`);

  expect(rows).toMatchObject([{ outcome: "changed", placeId }]);
});

it("leaves the fields without a column as they are", async () => {
  const { places } = await planLines("Name,Floor", "PHARMACY,5");

  expect(places).toEqual([{ ...PHARMACY, floor: 5 }]);
});

it("previews a change by column, with both values", async () => {
  const { rows } = await planLines("Name,Floor,Gate", "Pharmacy,5,F7");

  expect(rows[0].changes).toEqual([{ column: "Floor", previousValue: "2", value: "5" }]);
});

it("keeps a field for an empty cell in a row without an ID", async () => {
  expect(await planLines("Name,Gate", "Pharmacy,")).toMatchObject({ unchangedCount: 1, rows: [] });
});

it("clears a field for an empty cell in a row with an ID", async () => {
  expect((await planLines("ID,Gate", "pharmacy,")).places).toMatchObject([{ nearestGate: null }]);
});

it.each([
  ["the stored version", "pharmacy,5,1", { changedCount: 1 }],
  ["no version", "pharmacy,5,", { changedCount: 1 }],
  ["another version", "pharmacy,5,7", { rejectedCount: 1 }],
  ["another version and the stored values", "pharmacy,2,7", { unchangedCount: 1 }],
])("counts a row with %s (%s) as %j", async (_description, line, expectedCounts) => {
  expect(await planLines("ID,Floor,Version", line)).toMatchObject(expectedCounts);
});

it("adds an outlet of a chain in another zone", async () => {
  const plan = await planLines("Name,Category,Zone", "Simit Sarayı,bakery,Pier B");

  expect(plan).toMatchObject({ addedCount: 1, changedCount: 0 });
});

it.each([
  ["one outlet", "Pier A,A7"],
  ["two outlets", "Pier F,F7"],
])("adds an outlet at another gate of a zone with %s", async (_description, location) => {
  const plan = await planLines("Name,Category,Zone,Gate", `Simit Sarayı,bakery,${location}`);

  expect(plan).toMatchObject({ addedCount: 1, changedCount: 0, rejectedCount: 0 });
});

it("sets the gate of the only outlet that has none", async () => {
  const { places } = await planFile("Name,Gate\nPharmacy,F9", [{ ...PHARMACY, nearestGate: null }]);

  expect(places).toMatchObject([{ id: "pharmacy", nearestGate: "F9" }]);
});

it("asks only for the ID when the zone and the gate match two outlets", async () => {
  const outlets = ["first", "second"].map((id) => ({ ...PHARMACY, id, zone: "pier_f" }));

  const { errors } = await planFile("Name,Zone,Gate,Floor\nPharmacy,Pier F,F7,5", outlets);

  expect(errors[0].message).toContain("Add the ID of the one you mean");
});

it.each([
  ["pharmacy", { en: "Chemist", tr: "Eczane" }],
  ["simit-a", { en: "Chemist", tr: "Chemist" }],
])("renames %s through the Name column to %j", async (id, expectedName) => {
  const { places } = await planLines("ID,Name", `${id},Chemist`);

  expect(places[0].name).toEqual(expectedName);
});

it("previews only Sunday when a 24-hour place closes on that day", async () => {
  const { rows } = await planFile("ID,Pazar\npharmacy,KAPALI", [
    { ...PHARMACY, hours: null, open24: true },
  ]);

  expect(rows[0].changes).toEqual([{ column: "Sunday", previousValue: "24h", value: "Closed" }]);
});

it("adds a second outlet in a zone when the file also lists the first", async () => {
  const plan = await planLines(
    "Name,Category,Zone,Gate",
    "Simit Sarayı,coffee,Pier A,A7",
    "Simit Sarayı,coffee,Pier A,A1",
  );

  expect(plan).toMatchObject({ addedCount: 1, changedCount: 0, rejectedCount: 0 });
});

it("adds a place under the new ID that its row gives", async () => {
  const { places } = await planLines("ID,Name,Category,Zone", "tea-1,Tea,coffee,plaza");

  expect(places).toMatchObject([{ id: "tea-1" }]);
});

it("tells apart names in another alphabet", async () => {
  const plan = await planLines("Name,Category,Zone", "Чай,coffee,plaza", "茶,coffee,plaza");

  expect(plan.addedCount).toBe(2);
});

it.each([
  [["Name,Zone,Floor", "Simit Sarayı,Pier F,5"], 2, "2 places have this name."],
  [["ID,Floor", "pharmacy,3", "pharmacy,4"], 3, "Row 2 is the same place."],
  [["Name,Category,Zone", "Tea,coffee,plaza", "TEA,bar,plaza"], 3, "Row 2 is the same place."],
  [["ID,Name", "17,Pharmacy"], 2, "This place already has the ID pharmacy."],
  [["ID,Name,Category,Zone", "a/b,Tea,coffee,plaza"], 2, "Use up to 64 letters"],
])("rejects %j at row %i", async (lines, rowNumber, expectedMessage) => {
  expect((await planLines(...lines)).errors).toMatchObject([
    { rowNumber, message: expect.stringContaining(expectedMessage) },
  ]);
});
