import { addUrlScheme } from "@leylek/shared/staff";
import * as z from "zod";

const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

/** Returns the href for a web address, an email address or a phone number as typed, or null. */
export function parseLinkAddress(text: string): string | null {
  const address = text.trim().replace(/^(mailto|tel):/i, "");
  if (z.email().safeParse(address).success) return `mailto:${address}`;

  const phoneNumber = address.replace(/[\s()-]/g, "");
  if (PHONE_NUMBER_PATTERN.test(phoneNumber)) return `tel:${phoneNumber}`;

  return z.httpUrl().safeParse(addUrlScheme(address)).data ?? null;
}
