import {
  findParentPlane,
  formatAttitude,
  LINE_NOTATION_LABEL,
  NOTATION_LABELS,
  type AttitudeNotation,
  type Measurement,
} from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { listStationMeasurements } from "../../db/measurementRepository";
import { useQuery } from "../../hooks/useQuery";
import { useStationFields } from "../../hooks/useStationFields";
import { useSettings } from "../../stores/settingsStore";
import { StructureSymbol } from "../structure/StructureSymbol";
import { Button, ListCard, ListRow, Section, Text } from "../ui";
import { DeclinationCorrectionNotice } from "./DeclinationCorrectionNotice";
import { formatMeasurementSummary } from "./measurementText";
import { listWarnings, MeasurementWarnings } from "./MeasurementWarnings";

/** A long series would push the rest of the station out of reach, so only its end is listed. */
const COLLAPSED_ROW_COUNT = 8;

function formatNotationNote(measurements: Measurement[], notation: AttitudeNotation): string {
  const kinds = new Set(measurements.map((measurement) => measurement.kind));
  return [
    kinds.has("plane") && `Planes: ${NOTATION_LABELS[notation]}`,
    kinds.has("line") && `Lines: ${LINE_NOTATION_LABEL}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function MeasurementsSection({ stationId }: { stationId: string }): ReactElement | null {
  const station = useStationFields(stationId, ["id", "projectId", "lat", "lon", "alt"]);
  const measurements = useQuery(listStationMeasurements, stationId);
  const notation = useSettings((settings) => settings.attitudeNotation);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!station) return null;

  if (measurements.length === 0) {
    return (
      <Section title="Measurements">
        <ListCard>
          <ListRow
            icon="compass-outline"
            title="No measurements yet"
            subtitle="Lay the phone on a bed, joint or fault to read it."
            onPress={() => router.navigate(`/station/${stationId}/compass`)}
          />
        </ListCard>
      </Section>
    );
  }

  const visibleMeasurements = isExpanded ? measurements : measurements.slice(-COLLAPSED_ROW_COUNT);
  const hiddenCount = measurements.length - visibleMeasurements.length;
  const openStereonet = (): void =>
    router.dismissTo(`/project/${station.projectId}/stereonet?stationId=${stationId}`);

  return (
    <Section
      title={`Measurements · ${measurements.length}`}
      action={{ label: "Stereonet", onPress: openStereonet }}
    >
      <DeclinationCorrectionNotice station={station} measurements={measurements} />
      <ListCard>
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={`Show ${hiddenCount} earlier`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {visibleMeasurements.map((measurement) => {
          const title = formatAttitude(measurement, notation);
          const parentPlane = findParentPlane(measurement, measurements);
          const summary = formatMeasurementSummary(measurement, parentPlane, notation);
          return (
            <ListRow
              key={measurement.id}
              leading={<StructureSymbol attitude={measurement} />}
              title={title}
              subtitle={summary}
              accessibilityLabel={[title, summary, ...listWarnings(measurement)].join(", ")}
              onPress={() => router.navigate(`/measurement/${measurement.id}`)}
            >
              <MeasurementWarnings measurement={measurement} />
            </ListRow>
          );
        })}
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant">
        {formatNotationNote(measurements, notation)}
      </Text>
    </Section>
  );
}
