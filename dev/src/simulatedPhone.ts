import {
  createFakeLocationSource,
  JURA_POSITION,
} from "@pendage/app/test/fakes/fakeLocationSource";
import { createFakeNetworkMonitor } from "@pendage/app/test/fakes/fakeNetworkMonitor";
import { createFakeOrientationSensor } from "@pendage/app/test/fakes/fakeOrientationSensor";
import { computeGeomagneticField } from "@pendage/shared";
import { createStore } from "zustand";

// The fakes that the services use and that the panel controls.

export const locationSource = createFakeLocationSource();

export const networkMonitor = createFakeNetworkMonitor();

export const orientationSensor = createFakeOrientationSensor(() => {
  const { lat, lon, alt } = locationSource.store.getState().position ?? JURA_POSITION;
  return computeGeomagneticField({ lat, lon, alt: alt ?? 0 }, new Date());
});

export const storageSimulation = createStore(() => ({ isFull: false }));
