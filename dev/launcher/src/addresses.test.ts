import { expect, it } from "vitest";

import { getDevAddresses } from "./addresses";

const INTERFACES = {
  lo: [{ family: "IPv4", internal: true, address: "127.0.0.1" }],
  docker0: [{ family: "IPv4", internal: false, address: "172.17.0.1" }],
  en0: [
    { family: "IPv6", internal: false, address: "fe80::1" },
    { family: "IPv4", internal: false, address: "192.168.1.20" },
  ],
};

it("advertises the local network address and listens on every interface", () => {
  expect(getDevAddresses({}, INTERFACES)).toMatchObject({
    publicHost: "192.168.1.20",
    listenHost: "0.0.0.0",
  });
});

it("advertises the loopback address on a machine without a network", () => {
  expect(getDevAddresses({}, { lo: INTERFACES.lo }).publicHost).toBe("127.0.0.1");
});

it("listens only on the loopback interface when DEV_HOST names it", () => {
  expect(getDevAddresses({ DEV_HOST: "localhost" }, INTERFACES).listenHost).toBe("127.0.0.1");
});

it("adds DEV_PORT_OFFSET to every port", () => {
  const { ports } = getDevAddresses({ DEV_PORT_OFFSET: "10" }, INTERFACES);

  expect(ports).toEqual({ api: 4010, feed: 4110, web: 3010, metro: 8091 });
});

it.each([
  [
    { DEV_PORT_OFFSET: "ten" },
    'DEV_PORT_OFFSET must be an integer from 0 to 50000, received "ten"',
  ],
  [
    { DEV_HOST: "http://pc" },
    'DEV_HOST must be a host name or an IPv4 address, received "http://pc"',
  ],
])("rejects %o", (settings, expectedMessage) => {
  expect(() => getDevAddresses(settings, INTERFACES)).toThrow(expectedMessage);
});
