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

/** The centre of the hall under both checkpoints. */
const CHECKPOINT_LABEL_POSITION = { x: 0, y: 95 };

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
  const strokeProps = { stroke: colors.accent, strokeWidth: ROUTE_WIDTH_METERS };

  return (
    <TerminalDiagram
      accessibilityLabel={t("journey.routeDescription", { checkpoint, gate })}
      points={[...route.points, CHECKPOINT_LABEL_POSITION]}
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
      <DiagramLabel position={CHECKPOINT_LABEL_POSITION} variant="micro">
        {checkpoint}
      </DiagramLabel>
      <GateMarker
        position={route.gate.position}
        name={route.gate.name === null ? route.gate.pier : gate}
      />
    </TerminalDiagram>
  );
}
