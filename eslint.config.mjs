import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const SHIPPED_SOURCE = ["packages/*/src/**", "packages/app/app/**", "packages/app/index.tsx"];

const TOOLING_IMPORTS = {
  group: ["@pendage/dev", "@pendage/dev/*", "**/dev/**", "**/test/**", "node:*"],
  message: "Shipped source cannot import dev/, test/ or Node modules.",
};
const APP_IMPORTS = {
  group: ["@pendage/app", "@pendage/app/*"],
  message: "Imports run one way: dev -> app -> map -> shared.",
};
const PLATFORM_IMPORTS = {
  regex: "^(react|expo|@react-native|@maplibre/maplibre-react-native|@pendage/map)",
  message: "This module must load under plain Node.",
};
const DEVICE_IMPORTS = {
  regex:
    "^(expo-(camera|clipboard|constants|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|localization|location|print|secure-store|sensors|sharing|speech-recognition|sqlite)|react-native-fast-tflite|@react-native-community/(netinfo|datetimepicker)|@maplibre/maplibre-react-native|@pendage/map/native)",
  message: "Only src/device/ imports a device capability. Use the Services object.",
};
const SQL_IMPORTS = { regex: "^drizzle-orm", message: "Only src/db/ writes SQL." };

function restrictImports(files, patterns) {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this.";
const ITERATOR_HELPER_CALL =
  "CallExpression[callee.property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]" +
  "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
  ":not([callee.object.callee.object.name='Object'])";

export default defineConfig(
  {
    ignores: ["**/dist/", "**/.expo/", "**/generated/", "dev/public/", "test-results/", ".cache/"],
  },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { "react-hooks": reactHooks },
    rules: {
      eqeqeq: "error",
      "no-undef": "off",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Metro resolves assets and lazily loaded tables through require().
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/test/**", "tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_SOURCE,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["crypto", "Buffer", "WebAssembly", "Iterator", "window", "document"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: "__DEV__", message: "The entry point selects services; source has no dev branch." },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
        {
          object: "Intl",
          allowProperties: ["Collator", "NumberFormat", "DateTimeFormat"],
          message: HERMES_MESSAGE,
        },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(
    ["packages/shared/src/**", "packages/map/src/**"],
    [APP_IMPORTS, PLATFORM_IMPORTS],
  ),
  restrictImports(["packages/map/src/native/**"], [APP_IMPORTS]),
  restrictImports(["packages/app/{app,src}/**"], [DEVICE_IMPORTS, SQL_IMPORTS]),
  restrictImports(["packages/app/src/device/**"], [SQL_IMPORTS]),
  restrictImports(["packages/app/src/db/**"], [DEVICE_IMPORTS]),
);
