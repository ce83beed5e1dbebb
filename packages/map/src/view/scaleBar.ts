import { formatInteger, type LengthUnit, METRES_PER_FOOT } from "@pendage/shared";
import type { MapCamera } from "../layers";
import { computeMetresPerPoint } from "./camera";

export interface ScaleBar {
  /** In screen points. */
  width: number;
  label: string;
}

const FEET_PER_MILE = 5280;
const SCALE_UNITS = {
  metres: { small: { name: "m", metres: 1 }, large: { name: "km", metres: 1000 } },
  feet: {
    small: { name: "ft", metres: METRES_PER_FOOT },
    large: { name: "mi", metres: FEET_PER_MILE * METRES_PER_FOOT },
  },
};

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits in `maxWidth` points. */
export function computeScaleBar(
  camera: MapCamera,
  lengthUnit: LengthUnit,
  maxWidth: number,
): ScaleBar {
  const metresPerPoint = computeMetresPerPoint(camera);
  const maxMetres = maxWidth * metresPerPoint;
  const { small, large } = SCALE_UNITS[lengthUnit];
  const unit = maxMetres >= large.metres ? large : small;
  const maxLength = maxMetres / unit.metres;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return {
    width: (length * unit.metres) / metresPerPoint,
    label: `${length < 1 ? length.toFixed(1) : formatInteger(length)} ${unit.name}`,
  };
}
