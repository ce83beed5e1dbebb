import {
  computeAxisAngle,
  computeGeomagneticField,
  computePole,
  convertLineToVector,
} from "@pendage/shared";
import type { PlaneAttitude } from "@pendage/shared";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listStationMeasurements } from "../../packages/app/src/db/measurementRepository";
import { createDeviceOrientationSensor } from "../../packages/app/src/device/orientationSensor";
import { emitRawSample } from "../../packages/app/test/fakes/fakeExpoSensors";
import { renderApp } from "../../packages/app/test/support/renderApp";
import { createTestContext } from "../../packages/app/test/support/testContext";
import {
  addNoise,
  createGaussianGenerator,
  simulateSensorSample,
  type PhonePose,
} from "../../packages/shared/test/orientation/sensorSimulation";
import { readReferenceJson } from "./referenceData";

jest.mock("expo-sensors", () => require("../../packages/app/test/fakes/fakeExpoSensors"));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const SHEBANDOWAN_POSITION = { lat: 48.5426, lon: -90.712, alt: 450 };
/** Standard deviations per axis, typical of a phone at rest: in g and in µT. */
const GRAVITY_NOISE = 0.004;
const FIELD_NOISE = 0.4;
const SAMPLE_INTERVAL_SECONDS = 0.04;
const MAX_SAMPLES_PER_READING = 500;

const foliations: PlaneAttitude[] = readReferenceJson(
  "structural/shebandowan_foliation.json",
).measurements;

function computePoleError(actual: PlaneAttitude, expected: PlaneAttitude) {
  return computeAxisAngle(
    convertLineToVector(computePole(actual)),
    convertLineToVector(computePole(expected)),
  );
}

/** Returns a function that emits one noisy raw reading of a pose, as this platform reports it. */
function createSampleEmitter() {
  const field = computeGeomagneticField(SHEBANDOWAN_POSITION, new Date());
  const generateGaussian = createGaussianGenerator(323);
  let timestamp = 5000;
  return (pose: PhonePose) => {
    const { gravity, magneticField } = simulateSensorSample(pose, field);
    timestamp += SAMPLE_INTERVAL_SECONDS;
    emitRawSample(
      {
        gravity: addNoise(gravity, GRAVITY_NOISE, generateGaussian),
        magneticField: addNoise(magneticField, FIELD_NOISE, generateGaussian),
      },
      timestamp,
    );
  };
}

test("323 foliations replayed as raw readings give the mean plane 335/85", async () => {
  // The noise is seeded, and a fixed date fixes the field, so every run replays the same readings.
  jest.useFakeTimers({ now: new Date("2026-07-01T12:00:00Z") });
  const context = createTestContext({ orientationSensor: createDeviceOrientationSensor() });
  const project = context.createProject("Shebandowan belt");
  const station = context.createStation(project.id, SHEBANDOWAN_POSITION);
  const { user } = await renderApp(context, `/station/${station.id}/compass`);
  const emitSample = createSampleEmitter();
  await user.press(screen.getByRole("button", { name: "Foliation" }));
  const saveButton = screen.getByRole("button", { name: "Save" });

  for (const [index, foliation] of foliations.entries()) {
    const pose = { ...foliation, topEdgeRake: index * 47, isFaceDown: index % 2 === 0 };
    act(() => {
      for (let sampleCount = 0; sampleCount < MAX_SAMPLES_PER_READING; sampleCount++) {
        if (context.haptics.signalLock.mock.calls.length > index) break;
        emitSample(pose);
      }
    });
    fireEvent.press(saveButton);
  }

  const poleErrors = listStationMeasurements(context.notebook.database, station.id).map(
    (saved, index) => computePoleError(saved as PlaneAttitude, foliations[index] as PlaneAttitude),
  );
  expect(Math.max(...poleErrors)).toBeLessThan(1);

  act(() => router.replace(`/project/${project.id}/stereonet`));
  await user.press(await screen.findByRole("radio", { name: "Mean" }));
  expect(screen.getByLabelText("Mean plane 335/85")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^R̄ 0\.87/)).toBeOnTheScreen();
  expect(screen.getByLabelText("n 323")).toBeOnTheScreen();
});
