import type { TerminalPoint } from "@leylek/shared";
import type { ReactElement } from "react";

import AppText from "../ui/AppText";
import { useDiagram } from "./DiagramContext";
import DiagramMarker from "./DiagramMarker";

interface DiagramLabelProps {
  position: TerminalPoint;
  variant?: "control" | "micro";
  children: string;
}

/** Text that is part of the drawing, which has one label of its own for screen readers. */
export default function DiagramLabel({
  position,
  variant = "control",
  children,
}: DiagramLabelProps): ReactElement {
  const { colors } = useDiagram();
  return (
    <DiagramMarker position={position}>
      <AppText aria-hidden variant={variant} style={{ color: colors.label }}>
        {children}
      </AppText>
    </DiagramMarker>
  );
}
