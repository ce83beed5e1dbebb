import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { Tensor, getGlobalLiteRtPromise, loadAndCompile, loadLiteRt } from "@litertjs/core";
import type { RunModel } from "@pendage/shared";

const requireModule = createRequire(import.meta.url);

/** LiteRT.js loads its WebAssembly glue as a Web Worker does, through `importScripts`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, "utf8")}; return ModuleFactory;`;
  const evaluateScript = new Function("require", "__dirname", "__filename", source);
  const ModuleFactory: unknown = evaluateScript(
    requireModule,
    path.dirname(scriptPath),
    scriptPath,
  );
  Object.assign(globalThis, { ModuleFactory });
}

function startRuntime(): Promise<unknown> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRt(path.join(requireModule.resolve("@litertjs/core"), "../../wasm/"));
}

/** Compiles a .tflite file with LiteRT.js under Node. */
export async function loadNodeModel(modelBytes: Uint8Array): Promise<RunModel> {
  await (getGlobalLiteRtPromise() ?? startRuntime());
  const model = await loadAndCompile(modelBytes, { accelerator: "wasm" });
  const inputShape = [...(model.getInputDetails()[0]?.shape ?? [])];
  return async (pixels) => {
    const input = new Tensor(pixels, inputShape);
    const outputs = await model.run([input]);
    const values = outputs.map((output) => new Float32Array(output.toTypedArray()));
    for (const tensor of [input, ...outputs]) tensor.delete();
    return values;
  };
}
