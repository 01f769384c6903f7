import { type Zone, ZONE_LABELS, ZONES, zoneSchema } from "@leylek/shared";
import type { PlaceInput } from "@leylek/shared/staff";
import { MapPinOff } from "lucide-react";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { SelectField } from "@/components/form/choice-fields";
import { FieldError } from "@/components/form/field";
import { PositionPicker } from "@/components/form/position-picker";
import { NumberField, TextField } from "@/components/form/text-fields";
import { SectionCard } from "@/components/portal/section-card";
import { TerminalShapes } from "@/components/terminal-diagram";
import { Button } from "@/components/ui/button";

export function LocationSection(): ReactElement {
  const zone = useWatch<{ zone: Zone | "" }, "zone">({ name: "zone" });
  const { field, formState } = useController<PlaceInput, "position">({ name: "position" });

  return (
    <SectionCard
      title="Location"
      description="Without a position, the app marks the nearest gate, or else the whole zone."
    >
      <div className="grid gap-6 sm:grid-cols-[15rem_1fr]">
        <div className="flex flex-col gap-4">
          <SelectField name="zone" label="Zone">
            {zoneSchema.options.map((option) => (
              <option key={option} value={option}>
                {ZONE_LABELS[option].en}
              </option>
            ))}
          </SelectField>
          <NumberField
            name="floor"
            label="Floor (optional)"
            hint="Departures is 2, arrivals is 0."
          />
          <TextField name="nearestGate" label="Nearest gate (optional)" hint="Such as F7." />
          <Button icon={MapPinOff} disabled={!field.value} onClick={() => field.onChange(null)}>
            Clear position
          </Button>
          <FieldError message={formState.errors.position?.x?.message} />
        </div>
        <PositionPicker label="Position" position={field.value} onChange={field.onChange}>
          {zone && (
            <TerminalShapes shapes={ZONES[zone].shapes} className="text-accent opacity-25" />
          )}
        </PositionPicker>
      </div>
    </SectionCard>
  );
}
