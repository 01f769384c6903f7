import type { ResponseConfig, RouteConfig, ZodContentObject } from "@asteasolutions/zod-to-openapi";
import { errorResponseSchema } from "@leylek/shared";
import * as z from "zod";

export function describeJson(schema: z.ZodType): ZodContentObject {
  return { "application/json": { schema } };
}

/** `codes` are the possible values of `error.code`. */
export function describeError(...codes: string[]): ResponseConfig {
  const description = codes.map((code) => `\`${code}\``).join(" or ");
  return { description, content: describeJson(errorResponseSchema) };
}

/** Returns the 200 and 304 responses of a GET. Both have an ETag and `otherHeaders`. */
export function describeConditionalGet(
  content: ZodContentObject,
  otherHeaders: z.ZodRawShape = {},
): RouteConfig["responses"] {
  const headers = z.object({ etag: z.string(), ...otherHeaders });
  return {
    200: { description: "The current content.", headers, content },
    304: { description: "If-None-Match has the current ETag.", headers },
  };
}
