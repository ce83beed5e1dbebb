/** Copies the web worker of maplibre-gl to the preview's static files. Metro cannot bundle it. */
import { cpSync } from "node:fs";
import path from "node:path";

const WORKER_FILE_NAME = "maplibre-gl-worker.mjs";

const packageDirectory = path.dirname(require.resolve("maplibre-gl/package.json"));
cpSync(
  path.join(packageDirectory, "dist", WORKER_FILE_NAME),
  path.join(__dirname, "../../dev/public/vendor", WORKER_FILE_NAME),
);
