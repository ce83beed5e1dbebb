import { readdirSync, readFileSync } from "node:fs";
import { isValidTileContent } from "@pendage/map";
import { getReferencePath } from "./referenceData";

function readReferenceFile(relativePath: string): Uint8Array {
  return readFileSync(getReferencePath(relativePath));
}

test("every real world geology tile is accepted", () => {
  const tilePaths = readdirSync(getReferencePath("maps/world"), {
    recursive: true,
    encoding: "utf8",
  }).filter((tilePath) => tilePath.endsWith(".mvt"));
  const rejectedPaths = tilePaths.filter(
    (tilePath) => !isValidTileContent(readReferenceFile(`maps/world/${tilePath}`), "mvt"),
  );
  expect(tilePaths.length).toBeGreaterThan(21);
  expect(rejectedPaths).toEqual([]);
});

describe.each(["mapserver-error-page.html", "mapserver-service-exception.xml"])(
  "%s",
  (fileName) => {
    test.each(["png", "mvt"] as const)("is rejected as a %s tile", (format) => {
      expect(isValidTileContent(readReferenceFile(`maps/replies/${fileName}`), format)).toBe(false);
    });
  },
);
