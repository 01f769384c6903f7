import type { Flight, FlightPhase, FlightPhaseKind, Tone } from "@leylek/shared";
import type { LucideIcon } from "lucide-react-native";
import BaggageClaim from "lucide-react-native/icons/baggage-claim";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import DoorClosed from "lucide-react-native/icons/door-closed";
import DoorOpen from "lucide-react-native/icons/door-open";
import Footprints from "lucide-react-native/icons/footprints";
import Hourglass from "lucide-react-native/icons/hourglass";
import Luggage from "lucide-react-native/icons/luggage";
import Megaphone from "lucide-react-native/icons/megaphone";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import Signpost from "lucide-react-native/icons/signpost";
import Split from "lucide-react-native/icons/split";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

/** The props of each part of a phase card. */
export interface PhaseProps {
  flight: Flight;
  phase: FlightPhase;
}

export const PHASE_APPEARANCES: Record<FlightPhaseKind, { icon: LucideIcon; tone: Tone }> = {
  upcoming: { icon: CalendarClock, tone: "neutral" },
  long_delay: { icon: ClockAlert, tone: "warning" },
  check_in: { icon: Luggage, tone: "success" },
  awaiting_gate: { icon: Hourglass, tone: "neutral" },
  gate: { icon: Footprints, tone: "info" },
  gate_changed: { icon: TriangleAlert, tone: "warning" },
  boarding: { icon: DoorOpen, tone: "info" },
  last_call: { icon: Megaphone, tone: "danger" },
  gate_closed: { icon: DoorClosed, tone: "neutral" },
  departed: { icon: PlaneTakeoff, tone: "neutral" },
  approaching: { icon: PlaneLanding, tone: "info" },
  landed: { icon: PlaneLanding, tone: "success" },
  carousel: { icon: BaggageClaim, tone: "success" },
  transfer: { icon: Signpost, tone: "info" },
  cancelled: { icon: CircleX, tone: "danger" },
  diverted: { icon: Split, tone: "danger" },
  no_recent_update: { icon: ClockAlert, tone: "neutral" },
};
