// Fails the build when a phone bundle holds a module from dev/ or one that only a browser needs.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|node_modules\/(react-native-web|react-dom))\//;
const ENTRY_SOURCE_PATTERN = /^\/?projects\/app\/index\.ts$/;

function listBundleSources(platform) {
  const directory = path.join(__dirname, "../dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".hbc.map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

for (const platform of ["ios", "android"]) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The source map of the ${platform} Hermes bundle lacks the phone entry`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
