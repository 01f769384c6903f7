import { auditLogPageSchema } from "@leylek/shared/staff";
import { range } from "es-toolkit";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";

import { recordChanges } from "../../src/audit/audit-log";
import { buildPlaceInput } from "../support/staff-inputs";
import { setUpStaffServer } from "../support/staff-server";

const { database, requestJson, requestError, getLatestAuditEntry } = await setUpStaffServer();

const createPlace = (overrides) => requestJson("POST", "/places", buildPlaceInput(overrides));

it("records who created what, and when", async () => {
  const { id } = await createPlace({ name: { en: "Tea House", tr: "" } });

  expect(await getLatestAuditEntry()).toMatchObject({
    occurredAt: "2027-01-09T13:52:00+03:00",
    staffName: "Deniz Yılmaz",
    staffEmail: "staff@leylek.test",
    action: "create",
    entityType: "place",
    entityId: id,
    entityLabel: "Tea House",
  });
});

it.each([
  [{ name: { en: "A", tr: "B" } }, { name: { en: "A", tr: "C" } }, "update", ["name.tr"]],
  [{ floor: 1, zone: "plaza" }, { floor: 2, zone: "pier_a" }, "update", ["floor", "zone"]],
  [{ isHidden: false }, { isHidden: true }, "hide", ["isHidden"]],
  [{ isHidden: true }, { isHidden: false }, "show", ["isHidden"]],
])(
  "records the change from %j to %j as %s of %j",
  async (fields, changes, action, changedFields) => {
    const place = await createPlace(fields);

    await requestJson("PUT", `/places/${place.id}`, { ...place, ...changes });

    expect(await getLatestAuditEntry()).toMatchObject({ action, changedFields });
  },
);

it("rolls back a change whose entry cannot be written", async () => {
  const place = await createPlace({ floor: 1 });
  await sql`alter table audit_entries add constraint refuse_all check (false) not valid`.execute(
    database,
  );
  onTestFinished(() => sql`alter table audit_entries drop constraint refuse_all`.execute(database));

  await requestError("PUT", `/places/${place.id}`, { ...place, floor: 2 });

  expect((await requestJson("GET", `/places/${place.id}`)).floor).toBe(1);
});

it.each([
  [1, 1, "60"],
  [2, 2, "10"],
  [9, 2, "10"],
])(
  "answers page %i of 60 entries with page %i, from entry %s",
  async (requestedPage, page, label) => {
    await database.deleteFrom("auditEntries").execute();
    const change = { action: "create", entityType: "ad", entityId: "ad", changedFields: [] };
    await recordChanges(
      { transaction: database, staff: { name: "Ece", email: "ece@leylek.test" }, now: new Date(0) },
      range(1, 61).map((number) => ({ ...change, entityLabel: String(number) })),
    );

    const log = auditLogPageSchema.parse(
      await requestJson("GET", `/audit-log?page=${requestedPage}`),
    );

    expect([log.page, log.pageCount, log.entries[0].entityLabel]).toEqual([page, 2, label]);
  },
);
