import { build } from "esbuild";

import packageJson from "./package.json" with { type: "json" };

// @leylek/shared is TypeScript source, so it is bundled; other dependencies load from node_modules.
const external = Object.keys(packageJson.dependencies).filter((name) => name !== "@leylek/shared");

await build({
  entryPoints: ["src/index.ts", "src/push/http2-worker.ts", "src/commands/*.ts"],
  // src/content-directory.ts requires every bundle to be directly in dist/.
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node22",
  sourcemap: true,
  external,
  logLevel: "info",
});
