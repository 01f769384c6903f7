import { TERMINAL_LAYOUT } from "@leylek/shared";
import type { PageInput } from "@leylek/shared/staff";
import { Crosshair, Plus, X } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useFieldArray, useFormState } from "react-hook-form";

import { SectionCard } from "@/components/portal/section-card";
import { Button, IconButton } from "@/components/ui/button";

import { FieldError } from "./field";
import { MapPointDiagram, toCoordinates } from "./map-point-diagram";
import { LocalizedFields, NumberField } from "./text-fields";

const NEW_POINT = { label: { en: "", tr: "" }, ...toCoordinates(TERMINAL_LAYOUT.passportControl) };

export function MapPointsSection(): ReactElement {
  const { fields, append, remove } = useFieldArray<PageInput, "mapPoints">({ name: "mapPoints" });
  const listError = useFormState<PageInput>().errors.mapPoints;
  const [selectedId, setSelectedId] = useState<string | null>(null);

  return (
    <SectionCard
      title="Map points"
      description="Stops, car parks and sights for the app’s map. For a point away from the airport, type its coordinates."
    >
      {fields.length > 0 && (
        <div className="grid items-start gap-6 lg:grid-cols-[3fr_2fr]">
          <div className="space-y-3">
            {fields.map(({ id }, index) => (
              <div
                key={id}
                role="group"
                aria-label={`Point ${index + 1}`}
                className="space-y-2 rounded-xl border px-4 pt-2 pb-4 has-aria-pressed:bg-surface-variant"
              >
                <div className="flex items-center">
                  <h3 className="mr-auto font-extrabold">Point {index + 1}</h3>
                  <IconButton
                    icon={Crosshair}
                    label={`Move point ${index + 1} on the diagram`}
                    aria-pressed={id === selectedId}
                    onClick={() => setSelectedId(id === selectedId ? null : id)}
                  />
                  <IconButton
                    icon={X}
                    label={`Remove point ${index + 1}`}
                    onClick={() => remove(index)}
                  />
                </div>
                <LocalizedFields name={`mapPoints.${index}.label`} label="Label" />
                <div className="grid grid-cols-2 gap-4">
                  <NumberField name={`mapPoints.${index}.lat`} label="Latitude" />
                  <NumberField name={`mapPoints.${index}.lng`} label="Longitude" />
                </div>
              </div>
            ))}
          </div>
          <div className="sticky top-4">
            <MapPointDiagram selectedIndex={fields.findIndex(({ id }) => id === selectedId)} />
          </div>
        </div>
      )}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      <Button icon={Plus} onClick={() => append(NEW_POINT)} className="self-start">
        Add a map point
      </Button>
    </SectionCard>
  );
}
