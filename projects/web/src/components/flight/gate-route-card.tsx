import {
  estimateWalkDuration,
  type FlightPhase,
  type FlightPhaseKind,
  formatAirportTime,
  formatMinuteRange,
  formatSvgPath,
  getGateRoute,
  getTerminalViewBox,
  type Language,
  TERMINAL_LAYOUT,
} from "@leylek/shared";
import { Footprints } from "lucide-react";
import type { ReactElement } from "react";

import { MESSAGES } from "@/components/public/messages";
import { TerminalDiagram } from "@/components/terminal-diagram";

const ASPECT_RATIO = 16 / 9;
const ROUTE_PHASES: FlightPhaseKind[] = [
  "long_delay",
  "gate",
  "gate_changed",
  "boarding",
  "last_call",
];

interface GateRouteCardProps {
  gate: string | null;
  phase: FlightPhase;
  language: Language;
}

export function GateRouteCard({ gate, phase, language }: GateRouteCardProps): ReactElement | null {
  const route = getGateRoute(gate);
  const walkDuration = estimateWalkDuration(gate);
  if (!gate || !route || !walkDuration || !ROUTE_PHASES.includes(phase.kind)) return null;

  const messages = MESSAGES[language];
  const start = TERMINAL_LAYOUT[route.checkpoint];
  const end = route.gate.position;

  return (
    <section className="card p-1">
      <TerminalDiagram
        role="img"
        aria-label={messages.formatRouteLabel(gate)}
        viewBox={getTerminalViewBox(route.points, ASPECT_RATIO)}
      >
        <path
          d={formatSvgPath(route.points)}
          strokeWidth={18}
          className="fill-none stroke-accent"
        />
        <circle
          cx={start.x}
          cy={start.y}
          r={32}
          strokeWidth={15}
          className="fill-surface stroke-accent"
        />
        <text x={start.x} y={start.y + 110} fontSize={50} fontWeight={600} className="fill-primary">
          {messages[route.checkpoint]}
        </text>
        <g transform={`translate(${end.x} ${end.y})`}>
          <rect
            x={-105}
            y={-58}
            width={210}
            height={116}
            rx={34}
            strokeWidth={10}
            className="fill-gate stroke-surface"
          />
          <text dy="0.35em" fontSize={64} className="fill-on-gate">
            {gate}
          </text>
        </g>
      </TerminalDiagram>
      <div className="flex items-center gap-2.5 px-3 pt-2.5 pb-2">
        <Footprints size={18} />
        <p>
          <strong>{messages.formatWalk(formatMinuteRange(walkDuration, language))}</strong>
          {phase.gateDeadline && (
            <>
              {" · "}
              <span className="inline-block">
                {messages.formatGateDeadline(formatAirportTime(phase.gateDeadline))}
              </span>
            </>
          )}
          {route.gate.name === null && (
            <span className="block text-detail text-secondary">
              {messages.formatPierOnly(route.gate.pier)}
            </span>
          )}
        </p>
      </div>
    </section>
  );
}
