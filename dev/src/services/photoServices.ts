import type { Services } from "@pendage/app/src/services/Services";
import { createFakeCamera } from "@pendage/app/test/fakes/fakeCamera";
import type { FakeOrientationSensor } from "@pendage/app/test/fakes/fakeOrientationSensor";
import { createDevCameraPreview } from "./camera/cameraPreview";
import { createDevDocumentPicker } from "./documentPicker";
import { createDevImageProcessor } from "./imageProcessor";

/** The panel sets its permission and availability. */
export const devCamera = createFakeCamera();

export function createDevPhotoServices(
  orientationSensor: FakeOrientationSensor,
): Pick<Services, "camera" | "CameraPreview" | "photoPicker" | "imageProcessor"> {
  const fileChooser = createDevDocumentPicker();
  return {
    camera: devCamera,
    CameraPreview: createDevCameraPreview(devCamera, orientationSensor),
    imageProcessor: createDevImageProcessor(),
    photoPicker: {
      pickImages: async () =>
        (await fileChooser.pickDocuments()).map(({ uri }) => ({ uri, takenAt: null })),
    },
  };
}
