// Jest runs the tests that need React Native, once per platform. Vitest runs the rest.

/** Packages published as ES modules or uncompiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify",
  "@maplibre",
  "@mapbox",
  "@zip.js",
  "d3-",
  "internmap",
  "magvar",
  "pbf",
];

function defineProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/packages", "<rootDir>/tests/reference"],
    setupFilesAfterEnv: ["<rootDir>/packages/app/test/support/jestSetup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`, "/generated/"],
  };
}

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: "2GB",
  projects: ["ios", "android"].flatMap((platform) => [
    defineProject(platform, platform, [
      "<rootDir>/packages/app/test/{screens,device}/**/*.test.ts?(x)",
    ]),
    defineProject(`reference-${platform}`, platform, ["<rootDir>/tests/reference/**/*.test.tsx"]),
  ]),
};
