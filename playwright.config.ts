import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/server/findChromium";
import type { PreviewOptions } from "./tests/e2e/fixtures";

const STATIC_PREVIEW_PORT = 8181;
const SCREENSHOT_DIRECTORY = "tests/e2e/screenshots";
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Set PREVIEW_URL to test a preview that is already running, instead of a new export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig<PreviewOptions>({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: "en-GB",
    launchOptions: {
      executablePath: findChromium(),
      // SwiftShader gives the map WebGL without a GPU. Everything else is faster drawn without it.
      args: [
        "--use-angle=swiftshader",
        "--enable-unsafe-swiftshader",
        "--disable-gpu-compositing",
        "--disable-gpu-rasterization",
        "--disable-accelerated-2d-canvas",
      ],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run dev --workspace @pendage/dev -- --static --port ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
        timeout: 900_000,
      },
  projects: [
    { name: "flows", testDir: "tests/e2e/flows" },
    { name: "benchmarks", testDir: "benchmarks/screens" },
    { name: "screenshots-light", testDir: SCREENSHOT_DIRECTORY },
    { name: "screenshots-dark", testDir: SCREENSHOT_DIRECTORY, use: { colorScheme: "dark" } },
    { name: "screenshots-small", testDir: SCREENSHOT_DIRECTORY, use: { viewport: SMALL_VIEWPORT } },
    {
      name: "screenshots-small-dark",
      testDir: SCREENSHOT_DIRECTORY,
      use: { viewport: SMALL_VIEWPORT, colorScheme: "dark" },
    },
    { name: "screenshots-large-text", testDir: SCREENSHOT_DIRECTORY, use: { textScale: 1.5 } },
  ],
});
