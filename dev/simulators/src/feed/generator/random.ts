import { hash } from "node:crypto";

const UINT32_RANGE = 2 ** 32;

/** Each value depends only on the key and `label`, never on the order of the calls. */
export interface Random {
  /** From 0 up to, but excluding, 1. */
  getFraction: (label: string) => number;
  /** From `min` to `max`, both included. */
  getInteger: (label: string, min: number, max: number) => number;
  getBoolean: (label: string, probability: number) => boolean;
  pickItem: (label: string, items: readonly string[]) => string;
}

export function createRandom(key: string): Random {
  function getFraction(label: string): number {
    return hash("sha1", `${key} ${label}`, "buffer").readUInt32BE() / UINT32_RANGE;
  }

  function getInteger(label: string, min: number, max: number): number {
    return min + Math.floor(getFraction(label) * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (label, probability) => getFraction(label) < probability,
    pickItem: (label, items) => items[getInteger(label, 0, items.length - 1)] ?? "",
  };
}
