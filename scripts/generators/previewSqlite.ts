/** Copies the SQLite WebAssembly module to the directory that the preview serves. */
import { cpSync } from "node:fs";
import path from "node:path";

cpSync(
  require.resolve("sql.js/dist/sql-wasm-browser.wasm"),
  path.join(__dirname, "../../dev/public/vendor/sql-wasm-browser.wasm"),
);
