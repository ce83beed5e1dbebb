/**
 * Starts the fake servers and the preview on loopback.
 *
 *   --port N     the preview's port; the fake servers take the next three
 *   --static     serve a production export instead of Metro, as the Playwright flows do
 *   --tiles DIR  serve the real world geology tiles in DIR/{z}/{x}/{y}.mvt
 */
import { execFileSync, spawn } from "node:child_process";
import { createServer } from "node:http";
import path from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";
import { startFakeAssistantServer } from "../fakeAssistant/server";
import { startFakePrinterServer } from "../fakePrinter/server";
import { startFakeTileServer } from "../fakeTiles/server";
import { getFakeServerPorts } from "./ports";

const { values: options } = parseArgs({
  options: {
    port: { type: "string", default: "8081" },
    static: { type: "boolean", default: false },
    tiles: { type: "string" },
  },
});
const port = Number(options.port);
const projectDirectory = path.join(__dirname, "..");
const expoCliPath = require.resolve("expo/bin/cli");
const spawnOptions = {
  cwd: projectDirectory,
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
  },
} as const;

function serveExport(): void {
  execFileSync(process.execPath, [expoCliPath, "export", "--platform", "web"], spawnOptions);
  createServer(sirv(path.join(projectDirectory, "dist"), { single: true })).listen(
    port,
    "127.0.0.1",
  );
}

function startMetro(): void {
  const expoArguments = [expoCliPath, "start", "--web", "--localhost", "--port", String(port)];
  spawn(process.execPath, expoArguments, spawnOptions).on("exit", (code) => process.exit(code));
}

async function startPreview(): Promise<void> {
  const ports = getFakeServerPorts(port);
  const realTileDirectory =
    options.tiles && path.resolve(process.env.INIT_CWD ?? ".", options.tiles);
  await startFakeTileServer({ port: ports.tiles, realTileDirectory });
  await startFakeAssistantServer({ port: ports.assistant });
  await startFakePrinterServer({ port: ports.printer });
  if (options.static) serveExport();
  else startMetro();
  console.log(`\nPendage preview: http://localhost:${port}\n`);
}

void startPreview();
