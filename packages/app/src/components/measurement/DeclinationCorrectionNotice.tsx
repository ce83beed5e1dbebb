import { formatCount, hasCoordinates, type Measurement, type Station } from "@pendage/shared";
import type { ReactElement } from "react";
import { correctStationDeclinations } from "../../db/measurementRepository";
import { useWrite } from "../../hooks/useWrite";
import { showToast } from "../../stores/toastStore";
import { Notice } from "../ui";

interface DeclinationCorrectionNoticeProps {
  station: Pick<Station, "id" | "lat" | "lon" | "alt">;
  measurements: readonly Measurement[];
}

/** Offers to correct the readings taken before `station` had a position. */
export function DeclinationCorrectionNotice({
  station,
  measurements,
}: DeclinationCorrectionNoticeProps): ReactElement | null {
  const write = useWrite();
  const unverifiedCount = measurements.filter((entry) => !entry.isDeclinationVerified).length;
  if (unverifiedCount === 0 || !hasCoordinates(station)) return null;
  const readingCount = formatCount(unverifiedCount, "reading");

  const correctReadings = (): void => {
    const result = write((database) => correctStationDeclinations(database, station.id, station));
    if (result.success) showToast(`${readingCount} corrected to true north`);
  };

  return (
    <Notice
      tone="warning"
      icon="compass-outline"
      message={`This station now has a position. Apply its declination to the ${readingCount} taken without one?`}
      action={{ label: "Correct", onPress: correctReadings }}
    />
  );
}
