import {
  computeStrike,
  computeTilt,
  formatAzimuth,
  formatInclination,
  type Placement,
  type Vector3,
} from "@pendage/shared";

/** Whole degrees as text. A value that cannot be measured is null. */
export type ReadoutValues = Record<
  "dipDir" | "dip" | "strike" | "trend" | "plunge" | "rake",
  string | null
>;

export const EMPTY_READOUT: ReadoutValues = {
  dipDir: null,
  dip: null,
  strike: null,
  trend: null,
  plunge: null,
  rake: null,
};

export function formatPlacementReadout({ plane, line, rake }: Placement): ReadoutValues {
  return {
    dipDir: formatAzimuth(plane.dipDir),
    dip: formatInclination(plane.dip),
    strike: formatAzimuth(computeStrike(plane)),
    trend: formatAzimuth(line.trend),
    plunge: formatInclination(line.plunge),
    rake: formatInclination(rake),
  };
}

export function formatTiltReadout(gravity: Vector3): ReadoutValues {
  const { dip, plunge } = computeTilt(gravity);
  return { ...EMPTY_READOUT, dip: formatInclination(dip), plunge: formatInclination(plunge) };
}
