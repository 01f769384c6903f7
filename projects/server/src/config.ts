import { webUrlSchema } from "@leylek/shared";
import * as z from "zod";

/** Variables whose values never appear in an error message. */
const SECRET_VARIABLES = new Set(["DATABASE_URL", "AUTH_SECRET"]);

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10;

export class ConfigError extends Error {}

function defineInteger(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const urlSchema = z
  .string({ error: "is required" })
  .refine((value) => webUrlSchema.safeParse(value).success, "must be an http or https URL");

const databaseUrlSchema = z
  .string({ error: "is required" })
  .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL");

const baseUrlSchema = urlSchema.transform((url) => url.replace(/\/+$/, ""));

const originSchema = urlSchema.transform((url) => new URL(url).origin);

function isStrongSecret(secret: string): boolean {
  const isRepetition = /^(.+)\1+$/.test(secret);
  const isVaried = new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTER_COUNT;
  return secret.length >= MIN_SECRET_LENGTH && isVaried && !isRepetition;
}

const secretSchema = z
  .string({ error: "is required" })
  .refine(
    isStrongSecret,
    `must be at least ${MIN_SECRET_LENGTH} random characters, as from "openssl rand -base64 32"`,
  );

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().default("0.0.0.0"),
  PORT: defineInteger(0, 65_535).default(4000),
  PUBLIC_URL: baseUrlSchema,
  TRUST_PROXY: defineInteger(0, 10).default(0),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: defineInteger(1, 65_535).optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"], {
      error: "must be debug, info, warn, error or silent",
    })
    .default("info"),
  FEED_URL: urlSchema,
  FEED_POLL_INTERVAL_SECONDS: defineInteger(1, 300).default(30),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_ORIGIN: baseUrlSchema.default("https://api.push.apple.com"),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_ORIGIN: baseUrlSchema.default("https://fcm.googleapis.com"),
  METAR_URL: urlSchema.optional(),
  AUTH_SECRET: secretSchema,
  WEB_URL: originSchema,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

function describeIssue(issue: z.core.$ZodIssue, variables: Environment): string {
  const name = String(issue.path[0]);
  const value = variables[name];
  const isPrintable = value !== undefined && !SECRET_VARIABLES.has(name);
  return `${name} ${issue.message}${isPrintable ? `, received "${value}"` : ""}`;
}

/**
 * Validates `environment`, in which an empty value counts as unset.
 * @throws ConfigError with one line for each invalid variable.
 */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => describeIssue(issue, variables));
    throw new ConfigError(lines.join("\n"));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** For the commands, which need no other variable. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
