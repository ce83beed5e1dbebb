import type { Notebook } from "@pendage/app/src/db/notebook";
import { measurements } from "@pendage/app/src/db/schema/measurements";
import type { FakeOrientationSensor } from "@pendage/app/test/fakes/fakeOrientationSensor";
import { clampNumber, normalizeAzimuth } from "@pendage/shared";
import { count, eq } from "drizzle-orm";

/** Steps in degrees that sum to zero, so that a long series scatters around one bed. */
const POSE_STEPS = [
  { dipDir: 6, dip: 3, topEdgeRake: 24 },
  { dipDir: -13, dip: -1, topEdgeRake: -42 },
  { dipDir: 10, dip: -6, topEdgeRake: 30 },
  { dipDir: -7, dip: 9, topEdgeRake: -38 },
  { dipDir: 14, dip: -7, topEdgeRake: 48 },
  { dipDir: -10, dip: 2, topEdgeRake: -22 },
];
/** One Save adds a plane, a line or both. A larger increase is an import. */
const MAX_MEASUREMENTS_PER_SAVE = 2;

function countSensorMeasurements({ database }: Notebook): number {
  const query = database.orm.select({ rowCount: count() }).from(measurements);
  return query.where(eq(measurements.source, "sensor")).get()?.rowCount ?? 0;
}

/** Moves the fake phone to a slightly different bed after each save, until the result is called. */
export function movePhoneAfterEachSave(
  notebook: Notebook,
  { store }: FakeOrientationSensor,
): () => void {
  let previousCount = countSensorMeasurements(notebook);
  let stepIndex = 0;

  return notebook.subscribe(() => {
    const addedCount = countSensorMeasurements(notebook) - previousCount;
    previousCount += addedCount;
    const step = POSE_STEPS[stepIndex % POSE_STEPS.length];
    if (!step || addedCount < 1 || addedCount > MAX_MEASUREMENTS_PER_SAVE) return;
    stepIndex += 1;
    // Deferred, so that the compass first records the pose in which Save was tapped.
    setTimeout(() =>
      store.setState((pose) => ({
        dipDir: normalizeAzimuth(pose.dipDir + step.dipDir),
        dip: clampNumber(pose.dip + step.dip, 0, 90),
        topEdgeRake: normalizeAzimuth(pose.topEdgeRake + step.topEdgeRake),
      })),
    );
  });
}
