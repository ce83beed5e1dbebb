import { formatCount, type Photo, type Station } from "@pendage/shared";

const MAX_LISTED_CODE_COUNT = 8;

/** Formats `photos` with their stations: "2 photos (ST-004, ST-009)". */
export function formatPhotoLocations(
  photos: readonly Photo[],
  stations: readonly Station[],
): string {
  const stationIds = new Set(photos.map((photo) => photo.stationId));
  const codes = stations.filter(({ id }) => stationIds.has(id)).map(({ code }) => code);
  const ellipsis = codes.length > MAX_LISTED_CODE_COUNT ? ", …" : "";
  const codeList = codes.slice(0, MAX_LISTED_CODE_COUNT).join(", ") + ellipsis;
  return `${formatCount(photos.length, "photo")} (${codeList})`;
}
