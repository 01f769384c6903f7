/** Returns the status together with the fields of the response's `error`. */
export async function readError(response) {
  return { status: response.status, ...(await response.json()).error };
}
