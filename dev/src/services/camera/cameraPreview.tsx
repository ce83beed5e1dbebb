import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import type { ComponentType, PointerEvent } from "react";
import type { CameraPreviewProps } from "@pendage/app/src/services/Camera";
import type { FakeCamera } from "@pendage/app/test/fakes/fakeCamera";
import type { FakeOrientationSensor } from "@pendage/app/test/fakes/fakeOrientationSensor";
import { convertAimToPose, convertPoseToAim, drawCameraView } from "./cameraAim";

const PICTURE_SIZE = { width: 1536, height: 2048 };
const INITIAL_AIM = { heading: 45, pitch: 0 };
const DEGREES_PER_DRAGGED_PIXEL = 0.12;

/**
 * Returns a camera preview that shows a drawn outcrop. While it is mounted the simulated phone is
 * held upright, and dragging the picture turns it.
 */
export function createDevCameraPreview(
  camera: FakeCamera,
  { store }: FakeOrientationSensor,
): ComponentType<CameraPreviewProps> {
  return function DevCameraPreview({ ref, zoom = 0, onReady, onError }) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    const reportStart = useEffectEvent(() => {
      if (camera.store.getState().isAvailable) onReady?.();
      else onError(new Error("Camera is in use by another app"));
    });

    useEffect(() => {
      const { dipDir, dip, topEdgeRake, isFaceDown } = store.getState();
      store.setState(convertAimToPose(INITIAL_AIM));
      reportStart();
      return () => store.setState({ dipDir, dip, topEdgeRake, isFaceDown });
    }, []);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      const drawFeed = (): void => {
        canvas.width = canvas.clientWidth * devicePixelRatio;
        canvas.height = canvas.clientHeight * devicePixelRatio;
        drawCameraView(canvas, convertPoseToAim(store.getState()), zoom);
      };
      const resizeObserver = new ResizeObserver(drawFeed);
      resizeObserver.observe(canvas);
      const unsubscribe = store.subscribe(drawFeed);
      return () => {
        resizeObserver.disconnect();
        unsubscribe();
      };
    }, [zoom]);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        const picture = Object.assign(document.createElement("canvas"), PICTURE_SIZE);
        drawCameraView(picture, convertPoseToAim(store.getState()), zoom);
        return picture.toDataURL("image/jpeg");
      },
    }));

    function turnPhone({ buttons, movementX, movementY }: PointerEvent): void {
      if (buttons === 0) return;
      const { heading, pitch } = convertPoseToAim(store.getState());
      store.setState(
        convertAimToPose({
          heading: heading - movementX * DEGREES_PER_DRAGGED_PIXEL,
          pitch: pitch + movementY * DEGREES_PER_DRAGGED_PIXEL,
        }),
      );
    }

    return (
      <canvas
        ref={canvasRef}
        data-testid="camera-preview"
        onPointerMove={turnPhone}
        style={{
          position: "absolute",
          inset: 0,
          width: "100%",
          height: "100%",
          cursor: "grab",
          touchAction: "none",
        }}
      />
    );
  };
}
