import {
  computePlacement,
  detectInterference,
  type AppliedDeclination,
  type CompassMode,
  type GeomagneticField,
  type LineAttitude,
  type LockedReading,
  type PlaneAttitude,
} from "../orientation";
import type {
  LineMeasurement,
  LineType,
  Measurement,
  PlaneMeasurement,
  PlaneType,
  SlipSense,
} from "../schemas";
import type { TypedAttitude } from "./attitudeForm";

type RecordField = "id" | "stationId" | "takenAt" | "updatedAt";
export type PlaneValues = Omit<PlaneMeasurement, RecordField>;
export type LineValues = Omit<LineMeasurement, RecordField>;
/** A measurement without the fields that the repository assigns. */
export type MeasurementValues = PlaneValues | LineValues;

/** What the user says about a structure. Fields that do not apply to its type are not stored. */
export interface StructureDescription {
  planeType: PlaneType;
  lineType: LineType;
  isOverturned: boolean;
  slipSense: SlipSense | null;
  label: string;
}

/** How an attitude was obtained. */
export type Provenance = Pick<
  Measurement,
  | "source"
  | "declinationApplied"
  | "isDeclinationVerified"
  | "hasMagneticInterference"
  | "angularDeviation"
>;

/** A typed attitude is relative to true north. */
export const MANUAL_PROVENANCE: Provenance = {
  source: "manual",
  declinationApplied: 0,
  isDeclinationVerified: true,
  hasMagneticInterference: false,
  angularDeviation: null,
};

export const DEFAULT_DESCRIPTION: StructureDescription = {
  planeType: "bedding",
  lineType: "lineation",
  isOverturned: false,
  slipSense: null,
  label: "",
};

export const SLIP_SENSE_LABELS: Record<SlipSense, string> = {
  normal: "Normal",
  reverse: "Reverse",
  dextral: "Dextral",
  sinistral: "Sinistral",
};

/** The magnetic field expected at the phone, and the declination to apply there. */
export interface MagneticContext extends AppliedDeclination {
  /** Null when the position is unknown. */
  modelField: GeomagneticField | null;
}

export function getDescription(measurement: Measurement): StructureDescription {
  const typeField =
    measurement.kind === "plane"
      ? { planeType: measurement.structureType }
      : { lineType: measurement.structureType };
  const { isOverturned, slipSense, label } = measurement;
  return { ...DEFAULT_DESCRIPTION, ...typeField, isOverturned, slipSense, label: label ?? "" };
}

export function getProvenance(measurement: Measurement): Provenance {
  return {
    source: measurement.source,
    declinationApplied: measurement.declinationApplied,
    isDeclinationVerified: measurement.isDeclinationVerified,
    hasMagneticInterference: measurement.hasMagneticInterference,
    angularDeviation: measurement.angularDeviation,
  };
}

export function buildPlaneValues(
  plane: PlaneAttitude,
  description: StructureDescription,
  provenance: Provenance,
): PlaneValues {
  return {
    ...provenance,
    kind: "plane",
    structureType: description.planeType,
    dipDir: plane.dipDir,
    dip: plane.dip,
    trend: null,
    plunge: null,
    parentMeasurementId: null,
    isOverturned: description.planeType === "bedding" && description.isOverturned,
    slipSense: description.planeType === "fault" ? description.slipSense : null,
    label: description.label.trim() || null,
  };
}

export function buildLineValues(
  line: LineAttitude & { parentMeasurementId?: string | null },
  description: StructureDescription,
  provenance: Provenance,
): LineValues {
  return {
    ...provenance,
    kind: "line",
    structureType: description.lineType,
    dipDir: null,
    dip: null,
    trend: line.trend,
    plunge: line.plunge,
    parentMeasurementId: line.parentMeasurementId ?? null,
    isOverturned: false,
    slipSense: null,
    label: description.label.trim() || null,
  };
}

/** The measurements that one Save adds. When both are set, the line lies on the plane. */
export interface PlacementValues {
  plane?: PlaneValues;
  line?: LineValues;
}

export function buildPlacementValues(
  reading: LockedReading,
  mode: CompassMode,
  description: StructureDescription,
  context: MagneticContext,
): PlacementValues {
  const { plane, line } = computePlacement(reading, context.declination);
  const provenance: Provenance = {
    source: "sensor",
    declinationApplied: context.declination,
    isDeclinationVerified: context.isVerified,
    hasMagneticInterference: detectInterference(reading.measuredField, context.modelField) !== null,
    angularDeviation: reading.angularDeviation,
  };
  return {
    plane: mode === "line" ? undefined : buildPlaneValues(plane, description, provenance),
    line: mode === "plane" ? undefined : buildLineValues(line, description, provenance),
  };
}

export function buildMeasurementValues(
  attitude: TypedAttitude,
  description: StructureDescription,
  provenance: Provenance,
): MeasurementValues {
  return attitude.kind === "plane"
    ? buildPlaneValues(attitude, description, provenance)
    : buildLineValues(attitude, description, provenance);
}
