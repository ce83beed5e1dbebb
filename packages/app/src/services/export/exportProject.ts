import {
  buildStationAggregates,
  formatExportBaseName,
  generateCsv,
  generateGeoJson,
  generateGpx,
  generateKml,
  type CsvDialect,
  type ExportDocument,
  type GeoJsonFeatureUnit,
  type Settings,
} from "@pendage/shared";
import { writeArchive } from "../backup/writeArchive";
import type { Services } from "../Services";
import type { ExportResult } from "./exportFiles";
import { createProgressTracker, type TaskOptions } from "./progressTracker";
import { readRecords, type RecordScope } from "./readRecords";
import { RefusalError } from "./RefusalError";
import { writeReport } from "./writeReport";
import { writeTextFile } from "./writeTextFile";

export const EXPORT_FORMATS = ["csv", "geojson", "gpx", "kml", "pdf", "zip"] as const;

/** Each format is also its file extension. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
type TextFormat = Exclude<ExportFormat, "pdf" | "zip">;

export interface ExportRequest extends RecordScope {
  format: ExportFormat;
  csvDialect: CsvDialect;
  geoJsonFeatureUnit: GeoJsonFeatureUnit;
  settings: Settings;
}

export type ExportServices = Pick<Services, "notebook" | "fileStore" | "printer" | "appVersion">;

const TEXT_MIME_TYPES: Record<TextFormat, string> = {
  csv: "text/csv",
  geojson: "application/geo+json",
  gpx: "application/gpx+xml",
  kml: "application/vnd.google-earth.kml+xml",
};

function generateText(
  format: TextFormat,
  exportDocument: ExportDocument,
  request: ExportRequest,
): Iterable<string> {
  switch (format) {
    case "csv":
      return generateCsv(exportDocument, request.csvDialect);
    case "geojson":
      return generateGeoJson(exportDocument, request.geoJsonFeatureUnit);
    case "gpx":
      return generateGpx(exportDocument);
    case "kml":
      return generateKml(exportDocument);
  }
}

/** Writes a project, or a selection of its stations, to the export directory. */
export async function exportProject(
  services: ExportServices,
  request: ExportRequest,
  options: TaskOptions = {},
): Promise<ExportResult> {
  const { notebook, fileStore, appVersion } = services;
  const { format, settings, stationIds } = request;
  const records = await readRecords(notebook.database, request, options.signal);
  const [project] = records.projects;
  if (!project || records.stations.length === 0) {
    throw new RefusalError("There are no stations to export.");
  }

  const createdAt = new Date();
  // The suffix keeps a selection from overwriting an export of the whole project.
  const baseName = formatExportBaseName(project.name, createdAt) + (stationIds ? "_selection" : "");
  if (format === "zip") {
    const scope = stationIds ? "stations" : "project";
    const backupId = notebook.database.generateId();
    return writeArchive(
      fileStore,
      { scope, records, settings: null, baseName, backupId, appVersion, createdAt },
      options,
    );
  }

  const aggregates = buildStationAggregates(records);
  const exportDocument = { projectName: project.name, aggregates, settings, createdAt };
  if (format === "pdf") return writeReport(services, exportDocument, baseName, options);

  const file = await writeTextFile(
    fileStore,
    { name: `${baseName}.${format}`, mimeType: TEXT_MIME_TYPES[format] },
    generateText(format, exportDocument, request),
    createProgressTracker(aggregates.length, options),
  );
  return { files: [file], warnings: [] };
}
