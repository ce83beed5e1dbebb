import { loadTensorflowModel } from "react-native-fast-tflite";
import { loadDeviceImageModel } from "../../src/device/imageModel";

const mockOutput = new Float32Array(1);

jest.mock("../../assets/model/recognition.tflite", () => 1);
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///cache/model.tflite" }) }),
  },
}));
// Like HybridTfliteModel.cpp, this returns the same buffer from every run.
jest.mock("react-native-fast-tflite", () => ({
  loadTensorflowModel: jest.fn(async () => ({
    async run([input]: [ArrayBuffer]) {
      mockOutput.set(new Float32Array(input));
      return [mockOutput.buffer];
    },
  })),
}));

test("loads the model from a local file, with no delegate", async () => {
  await loadDeviceImageModel();
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: "file:///cache/model.tflite" }, []);
});

test("a later run does not overwrite an earlier result", async () => {
  const runModel = await loadDeviceImageModel();
  const [firstOutput] = await runModel(Float32Array.of(1));
  await runModel(Float32Array.of(2));
  expect(firstOutput).toEqual(Float32Array.of(1));
});
