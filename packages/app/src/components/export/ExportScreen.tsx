import { formatCount } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { findProject } from "../../db/projectRepository";
import { listStationSummaries, type StationSummary } from "../../db/stationListRepository";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { exportProject } from "../../services/export/exportProject";
import { useSettings } from "../../stores/settingsStore";
import {
  Button,
  EmptyState,
  LAYOUT,
  ListCard,
  ListRow,
  MissingRecordScreen,
  Screen,
  Section,
  navigateBack,
} from "../ui";
import { FileExportSheets } from "./FileExportSheets";
import { FORMAT_DESCRIPTIONS, listFormatNotices, type FormatChoice } from "./formatChoices";
import { FormatList } from "./FormatList";
import { StationSelectionScreen } from "./StationSelectionScreen";
import { useFileExport } from "./useFileExport";

const DEFAULT_CHOICE: FormatChoice = {
  format: "csv",
  csvDialect: "comma",
  geoJsonFeatureUnit: "station",
};

function formatContentCounts(stations: readonly StationSummary[]): string {
  const measurementCount = stations.reduce((sum, station) => sum + station.measurementCount, 0);
  const photoCount = stations.reduce((sum, station) => sum + station.photoCount, 0);
  return [
    formatCount(stations.length, "station"),
    formatCount(measurementCount, "measurement"),
    ...(photoCount > 0 ? [formatCount(photoCount, "photo")] : []),
  ].join(" · ");
}

export function ExportScreen({ projectId }: { projectId: string }): ReactElement {
  const services = useServices();
  const settings = useSettings();
  const project = useQuery(findProject, projectId);
  const stations = useQuery(listStationSummaries, projectId);
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const [stationIds, setStationIds] = useState<ReadonlySet<string> | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const fileExport = useFileExport();

  if (!project) return <MissingRecordScreen noun="project" />;

  if (stations.length === 0) {
    return (
      <Screen title="Export" subtitle={project.name}>
        <EmptyState
          illustration="hammer"
          title="Nothing to export yet"
          message="Record a station, then come back to send it to a spreadsheet, a GIS or a printer."
        >
          <Button label="Back to the project" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  if (isSelecting) {
    return (
      <StationSelectionScreen
        stations={stations}
        initialIds={stationIds}
        onCancel={() => setIsSelecting(false)}
        onConfirm={(selectedIds) => {
          setStationIds(selectedIds);
          setIsSelecting(false);
        }}
      />
    );
  }

  const includedStations = stations.filter(({ id }) => stationIds?.has(id) ?? true);
  const request = { ...choice, projectId, stationIds, settings };

  return (
    <Screen
      title="Export"
      subtitle={project.name}
      footer={
        <Button
          label={`Export ${FORMAT_DESCRIPTIONS[choice.format].label}`}
          icon="share-outline"
          onPress={() =>
            void fileExport.start((options) => exportProject(services, request, options))
          }
          style={LAYOUT.fill}
        />
      }
    >
      <Section title="Stations">
        <ListCard>
          <ListRow
            title="Whole project"
            subtitle={formatContentCounts(stations)}
            isSelected={stationIds === null}
            onPress={() => setStationIds(null)}
          />
          <ListRow
            title="Selected stations"
            subtitle={stationIds ? formatContentCounts(includedStations) : "Choose from the list"}
            isSelected={stationIds !== null}
            onPress={() => setIsSelecting(true)}
          />
        </ListCard>
      </Section>
      <Section title="Format">
        <FormatList
          choice={choice}
          notices={listFormatNotices(choice, includedStations)}
          onChange={setChoice}
        />
      </Section>
      <FileExportSheets fileExport={fileExport} noun="Export" />
    </Screen>
  );
}
