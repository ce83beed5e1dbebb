import { formatExportBaseName } from "@pendage/shared";
import { EXPORT_DIRECTORY, prepareExportDirectory } from "./export/exportFiles";
import type { Services } from "./Services";

const MIME_TYPES = { svg: "image/svg+xml", png: "image/png" };

export type FigureFormat = keyof typeof MIME_TYPES;

/** Writes `content` to the export directory and opens the share sheet. */
export async function shareStereonet(
  { fileStore, sharing }: Pick<Services, "fileStore" | "sharing">,
  projectName: string,
  format: FigureFormat,
  content: string | Uint8Array,
): Promise<void> {
  const baseName = formatExportBaseName(projectName, new Date());
  const path = `${EXPORT_DIRECTORY}/${baseName}_stereonet.${format}`;
  await prepareExportDirectory(fileStore, content.length);
  await fileStore.writeFile(path, content);
  await sharing.shareFile(path, MIME_TYPES[format]);
}
