import {
  type MapPoint,
  TERMINAL_LAYOUT,
  type TerminalPoint,
  toLatLng,
  toTerminalPoint,
} from "@leylek/shared";
import type { PageInput } from "@leylek/shared/staff";
import { clsx } from "clsx";
import { mapValues, round } from "es-toolkit";
import { Crosshair, Plus, Trash2 } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useFieldArray, useFormContext, useFormState, useWatch } from "react-hook-form";

import { SectionCard } from "@/components/portal/section-card";
import { Button, IconButton } from "@/components/ui/button";

import { FieldError } from "./field";
import { PositionPicker } from "./position-picker";
import { LocalizedFields, NumberField } from "./text-fields";

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function toCoordinates(position: TerminalPoint): Pick<MapPoint, "lat" | "lng"> {
  return mapValues(toLatLng(position), (degrees) => round(degrees, COORDINATE_DECIMAL_COUNT));
}

function MapPointPicker({ selectedIndex }: { selectedIndex: number }): ReactElement {
  const { setValue } = useFormContext<PageInput>();
  const positions = useWatch<PageInput, "mapPoints">({ name: "mapPoints" }).map(toTerminalPoint);

  function moveSelectedPoint(position: TerminalPoint): void {
    const { lat, lng } = toCoordinates(position);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue(`mapPoints.${selectedIndex}.lat`, lat, options);
    setValue(`mapPoints.${selectedIndex}.lng`, lng, options);
  }

  return (
    <PositionPicker
      label={`Position of point ${selectedIndex + 1}`}
      position={positions[selectedIndex] ?? null}
      onChange={moveSelectedPoint}
    >
      {positions.map(({ x, y }, index) => (
        <g key={index} transform={`translate(${x} ${y})`}>
          <circle r={34} className="fill-primary" />
          <text dy="0.35em" fontSize={42} className="fill-surface">
            {index + 1}
          </text>
        </g>
      ))}
    </PositionPicker>
  );
}

export function MapPointsSection(): ReactElement {
  const { fields, append, remove } = useFieldArray<PageInput, "mapPoints">({ name: "mapPoints" });
  const listError = useFormState<PageInput>().errors.mapPoints;
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedIndex = Math.min(chosenIndex, fields.length - 1);

  function addPoint(): void {
    append({ label: { en: "", tr: "" }, ...toCoordinates(TERMINAL_LAYOUT.passportControl) });
    setChosenIndex(fields.length);
  }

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
                className={clsx(
                  "space-y-2 rounded-xl border px-4 pt-2 pb-4",
                  index === selectedIndex && "border-accent",
                )}
              >
                <div className="flex items-center">
                  <h3 className="mr-auto font-extrabold">Point {index + 1}</h3>
                  <IconButton
                    icon={Crosshair}
                    label={`Move point ${index + 1} on the diagram`}
                    aria-pressed={index === selectedIndex}
                    onClick={() => setChosenIndex(index)}
                  />
                  <IconButton
                    icon={Trash2}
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
            <MapPointPicker selectedIndex={selectedIndex} />
          </div>
        </div>
      )}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      <Button icon={Plus} onClick={addPoint} className="self-start">
        Add a map point
      </Button>
    </SectionCard>
  );
}
