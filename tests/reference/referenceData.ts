import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns the absolute path of `relativePath` inside REFERENCE_DATA_DIRECTORY. */
export function getReferencePath(relativePath: string) {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory || !existsSync(directory)) {
    throw new Error(`REFERENCE_DATA_DIRECTORY must name a directory, received "${directory}"`);
  }
  return path.resolve(directory, relativePath);
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readFileSync(getReferencePath(relativePath), "utf8"));
}
