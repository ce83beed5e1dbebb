import {
  buildLineValues,
  buildPlaneValues,
  DEFAULT_DESCRIPTION,
  MANUAL_PROVENANCE,
  type LineMeasurement,
  type PlaneMeasurement,
} from "@pendage/shared";
import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { createMeasurement } from "../../src/db/measurementRepository";
import { openNotebook, type Notebook } from "../../src/db/notebook";
import { insertProject } from "../../src/db/projectRepository";
import { insertStation, type StationChanges } from "../../src/db/stationRepository";
import { createSqlJsExecutor } from "../fakes/sqlJsExecutor";

/** Opens an in-memory SQLite database, empty or holding the file `bytes`. */
export async function createTestExecutor(bytes?: Uint8Array, isStorageFull?: () => boolean) {
  const { Database } = await initSqlJs();
  return createSqlJsExecutor(new Database(bytes), isStorageFull);
}

export async function createTestNotebook(bytes?: Uint8Array) {
  return openNotebook(await createTestExecutor(bytes), randomUUID);
}

/** Returns functions that insert records with defaults for the fields that a test omits. */
export function createRecordFactory(notebook: Notebook) {
  return {
    createProject: (name = "Jura mapping camp") =>
      notebook.write((database) => insertProject(database, { name, description: "" })),
    createStation: (projectId: string, fields?: StationChanges) =>
      notebook.write((database) => insertStation(database, projectId, fields)),
    createPlane: (stationId: string, fields: Partial<PlaneMeasurement> = {}) =>
      notebook.write((database) =>
        createMeasurement(database, stationId, {
          ...buildPlaneValues({ dipDir: 118, dip: 32 }, DEFAULT_DESCRIPTION, MANUAL_PROVENANCE),
          ...fields,
        }),
      ),
    createLine: (stationId: string, fields: Partial<LineMeasurement> = {}) =>
      notebook.write((database) =>
        createMeasurement(database, stationId, {
          ...buildLineValues({ trend: 118, plunge: 32 }, DEFAULT_DESCRIPTION, MANUAL_PROVENANCE),
          ...fields,
        }),
      ),
  };
}
