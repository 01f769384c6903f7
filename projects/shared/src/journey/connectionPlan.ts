import type { ConnectionLeg } from "./connectionAssessment";
import { type Connection, findConnections } from "./connections";

export const CONNECTION_ANSWERS = ["one_booking", "separate_tickets", "not_connecting"] as const;
export type ConnectionAnswer = (typeof CONNECTION_ANSWERS)[number];
export type ConnectionAnswers = Partial<Record<string, ConnectionAnswer>>;

export interface PlannedConnection<Leg> extends Connection<Leg> {
  answer: ConnectionAnswer | null;
}

export interface ConnectionPlan<Leg> {
  /** On one booking or on separate tickets. No two of them share a flight. */
  confirmed: PlannedConnection<Leg>[];
  declined: PlannedConnection<Leg>[];
  /** The pairs to ask about. None of them has a flight of a confirmed connection. */
  unanswered: PlannedConnection<Leg>[];
}

export function isConnectionConfirmed({ answer }: PlannedConnection<unknown>): boolean {
  return answer === "one_booking" || answer === "separate_tickets";
}

/** Groups the possible connections among `legs` by the traveller's `answers`, keyed by their ids. */
export function planConnections<Leg extends ConnectionLeg>(
  legs: readonly Leg[],
  answers: ConnectionAnswers,
  now: Date,
): ConnectionPlan<Leg> {
  const connections = findConnections(legs, now).map((connection) => ({
    ...connection,
    answer: answers[connection.id] ?? null,
  }));
  const confirmed: PlannedConnection<Leg>[] = [];

  function hasUnusedLegs({ arrival, departure }: PlannedConnection<Leg>): boolean {
    return confirmed.every((other) => other.arrival !== arrival && other.departure !== departure);
  }

  for (const connection of connections) {
    if (isConnectionConfirmed(connection) && hasUnusedLegs(connection)) confirmed.push(connection);
  }
  const others = connections.filter(hasUnusedLegs);
  return {
    confirmed,
    declined: others.filter(({ answer }) => answer === "not_connecting"),
    unanswered: others.filter(({ answer }) => answer === null),
  };
}
