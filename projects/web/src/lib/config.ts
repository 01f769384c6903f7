import { webUrlSchema } from "@leylek/shared";

type Environment = Record<string, string | undefined>;

interface Config {
  /** The server's address as this process reaches it, without a trailing slash. */
  apiUrl: string;
  /** This project's origin, which the staff API requires in the Origin header. */
  webOrigin: string;
}

function parseUrl(name: string, environment: Environment): string {
  const value = environment[name] ?? "";
  const url = webUrlSchema.safeParse(value).data;
  if (!url) throw new Error(`${name} must be an http or https URL, received "${value}"`);
  return url;
}

/** @throws Error that names the first invalid variable. */
export function parseConfig(environment: Environment): Config {
  return {
    apiUrl: parseUrl("API_URL", environment).replace(/\/+$/, ""),
    webOrigin: new URL(parseUrl("WEB_URL", environment)).origin,
  };
}

/** After an error thrown at start-up, Next would keep running and fail every request. */
export function exitOnInvalidConfig(): void {
  try {
    parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
