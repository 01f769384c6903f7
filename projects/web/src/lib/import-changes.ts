import { WEEKDAY_LABELS } from "@leylek/shared";
import type { PlaceImportRow } from "@leylek/shared/staff";

type Change = PlaceImportRow["changes"][number];

function isWeekdayChange({ column }: Change): boolean {
  return WEEKDAY_LABELS.some(({ long }) => long.en === column);
}

/** Replaces the changes of all seven weekdays with one when they are equal. */
export function mergeWeekdayChanges(changes: Change[]): Change[] {
  const firstChange = changes.find(isWeekdayChange);
  const equalChanges = changes
    .filter(isWeekdayChange)
    .filter(
      ({ previousValue, value }) =>
        previousValue === firstChange?.previousValue && value === firstChange.value,
    );
  if (equalChanges.length < WEEKDAY_LABELS.length) return changes;
  return changes
    .map((change) => (change === firstChange ? { ...change, column: "Every day" } : change))
    .filter((change) => !isWeekdayChange(change));
}
