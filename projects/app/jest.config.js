const UNTRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
  "@shopify/flash-list",
  "@native-html",
  "@jsamr",
  "@tanstack",
  "react-freeze",
  "stringify-entities",
  "character-entities",
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    resolver: "<rootDir>/test/support/resolver.js",
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
  // Each test file leaves its copy of React Native in the worker, which would exhaust the heap.
  workerIdleMemoryLimit: "1GB",
};
