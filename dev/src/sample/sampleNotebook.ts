import type { Database } from "@pendage/app/src/db/database";
import { insertFossil } from "@pendage/app/src/db/fossilRepository";
import { createMeasurement } from "@pendage/app/src/db/measurementRepository";
import { insertMineral } from "@pendage/app/src/db/mineralRepository";
import { insertProject } from "@pendage/app/src/db/projectRepository";
import { insertSample } from "@pendage/app/src/db/sampleRepository";
import { insertStation, type StationChanges } from "@pendage/app/src/db/stationRepository";
import {
  buildLineValues,
  buildPlaneValues,
  clampNumber,
  DEFAULT_DESCRIPTION,
  MANUAL_PROVENANCE,
  normalizeAzimuth,
  type PlaneType,
} from "@pendage/shared";
import { createGaussianGenerator } from "../../../packages/shared/test/orientation/sensorSimulation";
import { buildSampleStations } from "./sampleStations";

export interface SampleIds {
  projectId: string;
  /** The project's last station. */
  stationId: string;
}

/** The two limbs of the fold, and the joint set. */
const LIMBS = [
  { dipDir: 62, dip: 48 },
  { dipDir: 182, dip: 44 },
] as const;
const JOINT_SET = { dipDir: 304, dip: 72 };
const SENSOR_PROVENANCE = {
  ...MANUAL_PROVENANCE,
  source: "sensor",
  declinationApplied: 3.1,
  angularDeviation: 0.3,
} as const;

interface ProjectPlan {
  name: string;
  stations: StationChanges[];
  beddingCount: number;
  seed: number;
}

/** Gives each station `beddingCount` beddings, one joint and one lineation. */
function insertPlannedProject(database: Database, plan: ProjectPlan): SampleIds {
  const generateGaussian = createGaussianGenerator(plan.seed);
  const project = insertProject(database, { name: plan.name, description: "Simulated data" });
  let stationId = "";

  function insertPlane(planeType: PlaneType, mean: { dipDir: number; dip: number }): void {
    const plane = {
      dipDir: normalizeAzimuth(mean.dipDir + 12 * generateGaussian()),
      dip: clampNumber(mean.dip + 9 * generateGaussian(), 0, 90),
    };
    const description = { ...DEFAULT_DESCRIPTION, planeType };
    createMeasurement(database, stationId, buildPlaneValues(plane, description, SENSOR_PROVENANCE));
  }

  plan.stations.forEach((fields, index) => {
    stationId = insertStation(database, project.id, fields).id;
    for (let count = 0; count < plan.beddingCount; count++) {
      insertPlane("bedding", LIMBS[index % 5 < 3 ? 0 : 1]);
    }
    insertPlane("joint", JOINT_SET);
    const line = {
      trend: normalizeAzimuth(124 + 8 * generateGaussian()),
      plunge: clampNumber(26 + 5 * generateGaussian(), 0, 90),
    };
    createMeasurement(
      database,
      stationId,
      buildLineValues(line, DEFAULT_DESCRIPTION, MANUAL_PROVENANCE),
    );
  });
  return { projectId: project.id, stationId };
}

/** Inserts "Jura mapping camp": 14 stations with 70 measurements. */
export function insertSampleNotebook(database: Database): SampleIds {
  const stations = buildSampleStations(Date.now());
  const ids = insertPlannedProject(database, {
    name: "Jura mapping camp",
    stations,
    beddingCount: 3,
    seed: 7,
  });
  insertMineral(database, ids.stationId, { name: "Calcite", abundancePct: 90 });
  insertMineral(database, ids.stationId, { name: "Goethite", abundancePct: 5 });
  insertFossil(database, ids.stationId, { taxon: "Crinoid", preservation: "Fragments" });
  insertSample(database, ids.stationId, {
    code: "ST-014-A",
    description: "Fresh block, for a thin section",
  });
  return ids;
}

/** Inserts a project of `stationCount` stations with 10 measurements each, from a new random seed. */
export function insertGeneratedProject(database: Database, stationCount: number): SampleIds {
  const templates = buildSampleStations(Date.now());
  const stations = Array.from({ length: stationCount }, (_, index) => ({
    ...templates[index % templates.length],
    observedAt: new Date(Date.now() - (stationCount - index) * 3_600_000).toISOString(),
    lat: 46.6 + 0.2 * Math.random(),
    lon: 5.4 + 0.3 * Math.random(),
  }));
  const seed = Math.ceil(Math.random() * 1e9);
  return insertPlannedProject(database, { name: "Large survey", stations, beddingCount: 8, seed });
}
