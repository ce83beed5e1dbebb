import {
  renderReportHtml,
  renderStationSheet,
  type ExportDocument,
  type FileStore,
  type Photo,
  type SheetPhoto,
} from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { readAnnotation } from "../annotationFiles";
import type { Services } from "../Services";
import {
  collectExportFiles,
  prepareExportDirectory,
  writeExportFile,
  type ExportResult,
} from "./exportFiles";
import { formatPhotoLocations } from "./missingPhotos";
import { createProgressTracker, type TaskOptions } from "./progressTracker";

/** The print engine holds a whole document in memory, so a larger report is split into volumes. */
const MAX_VOLUME_HTML_LENGTH = 20e6;

interface LoadedPhoto extends SheetPhoto {
  isComplete: boolean;
}

/** Loads the thumbnail, never the original: iOS prints an image only from an inline data: URI. */
async function loadSheetPhoto(fileStore: FileStore, photo: Photo): Promise<LoadedPhoto> {
  const [thumbnail, annotation] = await Promise.allSettled([
    fileStore.readBytes(photo.thumbnailPath),
    readAnnotation(fileStore, photo),
  ]);
  const hasThumbnail = thumbnail.status === "fulfilled";
  const hasAnnotation = annotation.status === "fulfilled";
  return {
    photo,
    imageUri: hasThumbnail ? `data:image/jpeg;base64,${fromByteArray(thumbnail.value)}` : null,
    shapes: hasAnnotation ? annotation.value : [],
    isComplete: hasThumbnail && hasAnnotation,
  };
}

/** Writes the observation sheets as one PDF, or as numbered volumes that never split a station. */
export async function writeReport(
  { fileStore, printer }: Pick<Services, "fileStore" | "printer">,
  { projectName, aggregates, settings }: ExportDocument,
  baseName: string,
  options: TaskOptions,
): Promise<ExportResult> {
  await prepareExportDirectory(fileStore, 0);
  const tracker = createProgressTracker(aggregates.length, options);
  const incompletePhotos: Photo[] = [];

  const files = await collectExportFiles(fileStore, async (addFile) => {
    let sheets: string[] = [];
    let htmlLength = 0;
    let volumeNumber = 1;
    for (const [index, aggregate] of aggregates.entries()) {
      const photos = await Promise.all(
        aggregate.photos.map((photo) => loadSheetPhoto(fileStore, photo)),
      );
      incompletePhotos.push(
        ...photos.flatMap(({ photo, isComplete }) => (isComplete ? [] : photo)),
      );
      const sheet = renderStationSheet({ projectName, aggregate, photos, settings });
      sheets.push(sheet);
      htmlLength += sheet.length;
      await tracker.advance(1);

      const isLastStation = index === aggregates.length - 1;
      if (!isLastStation && htmlLength < MAX_VOLUME_HTML_LENGTH) continue;
      const pdf = await printer.renderPdf(renderReportHtml(projectName, sheets));
      await tracker.advance(0);
      const suffix = isLastStation && volumeNumber === 1 ? "" : `_volume-${volumeNumber}`;
      const file = { name: `${baseName}${suffix}.pdf`, mimeType: "application/pdf" };
      addFile(await writeExportFile(fileStore, file, (writeChunk) => writeChunk(pdf)));
      sheets = [];
      htmlLength = 0;
      volumeNumber += 1;
    }
  });

  if (incompletePhotos.length === 0) return { files, warnings: [] };
  const stations = aggregates.map(({ station }) => station);
  const locations = formatPhotoLocations(incompletePhotos, stations);
  return { files, warnings: [`The picture or sketch could not be read for ${locations}.`] };
}
