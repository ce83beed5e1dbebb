/**
 * Runs every script in scripts/generators. Each derives a git-ignored file from an npm package, so
 * `npm ci` runs this after installation.
 */
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

const generatorDirectory = path.join(__dirname, "generators");

for (const fileName of readdirSync(generatorDirectory).sort()) {
  const scriptPath = path.join(generatorDirectory, fileName);
  execFileSync(process.execPath, ["--import", "tsx", scriptPath], { stdio: "inherit" });
}
