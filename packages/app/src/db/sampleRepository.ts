import { formatSampleCode, type Sample } from "@pendage/shared";
import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { samples } from "./schema/observations";
import { stations } from "./schema/stations";
import { createEntryFields, deleteEntry, listEntries, upsertEntry } from "./stationEntries";
import { findStation, updateStation } from "./stationRepository";

export function listSamples(database: Database, stationId: string): Sample[] {
  return listEntries(database, samples, stationId);
}

/** Returns true when a sample anywhere in the project of `stationId` has `code`. */
export function isSampleCodeUsed({ orm }: Database, stationId: string, code: string): boolean {
  const projectIds = orm
    .select({ id: stations.projectId })
    .from(stations)
    .where(eq(stations.id, stationId));
  const row = orm
    .select({ id: samples.id })
    .from(samples)
    .innerJoin(stations, eq(stations.id, samples.stationId))
    .where(and(eq(samples.code, code), inArray(stations.projectId, projectIds)))
    .get();
  return row !== undefined;
}

/** Returns the station's next automatic code, skipping codes that a user has typed. */
export function findNextSampleCode(
  database: Database,
  stationId: string,
): { code: string; sampleNumber: number } {
  const station = findStation(database, stationId);
  if (!station) throw new Error(`No station has id ${stationId}`);

  let sampleNumber = station.nextSampleNumber;
  while (isSampleCodeUsed(database, stationId, formatSampleCode(station.code, sampleNumber))) {
    sampleNumber += 1;
  }
  return { code: formatSampleCode(station.code, sampleNumber), sampleNumber };
}

/** Inserts a sample. Using the automatic code advances the counter, so that code is issued once. */
export function insertSample(
  database: Database,
  stationId: string,
  values: Pick<Sample, "code" | "description">,
): void {
  const { code, sampleNumber } = findNextSampleCode(database, stationId);
  if (values.code === code)
    updateStation(database, stationId, { nextSampleNumber: sampleNumber + 1 });
  upsertSample(database, { ...createEntryFields(database, stationId), ...values });
}

export function upsertSample(database: Database, sample: Sample): void {
  upsertEntry(database, samples, sample);
}

export function deleteSample(database: Database, sample: Sample): void {
  deleteEntry(database, samples, sample);
}
