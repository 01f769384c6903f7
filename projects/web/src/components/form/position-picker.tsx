import { getTerminalViewBox, TERMINAL_LAYOUT, type TerminalPoint } from "@leylek/shared";
import { clamp } from "es-toolkit";
import {
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
  useId,
} from "react";

import { TerminalDiagram } from "@/components/terminal-diagram";
import { formatPosition } from "@/lib/format";

export const PICKER_VIEW_BOX = getTerminalViewBox([TERMINAL_LAYOUT.metroStation], 5 / 4);
const STEP_METERS = 10;
const LARGE_STEP_METERS = 50;

const DIRECTIONS_BY_KEY: Record<string, TerminalPoint> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

function clampToViewBox({ x, y }: TerminalPoint): TerminalPoint {
  return {
    x: Math.round(clamp(x, PICKER_VIEW_BOX.x, PICKER_VIEW_BOX.x + PICKER_VIEW_BOX.width)),
    y: Math.round(clamp(y, PICKER_VIEW_BOX.y, PICKER_VIEW_BOX.y + PICKER_VIEW_BOX.height)),
  };
}

interface PositionPickerProps {
  label: string;
  position: TerminalPoint | null;
  onChange: (position: TerminalPoint) => void;
  /** Drawn under the marker. */
  children?: ReactNode;
}

export function PositionPicker({
  label,
  position,
  onChange,
  children,
}: PositionPickerProps): ReactElement {
  const descriptionId = useId();

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent<SVGSVGElement>): void {
    const screenToDiagram = currentTarget.getScreenCTM()?.inverse();
    onChange(clampToViewBox(new DOMPoint(clientX, clientY).matrixTransform(screenToDiagram)));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (!direction) return;
    event.preventDefault();
    const { x, y } = position ?? TERMINAL_LAYOUT.passportControl;
    const step = event.shiftKey ? LARGE_STEP_METERS : STEP_METERS;
    onChange(clampToViewBox({ x: x + direction.x * step, y: y + direction.y * step }));
  }

  return (
    <div className="space-y-2">
      <TerminalDiagram
        role="application"
        aria-label={label}
        aria-describedby={descriptionId}
        tabIndex={0}
        viewBox={PICKER_VIEW_BOX}
        hasCarParks
        onClick={handleClick}
        onKeyDown={handleKeyDown}
        className="cursor-crosshair rounded-xl select-none"
      >
        {children}
        {position && (
          <g transform={`translate(${position.x} ${position.y})`}>
            <circle r={72} className="fill-accent/20" />
            <circle r={30} strokeWidth={12} className="fill-accent stroke-white" />
          </g>
        )}
      </TerminalDiagram>
      <p id={descriptionId} className="text-detail text-secondary">
        <span role="status" className="block font-medium text-primary">
          {position && formatPosition(position)}
        </span>
        Click the diagram or use the arrow keys. Hold Shift for larger steps.
      </p>
    </div>
  );
}
