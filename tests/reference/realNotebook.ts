import { findRockTypeInText } from "@pendage/shared";
import type { Notebook } from "../../packages/app/src/db/notebook";
import { createRecordFactory } from "../../packages/app/test/support/testNotebook";
import { readReferenceJson } from "./referenceData";

type SourceMeasurement =
  | { kind: "plane"; dipDir: number; dip: number; label: string }
  | { kind: "line"; trend: number; plunge: number; label: string };

interface SourceStation {
  code: string;
  observedAt: string;
  lat: number;
  lon: number;
  alt: number | null;
  accuracyM: number | null;
  units: string[];
  notes: string;
  measurements: SourceMeasurement[];
}

/** Inserts the Shebandowan notebook. Returns each source station with the id of its row. */
export function insertRealNotebook(notebook: Notebook) {
  const sources: SourceStation[] = readReferenceJson("notebook/shebandowan_notebook.json").stations;
  const factory = createRecordFactory(notebook);
  const projectId = factory.createProject("Shebandowan belt").id;
  const stations = sources.map((source) => {
    const { units, measurements, ...fields } = source;
    const { id } = factory.createStation(projectId, {
      ...fields,
      observedAt: new Date(source.observedAt).toISOString(),
      positionSource: "gps",
      rockType: findRockTypeInText(units.join(" "))?.id ?? null,
      lithology: units.join("; "),
      chronoUnitId: "Neoarchean",
    });
    for (const measurement of measurements) {
      if (measurement.kind === "plane") {
        factory.createPlane(id, {
          ...measurement,
          dipDir: measurement.dipDir % 360,
          structureType: "foliation",
        });
      } else factory.createLine(id, { ...measurement, trend: measurement.trend % 360 });
    }
    return { ...source, id };
  });
  return { projectId, stations };
}
