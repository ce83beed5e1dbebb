// MapLibre's own components render in these tests, which read the props of its native views.
import { mapLibreModules } from "./mapLibreModules";
import { fireEvent, screen } from "@testing-library/react-native";
import type { FeatureCollection } from "geojson";
import { createMapView } from "../../src/device/mapView";
import { saveProjectCamera } from "../../src/stores/mapCameras";
import { FAKE_FIX_INTERVAL_MS } from "../fakes/fakeLocationSource";
import { advanceTime, renderApp } from "./renderApp";
import { createTestContext } from "./testContext";

export const JURA = { lat: 46.72, lon: 5.55725 };
export const SEOUL = { lat: 37.55, lon: 127 };

export const MAP_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 640 } } };

/** Returns a test context with the phone's map view and one empty project. */
export function createMapContext() {
  mapLibreModules.MLRNCameraModule.setStop.mockClear();
  const context = createTestContext({ MapView: createMapView("Pendage/1.0.0") });
  const projectId = context.createProject().id;

  async function openMap(url = `/project/${projectId}/map`) {
    const app = await renderApp(context, url);
    fireEvent(screen.getByTestId("map-frame"), "layout", MAP_LAYOUT);
    await advanceTime(0);
    fireEvent(screen.getByTestId("native-map-view"), "layout", MAP_LAYOUT);
    fireEvent(screen.getByTestId("native-map"), "didFinishLoadingStyle");
    await advanceTime(FAKE_FIX_INTERVAL_MS);
    return app;
  }

  function openMapAt(point: typeof JURA, cameraZoom = 13) {
    saveProjectCamera(projectId, { ...point, cameraZoom, bearing: 0 });
    return openMap();
  }

  return { ...context, projectId, openMap, openMapAt };
}

export function findNativeView(predicate: (props: Record<string, unknown>) => boolean) {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === "string" && predicate(node.props),
  )[0];
}

/** Returns the props of the native source or layer `id`, or undefined when it is not mounted. */
export function getNativeProps(id: string) {
  return findNativeView((props) => props.id === id)?.props;
}

export function getNativeStyle(layerId: string, propertyName: string) {
  return getNativeProps(layerId)?.reactStyle[propertyName].stylevalue.value;
}

export function getFeatures(sourceId: string) {
  return (JSON.parse(getNativeProps(sourceId)?.data) as FeatureCollection).features;
}

export function getLastCameraStop() {
  return mapLibreModules.MLRNCameraModule.setStop.mock.lastCall?.[1];
}
