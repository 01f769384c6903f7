import { buildArrival, buildFlight } from "@leylek/fixtures/factories";
import { describe, expect, it } from "vitest";

import { planConnections } from "./connectionPlan";

const NOW = new Date("2027-01-09T09:00:00+03:00");
const LEGS = [
  buildArrival({ id: "in", scheduledTime: "2027-01-09T10:00:00+03:00" }),
  buildFlight({ id: "early", scheduledTime: "2027-01-09T12:00:00+03:00" }),
  buildFlight({ id: "late", scheduledTime: "2027-01-09T18:00:00+03:00" }),
].map((flight) => ({ flight, feedCheckedAt: null }));

function listIds(connections) {
  return connections.map(({ id }) => id);
}

describe("planConnections", () => {
  it("lists the unanswered pairs, soonest departure first", () => {
    expect(listIds(planConnections(LEGS, {}, NOW).unanswered)).toEqual(["in:early", "in:late"]);
  });

  it.each(["one_booking", "separate_tickets"])("confirms a pair answered with %s", (answer) => {
    const plan = planConnections(LEGS, { "in:late": answer }, NOW);

    expect(plan.confirmed).toMatchObject([{ id: "in:late", answer }]);
  });

  it("asks nothing more about a flight of a confirmed connection", () => {
    expect(planConnections(LEGS, { "in:late": "one_booking" }, NOW).unanswered).toEqual([]);
  });

  it("moves a declined pair out of the unanswered ones", () => {
    const plan = planConnections(LEGS, { "in:early": "not_connecting" }, NOW);

    expect(plan).toMatchObject({ declined: [{ id: "in:early" }], unanswered: [{ id: "in:late" }] });
  });

  it("confirms only the first of two connections that share a flight", () => {
    const plan = planConnections(
      LEGS,
      { "in:early": "one_booking", "in:late": "one_booking" },
      NOW,
    );

    expect(listIds(plan.confirmed)).toEqual(["in:early"]);
  });
});
