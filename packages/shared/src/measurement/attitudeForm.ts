import { normalizeAzimuth, roundToDecimals, type Result } from "../common";
import {
  computeLineFromRake,
  computeRake,
  computeStrike,
  parseAzimuth,
  parseBoundedAngle,
  parseLineAttitude,
  parsePlaneAttitude,
  type LineAttitude,
  type PlaneAttitude,
} from "../orientation";
import type { AttitudeNotation, Measurement, PlaneMeasurement } from "../schemas";

/** The typed fields of an attitude. `method` selects the ones that are read. */
export interface AttitudeForm {
  kind: Measurement["kind"];
  method: "numbers" | "text" | "rake";
  azimuth: string;
  inclination: string;
  text: string;
  rake: string;
  parentPlane: PlaneMeasurement | null;
}

export type AttitudeField = "azimuth" | "inclination" | "text" | "rake";

export type TypedAttitude =
  | ({ kind: "plane" } & PlaneAttitude)
  | ({ kind: "line"; parentMeasurementId: string | null } & LineAttitude);

export interface AttitudeFormResult {
  /** Null when a field has an error. */
  attitude: TypedAttitude | null;
  errors: Partial<Record<AttitudeField, string>>;
  /** Another reading of refused text, for the user to confirm. */
  suggestion?: PlaneAttitude;
}

export const EMPTY_ATTITUDE_FIELDS: Record<AttitudeField, string> = {
  azimuth: "",
  inclination: "",
  text: "",
  rake: "",
};

/** Names the two number fields. Only the right-hand rule defines a plane by a bare strike. */
export function getAngleLabels(
  kind: Measurement["kind"],
  notation: AttitudeNotation,
): { azimuth: "Trend" | "Strike" | "Dip direction"; inclination: "Dip" | "Plunge" } {
  if (kind === "line") return { azimuth: "Trend", inclination: "Plunge" };
  return { azimuth: notation === "rightHandRule" ? "Strike" : "Dip direction", inclination: "Dip" };
}

function formatFieldValue(degrees: number): string {
  return String(roundToDecimals(degrees, 1) % 360);
}

/** Returns the number fields of `attitude`, to 0.1°. */
export function formatAngleFields(
  attitude: TypedAttitude,
  notation: AttitudeNotation,
): Pick<AttitudeForm, "azimuth" | "inclination"> {
  if (attitude.kind === "line") {
    return {
      azimuth: formatFieldValue(attitude.trend),
      inclination: formatFieldValue(attitude.plunge),
    };
  }
  const azimuth = notation === "rightHandRule" ? computeStrike(attitude) : attitude.dipDir;
  return { azimuth: formatFieldValue(azimuth), inclination: formatFieldValue(attitude.dip) };
}

/** Returns the form that edits `measurement`. A line on `parentPlane` is edited by its rake. */
export function createAttitudeForm(
  measurement: Measurement,
  parentPlane: PlaneMeasurement | null,
  notation: AttitudeNotation,
): AttitudeForm {
  const hasRake = measurement.kind === "line" && parentPlane !== null;
  return {
    ...formatAngleFields(measurement, notation),
    kind: measurement.kind,
    method: hasRake ? "rake" : "numbers",
    text: "",
    rake: hasRake ? formatFieldValue(computeRake(parentPlane, measurement)) : "",
    parentPlane,
  };
}

function getError(result: Result<unknown>): string | undefined {
  return result.success ? undefined : result.error;
}

function acceptPlane(plane: PlaneAttitude): AttitudeFormResult {
  return { attitude: { kind: "plane", ...plane }, errors: {} };
}

function acceptLine(line: LineAttitude, parentMeasurementId: string | null): AttitudeFormResult {
  return { attitude: { kind: "line", ...line, parentMeasurementId }, errors: {} };
}

function parseNumberFields(form: AttitudeForm, notation: AttitudeNotation): AttitudeFormResult {
  const labels = getAngleLabels(form.kind, notation);
  const azimuth = parseAzimuth(form.azimuth, labels.azimuth);
  const inclination = parseBoundedAngle(form.inclination, labels.inclination);
  if (!azimuth.success || !inclination.success) {
    const errors = { azimuth: getError(azimuth), inclination: getError(inclination) };
    return { attitude: null, errors };
  }
  if (form.kind === "line") {
    return acceptLine({ trend: azimuth.data, plunge: inclination.data }, null);
  }
  const dipDir = labels.azimuth === "Strike" ? normalizeAzimuth(azimuth.data + 90) : azimuth.data;
  return acceptPlane({ dipDir, dip: inclination.data });
}

function parseTextField(form: AttitudeForm, notation: AttitudeNotation): AttitudeFormResult {
  if (form.kind === "line") {
    const line = parseLineAttitude(form.text);
    return line.success
      ? acceptLine(line.data, null)
      : { attitude: null, errors: { text: line.error } };
  }
  const plane = parsePlaneAttitude(form.text, notation);
  return plane.success
    ? acceptPlane(plane.data)
    : { attitude: null, errors: { text: plane.error }, suggestion: plane.suggestion };
}

function parseRakeField({ rake: rakeText, parentPlane }: AttitudeForm): AttitudeFormResult {
  if (!parentPlane)
    return { attitude: null, errors: { rake: "Save a plane at this station first" } };
  const rake = parseBoundedAngle(rakeText, "Rake");
  return rake.success
    ? acceptLine(computeLineFromRake(parentPlane, rake.data), parentPlane.id)
    : { attitude: null, errors: { rake: rake.error } };
}

export function parseAttitudeForm(
  form: AttitudeForm,
  notation: AttitudeNotation,
): AttitudeFormResult {
  switch (form.method) {
    case "numbers":
      return parseNumberFields(form, notation);
    case "text":
      return parseTextField(form, notation);
    case "rake":
      return parseRakeField(form);
  }
}
