import { buildWeeklyHours } from "@leylek/fixtures/factories";
import { range } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { buildWorkbook, planFile } from "../support/place-sheets";

const SHEET_PATH = "xl/worksheets/sheet1.xml";
const HEADERS = ["Name", "Category", "Zone", "Opens", "Closes"];
const CELLS = ["Çay Evi", "coffee", "pier_f", "06:05", "22:00"];
const HEADER = HEADERS.join();
const ROW = CELLS.join();
const CSV = `${HEADER}\n${ROW}\n`;
const EXPECTED_PLAN = {
  errors: [],
  places: [{ name: { en: "Çay Evi" }, zone: "pier_f", hours: buildWeeklyHours("06:05", "22:00") }],
};

async function editWorksheet(editXml) {
  const parts = unzipSync(await buildWorkbook([HEADERS, CELLS]));
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(editXml(strFromU8(parts[SHEET_PATH]))) });
}

describe("a CSV file", () => {
  it.each([
    ["semicolons", CSV.replaceAll(",", ";")],
    ["tabs", CSV.replaceAll(",", "\t")],
    ["a byte order mark", `\uFEFF${CSV}`],
    ["mixed line endings", `${HEADER}\r\n${ROW}\n`],
    ["spaces around cells", CSV.replaceAll(",", " , ")],
    ["upper-case headers", `${HEADER.toUpperCase()}\n${ROW}`],
    ["Turkish headers", `MAĞAZA ADI,KATEGORİ,BÖLGE,AÇILIŞ,KAPANIŞ\n${ROW}`],
    ["a title with commas above semicolons", `Tenants, IST, 2027\n\n${CSV.replaceAll(",", ";")}`],
    ["empty rows", `\n${HEADER}\n,,,,\n\n${ROW}\n${",,,,\n".repeat(6000)}`],
    ["a repeated header", `${CSV}${HEADER}\n`],
  ])("gives the expected plan with %s", async (_description, text) => {
    expect(await planFile(text)).toMatchObject(EXPECTED_PLAN);
  });

  it("numbers rows as a spreadsheet does", async () => {
    expect((await planFile(`Tenants\n\n${HEADER}\n\n${ROW}`)).rows[0].rowNumber).toBe(5);
  });

  it("names the columns that it ignores", async () => {
    expect((await planFile(`${HEADER},Rent\n${ROW},900`)).ignoredColumns).toEqual(["Rent"]);
  });

  it.each([
    ["a Windows code page", Buffer.from(CSV, "latin1"), "Save As, then “Excel Workbook"],
    ["UTF-16", Buffer.from("Name\nTea", "utf16le"), "neither XLSX nor CSV in UTF-8"],
    ["no header", ROW, "No header row with a “Name” or “ID” column"],
    ["no rows", HEADER, "no rows below its header"],
    ["a column twice", "Name,Gate,Kapı\nTea,F7,F9", "“Gate” and “Kapı” mean the same"],
    ["an unclosed quote", `${HEADER}\n"${ROW}\n${ROW}`, "Row 2 has a quotation mark"],
    ["an unquoted comma", "Name,Description\nTea,Hot, sweet", "Row 2 has more cells"],
    ["5,001 rows", `Name\n${range(5001).join("\n")}`, "up to 5,000 rows"],
  ])("is refused with %s", async (_description, file, expectedMessage) => {
    await expect(planFile(file)).rejects.toThrow(expectedMessage);
  });
});

describe("a workbook", () => {
  const toTimeCell = (minuteOfDay) => ({ value: minuteOfDay / 1440, format: "h:mm" });
  const buildRow = (opens, closes) => [...CELLS.slice(0, 3), opens, closes];

  it.each([
    ["Excel times", [[HEADERS, buildRow(toTimeCell(365), toTimeCell(1320))]]],
    ["times that Excel took for numbers", [[HEADERS, buildRow(6.05, 22)]]],
    ["a title and empty rows", [[["Tenants"], [null], HEADERS, [null], CELLS]]],
    ["a cover sheet", [[["Prepared in January"]], [HEADERS, CELLS]]],
  ])("gives the expected plan with %s", async (_description, worksheets) => {
    expect(await planFile(await buildWorkbook(...worksheets))).toMatchObject(EXPECTED_PLAN);
  });

  it("reads the Excel times 00:00 and 24:00 as open 24 hours", async () => {
    const file = await buildWorkbook([HEADERS, buildRow(toTimeCell(0), toTimeCell(1440))]);

    expect((await planFile(file)).places).toMatchObject([{ open24: true }]);
  });

  it("rejects a cell with a formula error instead of reading it as empty", async () => {
    const errorCell = '<c r="E2" t="e"><f>1/0</f><v>#DIV/0!</v></c>';
    const file = await editWorksheet((xml) => xml.replace(/<c r="E2".*?<\/c>/, errorCell));

    expect((await planFile(file)).errors).toMatchObject([{ column: "Closes", value: "#DIV/0!" }]);
  });

  it("counts leading empty rows in a row number", async () => {
    const file = await buildWorkbook([[null], [null], HEADERS, CELLS]);

    expect((await planFile(file)).rows[0].rowNumber).toBe(4);
  });

  it("is refused when two sheets list places", async () => {
    const file = await buildWorkbook([HEADERS, CELLS], [HEADERS, CELLS]);

    await expect(planFile(file)).rejects.toThrow(
      "Several sheets list places: “Sheet 1”, “Sheet 2”",
    );
  });

  it("is refused when it is truncated", async () => {
    const file = (await buildWorkbook([HEADERS, CELLS])).subarray(0, 900);

    await expect(planFile(file)).rejects.toThrow("damaged or is not an XLSX workbook");
  });

  it("is refused when it unpacks to over 25 MB, whatever size it declares", async () => {
    const file = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(26_000_000) }, { level: 1 }));
    const declaredSizeOffset = 22;
    file.writeUInt32LE(100, declaredSizeOffset);

    await expect(planFile(file)).rejects.toThrow("This workbook holds too much data.");
  });

  it.each([
    ['r="E2"', "XFD2"],
    ['r="E2"', "E1048576"],
    ['r="2"', "999999999"],
  ])("is refused when %s becomes the distant %s", async (attribute, reference) => {
    const file = await editWorksheet((xml) => xml.replace(attribute, `r="${reference}"`));

    await expect(planFile(file)).rejects.toThrow(`has data as far as ${reference}.`);
  });
});
