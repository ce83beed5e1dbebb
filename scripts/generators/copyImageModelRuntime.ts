/** Copies the image model and LiteRT.js's WebAssembly files to where the preview serves them. */
import { cpSync } from "node:fs";
import path from "node:path";
import { MODEL_PATH } from "../model/paths";

const VENDOR_DIRECTORY = path.join(__dirname, "../../dev/public/vendor");
const runtimeDirectory = path.join(require.resolve("@litertjs/core"), "../../wasm");

cpSync(runtimeDirectory, path.join(VENDOR_DIRECTORY, "litert"), { recursive: true });
cpSync(MODEL_PATH, path.join(VENDOR_DIRECTORY, path.basename(MODEL_PATH)));
