import { type PierId, TERMINAL_LAYOUT } from "@leylek/shared";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { useDiagram } from "./DiagramContext";
import DiagramLabel from "./DiagramLabel";
import DiagramLayer from "./DiagramLayer";
import DiagramShapes from "./DiagramShapes";

const METRO_RADIUS_METERS = 55;
/** East of the station, clear of a pin on it. */
const METRO_LABEL_OFFSET_METERS = 90;
/** South of the centre, where a pin on the middle block would cover it. */
const CAR_PARK_LABEL_OFFSET_METERS = 45;

interface TerminalPlanProps {
  hasTransport: boolean;
  unlabelledPier?: PierId;
}

/** The buildings and their letters. */
export default function TerminalPlan({
  hasTransport,
  unlabelledPier,
}: TerminalPlanProps): ReactElement {
  const { colors } = useDiagram();
  const { carParks, carParkCenter, metroStation, landsideHall, mainBuilding, piers, pierLabels } =
    TERMINAL_LAYOUT;
  return (
    <>
      <DiagramLayer>
        <DiagramShapes shapes={[landsideHall]} color={colors.hall} />
        <DiagramShapes shapes={[mainBuilding, ...piers]} color={colors.building} />
      </DiagramLayer>
      {pierLabels
        .filter(({ pier }) => pier !== unlabelledPier)
        .map(({ pier, position }) => (
          <DiagramLabel key={pier} position={position}>
            {pier}
          </DiagramLabel>
        ))}
      {hasTransport && (
        <>
          <DiagramLayer>
            <DiagramShapes shapes={carParks} color={colors.hall} />
            <Circle
              cx={metroStation.x}
              cy={metroStation.y}
              r={METRO_RADIUS_METERS}
              fill={colors.hall}
            />
          </DiagramLayer>
          <DiagramLabel
            position={{ ...carParkCenter, y: carParkCenter.y + CAR_PARK_LABEL_OFFSET_METERS }}
          >
            P
          </DiagramLabel>
          <DiagramLabel
            position={{ ...metroStation, x: metroStation.x + METRO_LABEL_OFFSET_METERS }}
          >
            M
          </DiagramLabel>
        </>
      )}
    </>
  );
}
