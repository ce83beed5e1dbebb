import { fireEvent, screen } from "@testing-library/react-native";
import {
  ARROW,
  CANVAS_SIZE,
  createPhotoContext,
  dragFinger,
  openEditor,
} from "../photo/photoScreenDriver";
import { fireLayout } from "../support/layoutEvents";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";

// expo-router's testing library installs a Reanimated mock that keeps no state between renders.
jest.dontMock("react-native-reanimated");
jest.mock("../../src/services/rasterizeSvg", () => ({
  rasterizeSvg: async () => Uint8Array.of(0x89),
}));

afterEach(() => jest.restoreAllMocks());

function muteWarnings() {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
}

describe("camera", () => {
  async function openCamera(cameraState = {}) {
    const setup = await createPhotoContext();
    setup.context.camera.store.setState(cameraState);
    const app = await renderApp(setup.context, `/station/${setup.station.id}/camera`);
    if (screen.queryByTestId("viewfinder")) await fireLayout("viewfinder", CANVAS_SIZE);
    return { ...setup, ...app };
  }

  test("several shots in a row are saved and analysed", async () => {
    const { user, listPhotos } = await openCamera();
    await user.press(getButton("Shutter"));
    await user.press(getButton("Shutter"));
    await advanceTime(5000);
    expect(listPhotos()).toMatchObject([
      { hasScale: expect.any(Boolean) },
      { hasScale: expect.any(Boolean) },
    ]);
  });

  test("flash and zoom reach the camera", async () => {
    const { user } = await openCamera();
    await user.press(getButton("Flash off"));
    await user.press(getButton("Zoom in"));
    expect(screen.getByTestId("camera-preview")).toHaveAccessibilityValue({
      text: "flash auto, zoom 0.1",
    });
  });

  test("the first use asks for permission", async () => {
    await openCamera({ permission: "undetermined" });
    expect(getButton("Shutter")).toBeEnabled();
  });

  test("denied permission links to Settings", async () => {
    const { user, context } = await openCamera({ permission: "blocked" });
    await user.press(getButton("Open Settings"));
    expect(context.system.openSettings).toHaveBeenCalled();
  });

  test("a camera that does not start says so", async () => {
    muteWarnings();
    await openCamera({ isAvailable: false });
    expect(screen.getByText("The camera did not start")).toBeOnTheScreen();
  });

  test("a shot taken with full storage is saved by Retry", async () => {
    muteWarnings();
    const { user, context, listPhotos } = await openCamera();
    context.setStorageFull(true);
    await user.press(getButton("Shutter"));
    expect(await screen.findByText(/1 photo waiting.*storage is full/)).toBeOnTheScreen();
    context.setStorageFull(false);
    await user.press(getButton("Retry"));
    await advanceTime(5000);
    expect(listPhotos()).toHaveLength(1);
  });
});

describe("station", () => {
  async function openStation(photoCount: number) {
    const setup = await createPhotoContext(photoCount, [ARROW]);
    return { ...setup, ...(await renderApp(setup.context, `/station/${setup.station.id}`)) };
  }

  test("the grid loads thumbnails, never originals", async () => {
    await openStation(2);
    expect(screen.getAllByTestId("photo-thumbnail")).toHaveLength(2);
    expect(screen.queryByTestId("photo-original")).toBeNull();
  });

  test("an import skips an unreadable image and keeps the others", async () => {
    muteWarnings();
    const { user, context } = await openStation(0);
    context.photoPicker.selection.unshift({ uri: "fake://corrupt.jpg", takenAt: null });
    await user.press(getButton("Import photos"));
    await advanceTime(1000);
    expect(screen.getByText("One image could not be read, so it was not added.")).toBeOnTheScreen();
    expect(getButton("Photo 1 of 1")).toBeOnTheScreen();
  });

  test("deleting a station with 2 photos removes their files (acceptance check 12)", async () => {
    const { user, listFiles } = await openStation(2);
    expect(await listFiles()).toHaveLength(5);
    await user.press(getButton("Delete station"));
    await user.press(getButton("Delete"));
    await advanceTime(0);
    expect(await listFiles()).toEqual([]);
  });

  test("a new sketch closed without a mark is not kept", async () => {
    const { user, listPhotos } = await openStation(0);
    await user.press(getButton("New sketch"));
    await user.press(await screen.findByRole("button", { name: "Done" }));
    await advanceTime(1000);
    expect(listPhotos()).toEqual([]);
  });
});

describe("viewer", () => {
  async function openViewer() {
    const setup = await createPhotoContext(2, [ARROW]);
    const app = await renderApp(setup.context, `/photo/${setup.photo.id}`);
    await fireLayout("photo-pager", CANVAS_SIZE);
    return { ...setup, ...app };
  }

  test("a swipe to the left shows the next photo", async () => {
    await openViewer();
    await dragFinger("photo-pan", [
      { x: 350, y: 200 },
      { x: 50, y: 200 },
    ]);
    expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
  });

  test("the sketch can be hidden", async () => {
    const { user } = await openViewer();
    expect(screen.getByTestId("shape-arrow")).toBeOnTheScreen();
    await user.press(getButton("Hide sketch"));
    expect(screen.queryByTestId("shape-arrow")).toBeNull();
  });

  test("a caption is saved", async () => {
    const { user, listPhotos } = await openViewer();
    await user.press(getButton("Add a caption"));
    await user.paste(screen.getByLabelText("Caption"), "Grès, looking N");
    await user.press(getButton("Save caption"));
    expect(listPhotos()[0]?.caption).toBe("Grès, looking N");
  });

  test("deleting a photo removes its three files and shows the next", async () => {
    const { user, listFiles } = await openViewer();
    await user.press(getButton("Delete photo"));
    await user.press(getButton("Delete"));
    await advanceTime(0);
    expect(await listFiles()).toHaveLength(2);
    expect(screen.getByText("Photo 1 of 1")).toBeOnTheScreen();
  });

  test("sharing with the sketch hidden sends the original", async () => {
    const { user, context, photo } = await openViewer();
    await user.press(getButton("Hide sketch"));
    await user.press(getButton("Share"));
    await advanceTime(0);
    const sharedPath = "photos/shared/st-001-photo_2026-06-14.jpg";
    expect(context.sharing.shareFile).toHaveBeenCalledWith(sharedPath, "image/jpeg");
    expect(await context.fileStore.readBytes(sharedPath)).toEqual(
      await context.fileStore.readBytes(photo.filePath),
    );
  });

  test("sharing with the sketch waits until the photo is drawn", async () => {
    const { user, context } = await openViewer();
    await user.press(getButton("Share"));
    const image = await screen.findByTestId("share-image");
    expect(getButton("Share image")).toBeDisabled();
    fireEvent(image, "load");
    await user.press(getButton("Share image"));
    await advanceTime(0);
    expect(context.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test("an unreadable image shows a placeholder with a message", async () => {
    await openViewer();
    fireEvent(screen.getByTestId("photo-original"), "error", {
      nativeEvent: { error: "No such file" },
    });
    expect(screen.getByText("This image cannot be opened")).toBeOnTheScreen();
  });
});

describe("editor", () => {
  const DIAGONAL = [
    { x: 10, y: 20 },
    { x: 50, y: 60 },
  ];

  test("a stroke is written at once, in image coordinates", async () => {
    const { readShapes } = await openEditor();
    await dragFinger("drawing-pan", DIAGONAL);
    expect(await readShapes()).toMatchObject([
      {
        kind: "stroke",
        points: [
          { x: 80, y: 160 },
          { x: 400, y: 480 },
        ],
      },
    ]);
  });

  test("a second finger cancels the stroke", async () => {
    const { readShapes } = await openEditor();
    await dragFinger("drawing-pan", [
      ...DIAGONAL,
      { x: 90, y: 90, numberOfPointers: 2 },
      { x: 120, y: 90 },
    ]);
    expect(await readShapes()).toEqual([]);
  });

  test("an arrow takes the chosen colour and width", async () => {
    const { user, readShapes } = await openEditor();
    await user.press(screen.getByRole("radio", { name: "Arrow" }));
    await user.press(screen.getByRole("radio", { name: "Cyan" }));
    await user.press(getButton("Width: Medium"));
    await dragFinger("drawing-pan", DIAGONAL);
    // Thick is 1.4% of 4032 px, rounded up.
    expect(await readShapes()).toMatchObject([{ kind: "arrow", color: "#00D5FF", width: 57 }]);
  });

  test("undo removes the stroke from the file", async () => {
    const { user, readShapes } = await openEditor([ARROW]);
    await dragFinger("drawing-pan", DIAGONAL);
    await user.press(getButton("Undo"));
    await advanceTime(0);
    expect(await readShapes()).toEqual([ARROW]);
  });

  test("a saved label can be edited", async () => {
    const label = {
      kind: "text",
      color: "#FFFFFF",
      fontSize: 160,
      center: { x: 800, y: 800 },
      text: "S0",
    } as const;
    const { user, readShapes } = await openEditor([label]);
    await user.press(screen.getByRole("radio", { name: "Text" }));
    await dragFinger("drawing-pan", [{ x: 100, y: 100 }]);
    await user.paste(screen.getByLabelText("Label text"), "S1");
    await user.press(getButton("Save label"));
    await advanceTime(0);
    expect(await readShapes()).toEqual([{ ...label, text: "S1" }]);
  });

  test("a saved shape can be moved", async () => {
    const { user, readShapes } = await openEditor([ARROW]);
    await user.press(screen.getByRole("radio", { name: "Move" }));
    await dragFinger("drawing-pan", [
      { x: 150, y: 100 },
      { x: 150, y: 200 },
    ]);
    expect(await readShapes()).toMatchObject([{ start: { x: 800, y: 1600 } }]);
  });

  test("a saved shape can be erased", async () => {
    const { user, readShapes } = await openEditor([ARROW]);
    await user.press(screen.getByRole("radio", { name: "Erase" }));
    await dragFinger("drawing-pan", [{ x: 150, y: 105 }]);
    expect(await readShapes()).toEqual([]);
  });

  test("leaving after a failed write asks first", async () => {
    const { user, context } = await openEditor();
    context.setStorageFull(true);
    await dragFinger("drawing-pan", DIAGONAL);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    await user.press(getButton("Done"));
    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("a damaged sketch file is reported and left as it is", async () => {
    const { context, photo } = await createPhotoContext(1, [ARROW]);
    await context.fileStore.writeFile(photo.annotationPath, "{");
    await renderApp(context, `/photo/${photo.id}/annotate`);
    expect(screen.getByText("This sketch cannot be opened")).toBeOnTheScreen();
    expect(await context.fileStore.readText(photo.annotationPath)).toBe("{");
  });
});
