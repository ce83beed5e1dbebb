import { formatDayAndTime, formatStationTitle } from "@pendage/shared";
import { useRef, useState, type ReactElement } from "react";
import { useStationFields } from "../../hooks/useStationFields";
import { AssistantSection } from "../assistant/AssistantSection";
import { MeasurementsSection } from "../measurement/MeasurementsSection";
import { ObservationSections } from "../observation/ObservationSections";
import { PhotosSection } from "../photo/PhotosSection";
import { PositionSection } from "../position/PositionSection";
import { ListCard, ListRow, MissingRecordScreen, Screen } from "../ui";
import { DeleteStationButton } from "./DeleteStationButton";
import { NotesSection, type NotesHandle } from "./NotesSection";
import { SaveStatusBadge } from "./SaveStatusBadge";
import { StationActionBar } from "./StationActionBar";
import { StationDetailsSheet } from "./StationDetailsSheet";
import { useEmptyStationCleanup } from "./useEmptyStationCleanup";

interface StationScreenProps {
  stationId: string;
  /** True when the station was just created: it searches for a position, and is removed if empty. */
  isNew: boolean;
}

export function StationScreen({ stationId, isNew }: StationScreenProps): ReactElement {
  const station = useStationFields(stationId, ["projectId", "code", "name", "observedAt"]);
  const notesRef = useRef<NotesHandle>(null);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const cancelCleanup = useEmptyStationCleanup(stationId, isNew);
  if (!station) return <MissingRecordScreen noun="station" />;

  return (
    <Screen
      title={formatStationTitle(station)}
      subtitle={formatDayAndTime(new Date(station.observedAt), new Date())}
      titleAction={{ label: "Rename station", onPress: () => setIsEditingDetails(true) }}
      actions={<SaveStatusBadge stationId={stationId} />}
      footer={
        <StationActionBar
          stationId={stationId}
          onDictate={() => notesRef.current?.startDictation()}
          onSave={cancelCleanup}
        />
      }
    >
      <PositionSection stationId={stationId} isNew={isNew} />
      <MeasurementsSection stationId={stationId} />
      <ObservationSections stationId={stationId} />
      <PhotosSection stationId={stationId} />
      <NotesSection ref={notesRef} stationId={stationId} />
      <AssistantSection stationId={stationId} />
      <ListCard>
        <ListRow
          icon="create-outline"
          title="Code, name and date"
          onPress={() => setIsEditingDetails(true)}
        />
      </ListCard>
      <DeleteStationButton stationId={stationId} code={station.code} />
      {isEditingDetails && (
        <StationDetailsSheet
          stationId={stationId}
          {...station}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </Screen>
  );
}
