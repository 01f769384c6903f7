import { fetchApi, relayFile } from "@/lib/api";

export async function GET(
  request: Request,
  { params }: { params: Promise<{ fileName: string }> },
): Promise<Response> {
  const { fileName } = await params;
  const { search } = new URL(request.url);
  return relayFile(await fetchApi(`/media/${encodeURIComponent(fileName)}${search}`));
}
