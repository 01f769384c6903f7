import type { TERMINAL_COLORS, ViewBox } from "@leylek/shared";

import { createRequiredContext } from "../../context/createRequiredContext";

interface Diagram {
  viewBox: ViewBox;
  colors: typeof TERMINAL_COLORS.light;
}

export const [DiagramContext, useDiagram] = createRequiredContext<Diagram>("DiagramContext");
