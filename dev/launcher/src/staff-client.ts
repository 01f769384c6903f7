import type { SignInInput } from "@leylek/shared/staff";

/** Calls the server as the web project does for one browser, whose cookies it keeps. */
export interface StaffClient {
  cookies: Map<string, string>;
  /** A Buffer is sent as it is, and any other `body` as JSON. */
  sendRequest: (
    method: string,
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ) => Promise<Response>;
  signIn: (credentials: SignInInput, headers?: Record<string, string>) => Promise<Response>;
}

export function createStaffClient(apiUrl: string, webUrl: string): StaffClient {
  const cookies = new Map<string, string>();

  const sendRequest: StaffClient["sendRequest"] = async (method, path, body, headers) => {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(apiUrl + path, {
      method,
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
      headers: {
        origin: webUrl,
        cookie: [...cookies].map(([name, value]) => `${name}=${value}`).join("; "),
        "content-type": isFile ? "application/octet-stream" : "application/json",
        ...headers,
      },
    });
    for (const cookie of response.headers.getSetCookie()) {
      const [name = "", value = ""] = cookie.split(/[=;]/);
      cookies.set(name, value);
    }
    return response;
  };

  return {
    cookies,
    sendRequest,
    signIn: (credentials, headers) =>
      sendRequest("POST", "/api/auth/sign-in/email", credentials, headers),
  };
}
