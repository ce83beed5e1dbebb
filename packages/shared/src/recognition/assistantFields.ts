import { formatAgeRange, getChronoUnit } from "../chronostratigraphy";
import { formatCoordinates, hasCoordinates } from "../geodesy";
import { formatAttitude } from "../orientation";
import type { Fossil, Measurement, Mineral, Station } from "../schemas";
import { STRUCTURE_STYLES } from "../structures";
import { HCL_LABELS, formatMineral, getRockType } from "../vocabulary";
import type { AssistantField } from "./assistantPrompt";

export interface AssistantSource {
  station: Station;
  minerals: readonly Pick<Mineral, "name" | "abundancePct">[];
  fossils: readonly Pick<Fossil, "taxon" | "preservation">[];
  measurements: readonly Measurement[];
}

function formatFossil({ taxon, preservation }: Pick<Fossil, "taxon" | "preservation">): string {
  return preservation ? `${taxon} (${preservation})` : taxon;
}

function formatMeasurements(measurements: readonly Measurement[]): string {
  if (measurements.length === 0) return "";
  const attitudes = measurements.map((measurement) => {
    const name = STRUCTURE_STYLES[measurement.structureType].label;
    const overturned = measurement.isOverturned ? " overturned" : "";
    return `${name} ${formatAttitude(measurement, "dipDirectionDip")}${overturned}`;
  });
  return `${attitudes.join(", ")} (dip direction/dip for planes, trend/plunge for lines)`;
}

/** Lists the station's filled geological fields. Its code, name, date and project are never sent. */
export function listAssistantFields({
  station,
  minerals,
  fossils,
  measurements,
}: AssistantSource): AssistantField[] {
  const chronoUnit = getChronoUnit(station.chronoUnitId);
  const values = {
    "Rock type": getRockType(station.rockType)?.name,
    Lithology: station.lithology,
    Age: chronoUnit && `${chronoUnit.name}, ${formatAgeRange(chronoUnit)}`,
    Texture: station.texture,
    Minerals: minerals.map(formatMineral).join(", "),
    Fossils: fossils.map(formatFossil).join(", "),
    "HCl reaction": station.hclTest && HCL_LABELS[station.hclTest],
    Measurements: formatMeasurements(measurements),
    Position: hasCoordinates(station) ? formatCoordinates(station, "decimal") : null,
    Address: station.address,
    Notes: station.notes,
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value?.trim() ? [{ label, value: value.trim() }] : [],
  );
}
