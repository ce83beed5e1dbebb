import { formatDeclination, type Measurement } from "@pendage/shared";
import { format } from "date-fns";
import type { ReactElement } from "react";
import { Card, Figures, Section, type Figure } from "../ui";
import { formatDeviation } from "./measurementText";
import { MeasurementWarnings } from "./MeasurementWarnings";

/** When and how `measurement` was taken. */
export function ProvenanceSection({ measurement }: { measurement: Measurement }): ReactElement {
  const { angularDeviation, declinationApplied, source } = measurement;
  const figures: Figure[] = [
    { label: "Taken", value: format(measurement.takenAt, "d MMM, HH:mm") },
  ];
  if (source === "sensor") {
    figures.push({ label: "Declination", value: formatDeclination(declinationApplied) });
  }
  if (angularDeviation !== null) {
    figures.push({ label: "Steady to", value: formatDeviation(angularDeviation) });
  }
  return (
    <Section title={source === "sensor" ? "Read with the compass" : "Entered manually"}>
      <Card>
        <Figures figures={figures} />
        <MeasurementWarnings measurement={measurement} />
      </Card>
    </Section>
  );
}
