import {
  buildStationAggregates,
  settingsSchema,
  type ChecklistItem,
  type ExportDocument,
  type LineMeasurement,
  type NotebookRecords,
  type Photo,
  type PlaneMeasurement,
  type Project,
  type Station,
} from "../../src";

export const EARLIER = "2027-01-05T09:00:00.000Z";
export const LATER = "2027-01-06T09:00:00.000Z";
export const DEFAULT_SETTINGS = settingsSchema.parse({});

let idCount = 0;

/** Returns sequential UUIDs, so that every run builds the same records. */
export function generateTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    id: generateTestId(),
    name: "Jura mapping camp",
    description: "",
    nextStationNumber: 1,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    lastEditedAt: EARLIER,
    ...fields,
  };
}

export function buildStation(project: Project, fields: Partial<Station> = {}): Station {
  return {
    id: generateTestId(),
    projectId: project.id,
    code: "ST-001",
    name: null,
    observedAt: EARLIER,
    lat: 46.7103,
    lon: 5.5572,
    alt: 412,
    accuracyM: 4,
    positionSource: "gps",
    address: null,
    isAddressManual: false,
    rockType: null,
    lithology: "",
    chronoUnitId: null,
    texture: "",
    hclTest: null,
    notes: "",
    nextSampleNumber: 1,
    updatedAt: EARLIER,
    ...fields,
  };
}

export function buildChildFields(station: Station) {
  return { id: generateTestId(), stationId: station.id, updatedAt: EARLIER };
}

export function buildEntryFields(station: Station) {
  return { ...buildChildFields(station), createdAt: EARLIER };
}

export function buildPlane(
  station: Station,
  fields: Partial<PlaneMeasurement> = {},
): PlaneMeasurement {
  return {
    ...buildChildFields(station),
    kind: "plane",
    structureType: "bedding",
    dipDir: 118,
    dip: 32,
    trend: null,
    plunge: null,
    parentMeasurementId: null,
    source: "sensor",
    label: null,
    isOverturned: false,
    slipSense: null,
    declinationApplied: 3.1,
    isDeclinationVerified: true,
    hasMagneticInterference: false,
    angularDeviation: 0.3,
    takenAt: EARLIER,
    ...fields,
  };
}

export function buildLine(
  station: Station,
  fields: Partial<LineMeasurement> = {},
): LineMeasurement {
  return {
    ...buildPlane(station),
    kind: "line",
    structureType: "lineation",
    dipDir: null,
    dip: null,
    trend: 118,
    plunge: 32,
    ...fields,
  };
}

export function buildPhoto(station: Station, fields: Partial<Photo> = {}): Photo {
  const childFields = buildChildFields(station);
  return {
    ...childFields,
    kind: "photo",
    filePath: `photos/${childFields.id}.jpg`,
    thumbnailPath: `photos/${childFields.id}.thumb.jpg`,
    annotationPath: null,
    width: 4000,
    height: 3000,
    hasScale: null,
    isScaleWarningDismissed: false,
    aiLabels: [],
    caption: "",
    takenAt: EARLIER,
    ...fields,
  };
}

export function buildAnnotatedPhoto(station: Station, fields: Partial<Photo> = {}): Photo {
  const photo = buildPhoto(station, fields);
  return { ...photo, annotationPath: `photos/${photo.id}.annotation.json` };
}

export function buildChecklistItem(label: string): ChecklistItem {
  return { id: generateTestId(), label, checked: false, order: 0, updatedAt: EARLIER };
}

export function buildRecords(records: Partial<NotebookRecords>): NotebookRecords {
  return {
    projects: [],
    stations: [],
    measurements: [],
    minerals: [],
    fossils: [],
    samples: [],
    photos: [],
    checklistItems: [],
    ...records,
  };
}

export function buildExportDocument(records: Partial<NotebookRecords>): ExportDocument {
  return {
    projectName: records.projects?.[0]?.name ?? "Jura mapping camp",
    aggregates: buildStationAggregates(buildRecords(records)),
    settings: DEFAULT_SETTINGS,
    createdAt: new Date(LATER),
  };
}
