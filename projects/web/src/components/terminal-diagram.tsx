import {
  formatViewBox,
  TERMINAL_ATTRIBUTION,
  TERMINAL_LAYOUT,
  type TerminalShape,
  type ViewBox,
} from "@leylek/shared";
import type { ComponentProps, ReactElement } from "react";

interface TerminalShapesProps {
  shapes: TerminalShape[];
  /** Sets the text color, in which the shapes are drawn. */
  className: string;
}

export function TerminalShapes({ shapes, className }: TerminalShapesProps): ReactElement {
  return (
    <g className={className} fill="currentColor" stroke="currentColor">
      {shapes.map(({ path, strokeWidth }) => (
        <path key={path} d={path} strokeWidth={strokeWidth} />
      ))}
    </g>
  );
}

interface TerminalDiagramProps extends Omit<ComponentProps<"svg">, "viewBox"> {
  viewBox: ViewBox;
  hasCarParks?: boolean;
}

/** `children` are drawn over the terminal, in metres. */
export function TerminalDiagram({
  viewBox,
  hasCarParks = false,
  children,
  ...props
}: TerminalDiagramProps): ReactElement {
  const { carParks, landsideHall, mainBuilding, piers, pierLabels } = TERMINAL_LAYOUT;
  return (
    <div className="rounded-xl bg-surface-variant">
      <svg
        viewBox={formatViewBox(viewBox)}
        strokeLinecap="round"
        strokeLinejoin="round"
        textAnchor="middle"
        fontWeight={800}
        {...props}
      >
        {hasCarParks && <TerminalShapes shapes={carParks} className="text-terminal-hall" />}
        <TerminalShapes shapes={[landsideHall]} className="text-terminal-hall" />
        <TerminalShapes shapes={[mainBuilding, ...piers]} className="text-terminal-building" />
        {pierLabels.map(({ pier, position }) => (
          <text key={pier} {...position} dy="0.35em" fontSize={56} className="fill-secondary">
            {pier}
          </text>
        ))}
        {children}
      </svg>
      <p className="px-3 py-1 text-right text-[0.625rem] text-secondary">{TERMINAL_ATTRIBUTION}</p>
    </div>
  );
}
