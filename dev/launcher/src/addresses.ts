import { networkInterfaces } from "node:os";

import { renderUnicodeCompact } from "uqr";

import { readSettings } from "./settings";
import { SetupError } from "./setup-error";

const LOOPBACK_HOST = "127.0.0.1";
const MAX_PORT_OFFSET = 50_000;
/** The interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(br|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i;

export interface DevAddresses {
  /** The host in every URL that a phone or a browser is given. */
  publicHost: string;
  listenHost: string;
  ports: { api: number; feed: number; web: number; metro: number };
}

function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

function parsePortOffset(text = "0"): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT_OFFSET) return Number(text);
  throw new SetupError(
    `DEV_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${text}"`,
  );
}

export function isLoopbackHost(host: string): boolean {
  return host === LOOPBACK_HOST || host === "localhost";
}

/** @throws SetupError when DEV_HOST or DEV_PORT_OFFSET is invalid. */
export function getDevAddresses(
  settings = readSettings(),
  interfaces = networkInterfaces(),
): DevAddresses {
  const publicHost = settings.DEV_HOST ?? findLanAddress(interfaces) ?? LOOPBACK_HOST;
  if (!/^[\w.-]+$/.test(publicHost)) {
    throw new SetupError(
      `DEV_HOST must be a host name or an IPv4 address, received "${publicHost}"`,
    );
  }
  const offset = parsePortOffset(settings.DEV_PORT_OFFSET);
  return {
    publicHost,
    listenHost: isLoopbackHost(publicHost) ? LOOPBACK_HOST : "0.0.0.0",
    ports: { api: 4000 + offset, feed: 4100 + offset, web: 3000 + offset, metro: 8081 + offset },
  };
}

export function getPublicUrl(addresses: DevAddresses, name: keyof DevAddresses["ports"]): string {
  return `http://${addresses.publicHost}:${addresses.ports[name]}`;
}

export function printAddresses(addresses: DevAddresses, otherUrls: Record<string, string>): void {
  const { publicHost, ports } = addresses;
  const expoGoUrl = `exp://${publicHost}:${ports.metro}`;
  if (!isLoopbackHost(publicHost))
    console.log(`\n${renderUnicodeCompact(expoGoUrl, { border: 2 })}`);

  const entries = Object.entries({
    // The app's SQLite needs a secure context, which a browser grants to localhost.
    "App in a browser": `http://localhost:${ports.metro}`,
    "App in Expo Go": expoGoUrl,
    API: getPublicUrl(addresses, "api"),
    ...otherUrls,
  });
  const labelWidth = Math.max(...entries.map(([label]) => label.length));
  const lines = entries.map(([label, url]) => `  ${label.padEnd(labelWidth)}  ${url}`);
  console.log(`\nLeylek is running. Ctrl-C stops it.\n\n${lines.join("\n")}\n`);
}
