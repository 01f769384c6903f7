import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

import { type DevAddresses, getPublicUrl, isLoopbackHost } from "./addresses";
import { readSettings, REPOSITORY_DIRECTORY } from "./settings";
import { SetupError } from "./setup-error";

export function createMetroCommand({ publicHost, ports }: DevAddresses): ConcurrentlyCommandInput {
  const hostFlag = isLoopbackHost(publicHost) ? "--localhost" : "--lan";
  return {
    name: "app",
    command: `npm start --silent --workspace @leylek/dev-app -- --port ${ports.metro} ${hostFlag}`,
    // Expo shows bundling progress and reads key commands only when it has the terminal.
    raw: true,
    env: {
      // Without these two, Expo contacts its hosted services and downloads DevTools.
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TELEMETRY: "1",
      ...readSettings(),
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_PUBLIC_API_PORT: ports.api,
      EXPO_PUBLIC_SIMULATOR_PORT: ports.feed,
      EXPO_PUBLIC_WEB_PORT: ports.web,
    },
  };
}

export function createWebCommand(
  addresses: DevAddresses,
  apiUrl: string,
): ConcurrentlyCommandInput {
  const { listenHost, ports } = addresses;
  return {
    name: "web",
    command: `npm run dev --silent --workspace @leylek/web -- --hostname ${listenHost} --port ${ports.web}`,
    env: { API_URL: apiUrl, WEB_URL: getPublicUrl(addresses, "web") },
  };
}

/**
 * Runs `commands` until one of them exits or this process gets a signal, then stops the others.
 * @throws SetupError when the first command to exit fails.
 */
export async function runCommands(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, {
    cwd: REPOSITORY_DIRECTORY,
    prefix: "name",
    killOthersOn: ["success", "failure"],
    successCondition: "first",
  });
  await result.catch(() => {
    throw new SetupError("A command failed: see its output above.");
  });
}
