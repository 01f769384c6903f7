import { loadFlightSnapshot } from "@/lib/flight-snapshot";

const LOAD_TIMEOUT_MS = 10_000;

export async function GET(
  _request: Request,
  { params }: { params: Promise<{ flightId: string }> },
): Promise<Response> {
  const snapshot = await loadFlightSnapshot((await params).flightId, LOAD_TIMEOUT_MS);
  if (snapshot === undefined) return new Response(null, { status: 502 });
  return Response.json(snapshot, { headers: { "cache-control": "no-store" } });
}
