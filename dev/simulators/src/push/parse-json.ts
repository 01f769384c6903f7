/** Returns undefined for malformed `text`, which then fails the schema of the request. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
