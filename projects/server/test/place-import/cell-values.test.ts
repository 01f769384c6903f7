import { buildWeeklyHours } from "@leylek/fixtures/factories";
import Papa from "papaparse";
import { expect, it } from "vitest";

import { planFile } from "../support/place-sheets";

const DAYTIME = { open: "06:00", close: "22:00" };

function planRow(cells) {
  return planFile(Papa.unparse([{ Name: "Tea", Category: "coffee", Zone: "pier_f", ...cells }]));
}

it.each([
  ["6:00", "06:00"],
  ["06.00", "06:00"],
  ["6,30", "06:30"],
  ["6", "06:00"],
  ["6.3", "06:30"],
  ["0630", "06:30"],
  ["06:00:00", "06:00"],
  ["6:00 AM", "06:00"],
  ["12 am", "00:00"],
  ["1:30 p.m.", "13:30"],
  ["0,25", "06:00"],
  ["0.253472222", "06:05"],
  ["00.25", "00:25"],
])("reads the time %s as %s", async (Opens, expectedTime) => {
  const { places } = await planRow({ Opens, Closes: "22:00" });

  expect(places[0].hours[0].open).toBe(expectedTime);
});

it.each([
  [{ Category: "Jewellery & watches" }, { category: "jewellery", type: "shop" }],
  [{ Category: "TÜRK MUTFAĞI" }, { category: "local_food", type: "dining" }],
  [{ Zone: "Piers A-B" }, { zone: "piers_a_b" }],
  [{ Zone: "dış hatlar gidiş" }, { zone: "international" }],
  [
    { "Duty-free": "evet", Hidden: "TRUE" },
    { dutyFree: true, isHidden: true },
  ],
  [
    { "Duty-free": "yes", Hidden: "HAYIR" },
    { dutyFree: true, isHidden: false },
  ],
  [
    { "Duty-free": "DOĞRU", Hidden: "0" },
    { dutyFree: true, isHidden: false },
  ],
  [{ X: "1,705E+02", Y: "-1.35E+02" }, { position: { x: 170.5, y: -135 } }],
  [{ X: "170,5", Y: "−135" }, { position: { x: 170.5, y: -135 } }],
  [
    { Floor: "2. kat", Gate: "Gate f 7" },
    { floor: 2, nearestGate: "F7" },
  ],
  [
    { Floor: "-", Gate: "n/a" },
    { floor: null, nearestGate: null },
  ],
  [{ Hours: "06.00 – 22.00" }, { hours: buildWeeklyHours("06:00", "22:00"), open24: false }],
  [{ Hours: "18:00-24:00" }, { hours: buildWeeklyHours("18:00", "00:00") }],
  [{ Hours: "18-3" }, { hours: buildWeeklyHours("18:00", "03:00") }],
  [{ Hours: "6:00-2:00" }, { hours: buildWeeklyHours("06:00", "02:00") }],
  [{ Hours: "7/24" }, { hours: null, open24: true }],
  [{ Hours: "00:00-24:00" }, { hours: null, open24: true }],
  [{ "Open 24 hours": "yes" }, { hours: null, open24: true }],
  [{ ID: "tea", "Open 24 hours": "yes", Opens: "", Closes: "" }, { open24: true }],
  [{ Hours: "" }, { hours: null, open24: false }],
  [{ Hours: "6-22", Pazar: "Kapalı" }, { hours: [...Array(6).fill(DAYTIME), null] }],
  [
    { Hours: "Closed", mon_open: "6:00", mon_close: "22:00" },
    { hours: [DAYTIME, ...Array(6).fill(null)] },
  ],
])("reads %j", async (cells, expectedFields) => {
  expect((await planRow(cells)).places).toMatchObject([expectedFields]);
});

it.each(["Cumartesi", "Cts", "Cmt"])("reads the column %s as Saturday", async (header) => {
  const { places } = await planRow({ Hours: "Closed", [header]: "6-22" });

  expect(places[0].hours).toEqual([null, null, null, null, null, DAYTIME, null]);
});

it.each([
  [{ Name: "" }, "Name", "Enter the name"],
  [{ Name: "a".repeat(81) }, "Name", "80 characters or fewer"],
  [{ Açıklama: "a".repeat(601) }, "Açıklama", "600 characters or fewer"],
  [{ Name: "#REF!" }, "Name", "The formula in this cell has an error."],
  [{ Description: "#N/A" }, "Description", "The formula in this cell has an error."],
  [{ Açıklama: "#DEĞER!" }, "Açıklama", "The formula in this cell has an error."],
  [{ Category: "casino" }, "Category", "Use one of these: Duty-free, Local gifts"],
  [{ Zone: "" }, "Zone", "Choose a zone."],
  [{ KAT: "2,5" }, "KAT", "Enter a whole number"],
  [{ Gate: "Z9" }, "Gate", "one of the terminal’s gates"],
  [{ Hidden: "maybe" }, "Hidden", "Enter Yes or No."],
  [{ X: "170" }, "Y", "Enter both X and Y"],
  [{ X: "5000", Y: "0" }, "X", "in or next to the terminal"],
  [{ Opens: "6.5", Closes: "22" }, "Opens", "Enter a time with a colon"],
  [{ Opens: "25:00", Closes: "22" }, "Opens", "Enter a time with a colon"],
  [{ Opens: "06:00" }, "Closes", "Enter both the opening and the closing time."],
  [{ Hours: "06:00-10:00, 12:00-22:00" }, "Hours", "Enter one range"],
  [{ Hours: "9-5" }, "Hours", "on the 24-hour clock"],
  [{ Hours: "10 to 10" }, "Hours", "on the 24-hour clock"],
  [{ Monday: "6-22" }, "Tuesday", "Enter this day’s hours, or Closed."],
])("rejects %j in the column %s", async (cells, column, expectedMessage) => {
  expect((await planRow(cells)).errors).toMatchObject([
    { rowNumber: 2, column, message: expect.stringContaining(expectedMessage) },
  ]);
});

it("lists every invalid cell of a row with its value", async () => {
  expect((await planRow({ Zone: "roof", Floor: "top" })).errors).toMatchObject([
    { column: "Zone", value: "roof" },
    { column: "Floor", value: "top" },
  ]);
});
