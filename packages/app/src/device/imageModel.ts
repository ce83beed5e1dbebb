import type { RunModel } from "@pendage/shared";
import { Asset } from "expo-asset";
import { loadTensorflowModel } from "react-native-fast-tflite";

/** Loads the bundled model on the CPU. */
export async function loadDeviceImageModel(): Promise<RunModel> {
  // In an Android release build, require() resolves to a resource name that the library cannot
  // open. expo-asset copies the resource to a file, without using the network.
  const { localUri } = await Asset.fromModule(
    require("../../assets/model/recognition.tflite"),
  ).downloadAsync();
  if (!localUri) throw new Error("recognition.tflite has no localUri after downloadAsync()");
  const model = await loadTensorflowModel({ url: localUri }, []);

  return async (input) => {
    const outputBuffers = await model.run([input.buffer]);
    // The library overwrites these buffers on the next run.
    return outputBuffers.map((buffer) => new Float32Array(buffer).slice());
  };
}
