import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const TOOLING_PACKAGE_PATTERN = /node_modules\/(sql\.js|maplibre-gl|react-native-web|@litertjs)\//;
const TOOLING_DIRECTORY_PATTERN = /(^|\/)(dev|tests?|scripts|benchmarks)\//;

function isToolingSource(source: string): boolean {
  const pattern = source.includes("node_modules/")
    ? TOOLING_PACKAGE_PATTERN
    : TOOLING_DIRECTORY_PATTERN;
  return pattern.test(source);
}

/** Throws if the source map of either release bundle names a module of the preview or the tests. */
export function checkBundles(appDirectory: string): void {
  const exportDirectory = path.join(appDirectory, "dist");
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(exportDirectory, "metadata.json"), "utf8"),
  );
  const repositoryDirectory = path.join(appDirectory, "../..");

  for (const platform of ["ios", "android"]) {
    const bundle = metadata.fileMetadata[platform]?.bundle;
    assert(bundle, `metadata.json lists no ${platform} bundle`);
    const bundlePath = path.join(exportDirectory, bundle);
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    const sources = sourceMap.sources.map((source) => source.replace(repositoryDirectory, ""));

    assert(
      sources.some((source) => source.endsWith("device/createDeviceServices.ts")),
      `The ${platform} source map does not name createDeviceServices.ts`,
    );
    assert.deepEqual(sources.filter(isToolingSource), [], `The ${platform} bundle holds tooling`);
    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
    console.log(`${platform}: ${sources.length} modules, ${megabytes} MB, none from dev/ or test/`);
  }
}
