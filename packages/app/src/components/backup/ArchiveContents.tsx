import {
  formatByteCount,
  formatCount,
  formatDayAndTime,
  formatInteger,
  groupItems,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { View } from "react-native";
import { listPhotoPaths, type ArchiveScope } from "../../services/backup/archiveFormat";
import type { VerifiedArchive } from "../../services/backup/openArchive";
import { sumByteCounts } from "../../services/export/exportFiles";
import { formatPhotoLocations } from "../../services/export/missingPhotos";
import { MiniNet } from "../stereonet/MiniNet";
import { Badge, Card, Figures, LAYOUT, ListCard, ListRow, Notice, Section, Text } from "../ui";

const SCOPE_LABELS: Record<ArchiveScope, string> = {
  notebook: "Whole notebook",
  project: "One project",
  stations: "Selected stations",
};

const NET_SIZE = 40;

/** The date, the size and the record counts of `archive`. */
export function ArchiveSummary({ archive }: { archive: VerifiedArchive }): ReactElement {
  const { manifest, records, missingFiles } = archive;
  const byteCount = archive.dataByteCount + sumByteCounts([...archive.files.values()]);
  const incompletePhotos = records.photos.filter((photo) =>
    listPhotoPaths(photo).some((path) => missingFiles.has(path)),
  );
  return (
    <>
      <Card style={LAYOUT.stack}>
        <View style={LAYOUT.row}>
          <View style={LAYOUT.fill}>
            <Text variant="header">{SCOPE_LABELS[archive.scope]}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {`${formatDayAndTime(new Date(manifest.createdAt), new Date())} · ${formatByteCount(byteCount)}`}
            </Text>
          </View>
          <Badge tone="success" icon="checkmark-circle" label="Verified" />
        </View>
        <Figures
          figures={[
            { label: "Stations", value: formatInteger(records.stations.length) },
            { label: "Measurements", value: formatInteger(records.measurements.length) },
            { label: "Photos", value: formatInteger(records.photos.length) },
          ]}
        />
      </Card>
      {incompletePhotos.length > 0 && (
        <Notice
          tone="warning"
          message={`Files were already missing for ${formatPhotoLocations(incompletePhotos, records.stations)} when this backup was made.`}
        />
      )}
    </>
  );
}

/** One row per project of `archive`, and one for its checklist and settings. */
export function ArchiveContents({ archive }: { archive: VerifiedArchive }): ReactElement {
  const { projects, stations, measurements, checklistItems } = archive.records;
  const stationsByProject = groupItems(stations, (station) => station.projectId);
  const projectIds = new Map(stations.map((station) => [station.id, station.projectId]));
  const measurementsByProject = groupItems(measurements, ({ stationId }) =>
    projectIds.get(stationId),
  );
  return (
    <Section title="In this backup">
      <ListCard>
        {projects.map((project) => (
          <ListRow
            key={project.id}
            leading={
              <MiniNet attitudes={measurementsByProject.get(project.id) ?? []} size={NET_SIZE} />
            }
            title={project.name}
            subtitle={formatCount(stationsByProject.get(project.id)?.length ?? 0, "station")}
          />
        ))}
        {archive.scope === "notebook" && (
          <ListRow
            icon="checkbox-outline"
            title="Checklist and display settings"
            subtitle={formatCount(checklistItems.length, "checklist item")}
          />
        )}
      </ListCard>
    </Section>
  );
}
