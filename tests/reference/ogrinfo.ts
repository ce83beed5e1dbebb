import { execFileSync } from "node:child_process";

export interface OgrFeature {
  /** Fields that GDAL types as Integer or Real are numbers. Null fields are absent. */
  properties: Record<string, string | number>;
  /** [x, y], or [] without a geometry. */
  point: number[];
}

/** Parses the lines "  dip (Real) = 32" and "  POINT (5.5 46.7)". A string can span lines. */
function parseFeature(text: string): OgrFeature {
  const feature: OgrFeature = { properties: {}, point: [] };
  for (const item of text.replace(/\n+$/, "").split(/\n {2}(?=\w+ \(\S+\) = |POINT )/)) {
    const [, name, type = "", value = ""] = /^(\w+) \((\S+)\) = (.*)$/s.exec(item) ?? [];
    const [, x, y] = /^POINT (?:Z )?\(([^ ]+) ([^ )]+)/.exec(item) ?? [];
    if (x && y) feature.point = [Number(x), Number(y)];
    if (name && value !== "(null)") {
      feature.properties[name] = ["Integer", "Real"].includes(type) ? Number(value) : value;
    }
  }
  return feature;
}

/** Returns every feature of `filePath` as GDAL reads it. Its JSON output needs GDAL 3.7. */
export function readOgrFeatures(
  filePath: string,
  openOptions: readonly string[] = [],
): OgrFeature[] {
  const optionArguments = openOptions.flatMap((option) => ["-oo", option]);
  const output = execFileSync("ogrinfo", ["-ro", "-al", "-q", ...optionArguments, filePath], {
    encoding: "utf8",
    maxBuffer: 1e8,
  });
  return output
    .split(/^OGRFeature\(.*\):\d+/m)
    .slice(1)
    .map(parseFeature);
}
