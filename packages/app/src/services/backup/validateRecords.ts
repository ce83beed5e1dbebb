import {
  COLLECTION_NAMES,
  STATION_CHILD_COLLECTIONS,
  checklistItemSchema,
  fossilSchema,
  measurementSchema,
  mineralSchema,
  photoSchema,
  projectSchema,
  sampleSchema,
  stationSchema,
  type CollectionName,
  type NotebookRecords,
} from "@pendage/shared";
import type { z } from "zod";
import type { ProgressTracker } from "../export/progressTracker";
import { RefusalError } from "../export/RefusalError";
import { DATA_PATH, listPhotoPaths } from "./archiveFormat";

const RECORD_LABELS: Record<CollectionName, string> = {
  projects: "project",
  stations: "station",
  measurements: "measurement",
  minerals: "mineral",
  fossils: "fossil",
  samples: "sample",
  photos: "photo",
  checklistItems: "checklist item",
};

const RECORDS_PER_CHECKPOINT = 100;

function createRecordError(name: CollectionName, index: number, cause: string): RefusalError {
  return new RefusalError(
    `This backup has an invalid record: ${RECORD_LABELS[name]} ${index + 1} ${cause}.`,
  );
}

async function parseCollection<Item>(
  name: CollectionName,
  schema: z.ZodType<Item>,
  data: Record<string, unknown>,
  tracker: ProgressTracker,
): Promise<Item[]> {
  const items = data[name];
  if (!Array.isArray(items)) {
    throw new RefusalError(`This backup is damaged: ${DATA_PATH} has no list of ${name}.`);
  }
  const records: Item[] = [];
  for (const [index, item] of items.entries()) {
    const result = schema.safeParse(item);
    if (!result.success) {
      const field = result.error.issues[0]?.path.join(".");
      const cause = field ? `has a missing or impossible “${field}”` : "is not a record";
      throw createRecordError(name, index, cause);
    }
    records.push(result.data);
    if (index % RECORDS_PER_CHECKPOINT === 0) await tracker.advance(0);
  }
  return records;
}

function assertUnique<Item>(
  name: CollectionName,
  items: readonly Item[],
  keyLabel: string,
  listKeys: (item: Item) => string[],
): void {
  const seenKeys = new Set<string>();
  items.forEach((item, index) => {
    const keys = listKeys(item);
    if (keys.some((key) => seenKeys.has(key))) {
      throw createRecordError(name, index, `has the same ${keyLabel} as another`);
    }
    for (const key of keys) seenKeys.add(key);
  });
}

function assertReferences(records: NotebookRecords): void {
  const projectIds = new Set(records.projects.map((project) => project.id));
  records.stations.forEach((station, index) => {
    if (!projectIds.has(station.projectId)) {
      throw createRecordError("stations", index, "belongs to a project that is not in the backup");
    }
  });

  const stationIds = new Set(records.stations.map((station) => station.id));
  for (const name of STATION_CHILD_COLLECTIONS) {
    const index = records[name].findIndex((child) => !stationIds.has(child.stationId));
    if (index >= 0) {
      throw createRecordError(name, index, "belongs to a station that is not in the backup");
    }
  }

  const planes = records.measurements.filter((measurement) => measurement.kind === "plane");
  const stationIdByPlaneId = new Map(planes.map((plane) => [plane.id, plane.stationId]));
  records.measurements.forEach(({ parentMeasurementId, stationId }, index) => {
    if (parentMeasurementId !== null && stationIdByPlaneId.get(parentMeasurementId) !== stationId) {
      throw createRecordError("measurements", index, "lies on a plane that is not at its station");
    }
  });
}

/** Parses every record of `data` and checks their keys. Throws a `RefusalError` at the first fault. */
export async function validateRecords(
  data: Record<string, unknown>,
  tracker: ProgressTracker,
): Promise<NotebookRecords> {
  const records: NotebookRecords = {
    projects: await parseCollection("projects", projectSchema, data, tracker),
    stations: await parseCollection("stations", stationSchema, data, tracker),
    measurements: await parseCollection("measurements", measurementSchema, data, tracker),
    minerals: await parseCollection("minerals", mineralSchema, data, tracker),
    fossils: await parseCollection("fossils", fossilSchema, data, tracker),
    samples: await parseCollection("samples", sampleSchema, data, tracker),
    photos: await parseCollection("photos", photoSchema, data, tracker),
    checklistItems: await parseCollection("checklistItems", checklistItemSchema, data, tracker),
  };
  for (const name of COLLECTION_NAMES) {
    assertUnique<{ id: string }>(name, records[name], "id", (record) => [record.id]);
  }
  assertUnique("stations", records.stations, "code", ({ projectId, code }) => [projectId + code]);
  assertUnique("photos", records.photos, "file", listPhotoPaths);
  assertReferences(records);
  return records;
}
