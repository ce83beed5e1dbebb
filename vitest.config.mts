import { defineConfig } from "vitest/config";

// Vitest runs code that needs no React Native runtime. Jest runs the rest (jest.config.js).
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["{packages/*,dev,scripts}/test/**/*.test.ts"],
          exclude: ["packages/app/test/device/**"],
          globals: true,
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: "reference",
          include: ["tests/reference/**/*.test.ts"],
          globals: true,
          testTimeout: 900_000,
        },
      },
    ],
  },
});
