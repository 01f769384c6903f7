import eslint from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import importSort from "eslint-plugin-simple-import-sort";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**/*.{ts,tsx}", "e2e/**/*.ts"];

const DEV_IMPORTS = {
  regex: "^@leylek/(dev-app|fixtures|launcher|simulators)|/dev/",
  message: "Shipped code must not import from dev/.",
};

const BARREL_IMPORTS = {
  regex: "^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/inter)$",
  allowTypeImports: true,
  message: "Use a deep import: Metro bundles every module that a barrel file exports.",
};

function restrictImports(workspace, forbiddenWorkspaces, additionalPatterns = []) {
  const names = forbiddenWorkspaces.join("|");
  const workspaceImports = {
    regex: `^@leylek/(${names})(/|$)|\\.\\./(${names})/src/`,
    message: `projects/${workspace} must not import from ${forbiddenWorkspaces.join(", ")}.`,
  };
  return {
    files: [`projects/${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS, workspaceImports, ...additionalPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    "**/{dist,.next,.expo,test-results}/",
    "**/*-env.d.ts",
    "projects/app/{android,ios}/",
  ]),
  eslint.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { "import-sort": importSort },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import-sort/imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["projects/{app,web}/**/*.{ts,tsx}", "dev/app/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports("shared", ["app", "server", "web"], [BARREL_IMPORTS]),
  restrictImports("app", ["server", "web"], [BARREL_IMPORTS]),
  restrictImports("server", ["app", "web"]),
  restrictImports("web", ["app", "server"]),
  {
    files: ["projects/{app,shared}/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "PluralRules", message: "Hermes lacks Intl.PluralRules." },
      ],
    },
  },
  {
    files: [...TEST_FILES, "**/*.{js,mjs,cjs}"],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
      // Tests have no type information, so no-floating-promises cannot find this.
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "fc.assert returns a promise; without await the test cannot fail.",
        },
      ],
    },
  },
);
