import { type MapPoint, type TerminalPoint, toLatLng, toTerminalPoint } from "@leylek/shared";
import type { PageInput } from "@leylek/shared/staff";
import { mapValues, round } from "es-toolkit";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { TerminalDiagram } from "@/components/terminal-diagram";

import { PICKER_VIEW_BOX, PositionPicker } from "./position-picker";

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function toCoordinates(position: TerminalPoint): Pick<MapPoint, "lat" | "lng"> {
  return mapValues(toLatLng(position), (degrees) => round(degrees, COORDINATE_DECIMAL_COUNT));
}

/** Without a selected point it is read-only, so that a stray click moves nothing. */
export function MapPointDiagram({ selectedIndex }: { selectedIndex: number }): ReactElement {
  const { setValue } = useFormContext<PageInput>();
  const positions = useWatch<PageInput, "mapPoints">({ name: "mapPoints" }).map(toTerminalPoint);
  const selectedPosition = positions[selectedIndex];

  function moveSelectedPoint(position: TerminalPoint): void {
    const { lat, lng } = toCoordinates(position);
    setValue(`mapPoints.${selectedIndex}.lat`, lat, EDIT_OPTIONS);
    setValue(`mapPoints.${selectedIndex}.lng`, lng, EDIT_OPTIONS);
  }

  const markers = positions.map(({ x, y }, index) => (
    <g key={index} transform={`translate(${x} ${y})`}>
      <circle r={34} className="fill-primary" />
      <text dy="0.35em" fontSize={42} className="fill-surface">
        {index + 1}
      </text>
    </g>
  ));

  if (selectedPosition) {
    return (
      <PositionPicker
        label={`Position of point ${selectedIndex + 1}`}
        position={selectedPosition}
        onChange={moveSelectedPoint}
      >
        {markers}
      </PositionPicker>
    );
  }
  return (
    <div className="space-y-2">
      <TerminalDiagram
        role="img"
        aria-label="The points at the airport"
        viewBox={PICKER_VIEW_BOX}
        hasCarParks
      >
        {markers}
      </TerminalDiagram>
      <p className="text-detail text-secondary">
        To move a point on the diagram, first choose its crosshair button.
      </p>
    </div>
  );
}
