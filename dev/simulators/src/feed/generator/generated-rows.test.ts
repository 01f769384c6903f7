import { describe, expect, it } from "vitest";

import { generateFeedRows } from "./generated-rows";

const DATE = "2027-01-09";
const AFTERNOON = new Date("2027-01-09T13:52:00+03:00");
const DAYS_EARLIER = new Date("2027-01-01T00:00:00+03:00");
const DAYS_LATER = new Date("2027-01-20T00:00:00+03:00");

function listScheduledTimes(rows) {
  return rows.map((row) => `${row.flightNumber} ${row.scheduledDatetime.slice(11)}`);
}

function findRow(rows, flightNumber) {
  return rows.find((row) => row.flightNumber === flightNumber);
}

function countDepartures(rows, hour) {
  return rows.filter((row) => row.flightNature === 1 && row.scheduledDatetime.includes(`T${hour}`))
    .length;
}

describe("schedule", () => {
  it("has about 1,500 movements", () => {
    const rowCount = generateFeedRows(DATE, AFTERNOON).length;

    expect(rowCount).toBeGreaterThan(1400);
    expect(rowCount).toBeLessThan(1600);
  });

  it("is the same on any date and with any seed", () => {
    const otherRows = generateFeedRows("2031-07-15", AFTERNOON, { seed: 7 });

    expect(listScheduledTimes(otherRows)).toEqual(
      listScheduledTimes(generateFeedRows(DATE, AFTERNOON)),
    );
  });

  it.each([1, 10])("uses each flight number once at scale %i", (scale) => {
    const rows = generateFeedRows(DATE, AFTERNOON, { scale });
    const flightNumbers = rows.flatMap((row) => [row.flightNumber, ...(row.codeshare ?? [])]);

    expect(rows.length).toBeGreaterThan(1400 * scale);
    expect(new Set(flightNumbers).size).toBe(flightNumbers.length);
  });

  it("rejects a scale above 10", () => {
    expect(() => generateFeedRows(DATE, AFTERNOON, { scale: 11 })).toThrow(
      "scale must be an integer from 1 to 10, received 11",
    );
  });

  it("has few departures at 04:00 and a peak at 08:00", () => {
    const rows = generateFeedRows(DATE, AFTERNOON);

    expect(countDepartures(rows, "04")).toBeLessThan(10);
    expect(countDepartures(rows, "08")).toBeGreaterThan(50);
  });

  it.each([1, 2, 3])("operates TK0001 to New York at 14:50 with seed %i", (seed) => {
    expect(findRow(generateFeedRows(DATE, DAYS_LATER, { seed }), "TK0001")).toMatchObject({
      toCityCode: "JFK",
      estimatedDatetime: "2027-01-09T14:50:00",
      codeshare: expect.arrayContaining(["XX5001"]),
      remark: "Kalktı",
    });
  });

  it("gives the fictional partner one operated flight", () => {
    const rows = generateFeedRows(DATE, AFTERNOON).filter((row) => row.airlineCode === "XX");

    expect(rows).toMatchObject([{ airlineName: "Example Air" }]);
  });

  it.each(["MÜNİH", "PARİS (CDG)", "BERLIN "])("spells a city as the board does: %j", (name) => {
    expect(generateFeedRows(DATE, AFTERNOON).map((row) => row.toCityName)).toContain(name);
  });
});

describe("progress", () => {
  it.each([
    ["06:00", ""],
    ["11:00", "Kontuar Açık"],
    ["13:52", "Kapıya Gidiniz"],
    ["14:15", "Uçağa Gidiniz"],
    ["14:30", "Son Çağrı"],
    ["14:40", "Kapı Kapandı"],
    ["15:05", "Kalktı"],
  ])("shows TK0001 at %s with the remark %j", (time, expectedRemark) => {
    const rows = generateFeedRows(DATE, new Date(`${DATE}T${time}:00+03:00`));

    expect(findRow(rows, "TK0001").remark).toBe(expectedRemark);
  });

  it("shows every other captured remark in the afternoon", () => {
    expect(generateFeedRows(DATE, AFTERNOON).map((row) => row.remark)).toEqual(
      expect.arrayContaining([
        "İptal",
        "Zamanında",
        "Erken Geliş",
        "Gecikme",
        "İndi",
        "Yeni Kapı Kodu",
        "Yeni Bagaj Alım Kodu",
      ]),
    );
  });

  it("announces nothing days ahead", () => {
    const announcedRows = generateFeedRows(DATE, DAYS_EARLIER).filter(
      (row) =>
        row.remark || row.gate || row.carousel || row.estimatedDatetime !== row.scheduledDatetime,
    );

    expect(announcedRows).toEqual([]);
  });

  it("changes the gate of a flight whose remark announces a new gate", () => {
    const row = generateFeedRows(DATE, AFTERNOON).find(({ remark }) => remark === "Yeni Kapı Kodu");
    const earlierRows = generateFeedRows(DATE, new Date("2027-01-09T13:20:00+03:00"));

    expect(findRow(earlierRows, row.flightNumber).gate).not.toBeOneOf(["", row.gate]);
  });

  it("first gives different gates to flights that leave at the same time", () => {
    const assignments = generateFeedRows(DATE, AFTERNOON)
      .filter((row) => /\d/.test(row.gate) && row.scheduledDatetime >= "2027-01-09T15:15:00")
      .map((row) => `${row.scheduledDatetime} ${row.gate}`);

    expect(assignments.length).toBeGreaterThan(50);
    expect(new Set(assignments).size).toBe(assignments.length);
  });

  it("diverts one arrival a day", () => {
    const rows = generateFeedRows(DATE, DAYS_LATER).filter((row) => row.remarkCode === "DVR");

    expect(rows).toMatchObject([{ flightNature: 0, remark: "Yönlendirildi" }]);
  });

  it("is reproducible for a seed", () => {
    expect(generateFeedRows(DATE, AFTERNOON, { seed: 5 })).toEqual(
      generateFeedRows(DATE, AFTERNOON, { seed: 5 }),
    );
  });

  it("differs between seeds", () => {
    expect(generateFeedRows(DATE, AFTERNOON, { seed: 5 })).not.toEqual(
      generateFeedRows(DATE, AFTERNOON, { seed: 6 }),
    );
  });
});
