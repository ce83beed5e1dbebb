import { render, screen } from "@testing-library/react-native";
import { Camera as ExpoCamera } from "expo-camera";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { createDeviceCamera } from "../../src/device/camera";
import { DeviceCameraPreview } from "../../src/device/CameraPreview";
import { createDeviceImageProcessor } from "../../src/device/imageProcessor";
import { createDevicePhotoPicker } from "../../src/device/photoPicker";

const mockDeletedUris: string[] = [];

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///app/cache/" } },
  File: jest.fn((uri: string) => ({
    exists: true,
    bytes: async () => Uint8Array.of(0xff, 0xd8),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

beforeEach(() => {
  mockDeletedUris.length = 0;
});

describe("camera", () => {
  test("a first refusal is final on iOS and can be asked again on Android", async () => {
    const canAskAgain = Platform.OS === "android";
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain,
    });
    expect(await createDeviceCamera().requestPermission()).toBe(canAskAgain ? "denied" : "blocked");
  });

  test("full zoom uses half of the exponential iOS range and all of Android's", () => {
    render(<DeviceCameraPreview zoom={1} onError={jest.fn()} />);
    expect(screen.root).toHaveProp("zoom", Platform.OS === "ios" ? 0.5 : 1);
  });

  test("a mount error reaches onError with its message", () => {
    const onError = jest.fn();
    render(<DeviceCameraPreview onError={onError} />);
    screen.root.props.onMountError({ message: "Camera in use" });
    expect(onError).toHaveBeenCalledWith(new Error("Camera in use"));
  });
});

describe("photo picker", () => {
  test("Cancel gives an empty list", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createDevicePhotoPicker().pickImages()).toEqual([]);
  });

  test.each([
    [{ DateTimeOriginal: "2026:06:14 09:30:05" }, new Date(2026, 5, 14, 9, 30, 5)],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
    [null, null],
  ])("EXIF %j gives takenAt %s", async (exif, takenAt) => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: "a.heic", exif }],
    });
    expect(await createDevicePhotoPicker().pickImages()).toEqual([{ uri: "a.heic", takenAt }]);
  });
});

describe("image processor", () => {
  function mockManipulatorContext(sourceSize: { width: number; height: number }) {
    let size = sourceSize;
    const release = jest.fn();
    const context = {
      release,
      resize: jest.fn((nextSize: typeof size) => {
        size = nextSize;
        return context;
      }),
      renderAsync: jest.fn(async () => ({
        ...size,
        release,
        saveAsync: async () => ({ ...size, uri: "file:///app/cache/ImageManipulator/1.jpg" }),
      })),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  test.each([
    [
      { width: 6048, height: 8064 },
      { width: 3072, height: 4096 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])("maxSide 4096 turns %j into %j", async (sourceSize, expectedSize) => {
    mockManipulatorContext(sourceSize);
    const image = await createDeviceImageProcessor().encodeJpeg("a.heic", { maxSide: 4096 });
    expect(image).toEqual({ ...expectedSize, bytes: Uint8Array.of(0xff, 0xd8) });
  });

  test("a large reduction is made by halving", async () => {
    const context = mockManipulatorContext({ width: 4032, height: 3024 });
    await createDeviceImageProcessor().encodeJpeg("a.heic", { maxSide: 640 });
    expect(context.resize.mock.calls.flat()).toEqual([
      { width: 2016, height: 1512 },
      { width: 1008, height: 756 },
      { width: 640, height: 480 },
    ]);
  });

  test("the encoder's temporary file is deleted", async () => {
    mockManipulatorContext({ width: 800, height: 600 });
    await createDeviceImageProcessor().encodeJpeg("a.heic", { maxSide: 640 });
    expect(mockDeletedUris).toEqual(["file:///app/cache/ImageManipulator/1.jpg"]);
  });

  test("the native context is released when decoding fails", async () => {
    const context = mockManipulatorContext({ width: 800, height: 600 });
    context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));
    await expect(
      createDeviceImageProcessor().encodeJpeg("a.heic", { maxSide: 640 }),
    ).rejects.toThrow();
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  test("deleteCachedImage deletes only inside the app's cache", () => {
    const imageProcessor = createDeviceImageProcessor();
    imageProcessor.deleteCachedImage("file:///app/cache/Camera/1.jpg");
    imageProcessor.deleteCachedImage("file:///DCIM/IMG_0001.HEIC");
    expect(mockDeletedUris).toEqual(["file:///app/cache/Camera/1.jpg"]);
  });
});
