/** A position in WGS 84 degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface DmsAngle {
  degrees: number;
  minutes: number;
  /** Rounded to 0.1, which is about 3 m of latitude. */
  seconds: number;
  hemisphere: "N" | "S" | "E" | "W";
}

/** Returns the hemisphere letter of the signed `angle` on `axis`. */
export function getHemisphere(angle: number, axis: keyof Coordinates): DmsAngle["hemisphere"] {
  if (axis === "lat") return angle < 0 ? "S" : "N";
  return angle < 0 ? "W" : "E";
}

/** Splits `angle` into degrees, minutes and seconds. Rounding carries, so `seconds` is below 60. */
export function convertToDms(angle: number, axis: keyof Coordinates): DmsAngle {
  const totalTenths = Math.round(Math.abs(angle) * 36_000);
  return {
    degrees: Math.floor(totalTenths / 36_000),
    minutes: Math.floor(totalTenths / 600) % 60,
    seconds: (totalTenths % 600) / 10,
    hemisphere: getHemisphere(totalTenths === 0 ? 0 : angle, axis),
  };
}

/** Narrows a record with a nullable position, such as a station, to one that has a position. */
export function hasCoordinates<Item extends { lat: number | null; lon: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lon !== null;
}
