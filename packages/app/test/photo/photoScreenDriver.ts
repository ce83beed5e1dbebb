import type { AnnotationShape, Photo, Point } from "@pendage/shared";
import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { findPhoto, listStationPhotos } from "../../src/db/photoRepository";
import { readAnnotation, writeAnnotation } from "../../src/services/annotationFiles";
import { storePhoto } from "../../src/services/storePhoto";
import { fireLayout } from "../support/layoutEvents";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

/** One eighth of the fake 3024 x 4032 photo, so that one point is 8 image pixels. */
export const CANVAS_SIZE = { width: 378, height: 504 };

export const ARROW: AnnotationShape = {
  kind: "arrow",
  color: "#FF2D2D",
  width: 20,
  start: { x: 800, y: 800 },
  end: { x: 1600, y: 800 },
};

/** Creates a station with `photoCount` photos. The first has the sketch `shapes`, if given. */
export async function createPhotoContext(photoCount = 0, shapes?: AnnotationShape[]) {
  const context = createTestContext();
  const station = context.createStation(context.createProject().id, { lat: 46.7, lon: 5.5 });
  const listPhotos = () => listStationPhotos(context.notebook.database, station.id);
  for (let index = 0; index < photoCount; index++) {
    const takenAt = new Date(2026, 5, 14, 9, index);
    const { id } = await storePhoto(context, station.id, { uri: "fake://photo", takenAt });
    if (shapes && index === 0) await writeAnnotation(context, id, shapes);
  }
  return {
    context,
    station,
    listPhotos,
    photo: listPhotos()[0] as Photo,
    listFiles: () => context.fileStore.listDirectory("photos"),
    readShapes: (photoId: string) =>
      readAnnotation(context.fileStore, findPhoto(context.notebook.database, photoId)),
  };
}

export async function openEditor(shapes?: AnnotationShape[]) {
  const setup = await createPhotoContext(1, shapes);
  const app = await renderApp(setup.context, `/photo/${setup.photo.id}/annotate`);
  await fireLayout("drawing-container", CANVAS_SIZE);
  return { ...setup, ...app, readShapes: () => setup.readShapes(setup.photo.id) };
}

/** Touches the first of `points`, moves through the others and lifts. */
export async function dragFinger(
  gestureId: string,
  points: (Point & { numberOfPointers?: number })[],
) {
  const [start] = points;
  const events = points.map((point) => ({
    ...point,
    translationX: point.x - start.x,
    translationY: point.y - start.y,
    velocityX: 0,
  }));
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  );
  await advanceTime(50);
}
