import { formatSvgPath, type GateRoute, TERMINAL_LAYOUT } from "@leylek/shared";
import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { useLayoutMode } from "../../hooks/useLayoutMode";
import { useLocalization } from "../../i18n/useLocalization";
import { useTheme } from "../../theme/useTheme";
import DiagramLabel from "./DiagramLabel";
import DiagramLayer from "./DiagramLayer";
import GateMarker from "./GateMarker";
import TerminalDiagram from "./TerminalDiagram";

const ROUTE_WIDTH_METERS = 20;
const START_RADIUS_METERS = 32;
/** A taller drawing leaves room for the labels, which do not shrink with it. */
const NARROW_ASPECT_RATIO = 1.3;

/** In the hall under each checkpoint, clear of pier G. */
const CHECKPOINT_LABEL_POSITIONS = {
  passportControl: { x: 0, y: 95 },
  domesticSecurity: { x: 40, y: 95 },
};

interface GateRouteDiagramProps {
  gate: string;
  route: GateRoute;
}

export default function GateRouteDiagram({ gate, route }: GateRouteDiagramProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const layoutMode = useLayoutMode();
  const checkpoint = t(`journey.${route.checkpoint}`);
  const start = TERMINAL_LAYOUT[route.checkpoint];
  const labelPosition = CHECKPOINT_LABEL_POSITIONS[route.checkpoint];
  const strokeProps = { stroke: colors.accent, strokeWidth: ROUTE_WIDTH_METERS };

  return (
    <TerminalDiagram
      accessibilityLabel={t("journey.routeDescription", { checkpoint, gate })}
      points={[...route.points, labelPosition]}
      aspectRatio={layoutMode === "regular" ? undefined : NARROW_ASPECT_RATIO}
      unlabelledPier={route.gate.pier}
    >
      <DiagramLayer>
        <Path d={formatSvgPath(route.points)} fill="none" {...strokeProps} />
        <Circle
          cx={start.x}
          cy={start.y}
          r={START_RADIUS_METERS}
          fill={colors.surface}
          {...strokeProps}
        />
      </DiagramLayer>
      <DiagramLabel position={labelPosition} variant="micro">
        {checkpoint}
      </DiagramLabel>
      <GateMarker
        position={route.gate.position}
        name={route.gate.name === null ? route.gate.pier : gate}
      />
    </TerminalDiagram>
  );
}
