import {
  buildMeasurementValues,
  createAttitudeForm,
  findParentPlane,
  formatAttitude,
  formatCount,
  formatStationTitle,
  getDescription,
  getProvenance,
  MANUAL_PROVENANCE,
  parseAttitudeForm,
  selectLinkedLines,
  STRUCTURE_STYLES,
  type Measurement,
} from "@pendage/shared";
import isDeepEqual from "fast-deep-equal";
import { useEffect, useState, type ReactElement } from "react";
import type { Database } from "../../db/database";
import {
  deleteMeasurement,
  findMeasurement,
  listStationMeasurements,
  updateMeasurement,
} from "../../db/measurementRepository";
import { findStation } from "../../db/stationRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { useSettings } from "../../stores/settingsStore";
import {
  Button,
  ChipGroup,
  ConfirmSheet,
  DiscardGuard,
  IconButton,
  LAYOUT,
  MissingRecordScreen,
  navigateBack,
  Notice,
  Screen,
  Section,
} from "../ui";
import { AttitudeFields } from "./AttitudeFields";
import { AttitudePreview } from "./AttitudePreview";
import { DescriptionChips } from "./DescriptionChips";
import { ProvenanceSection } from "./ProvenanceSection";
import { StructureTypeChips } from "./StructureTypeChips";
import { useAttitudeForm } from "./useAttitudeForm";

export function MeasurementScreen({ measurementId }: { measurementId: string }): ReactElement {
  const { notebook } = useServices();
  // Read once, so that the screen does not change while it closes after Save or Delete.
  const [measurement] = useState(() => findMeasurement(notebook.database, measurementId));
  if (!measurement) return <MissingRecordScreen noun="measurement" />;
  return <MeasurementForm measurement={measurement} />;
}

function MeasurementForm({ measurement }: { measurement: Measurement }): ReactElement {
  const write = useWrite();
  const station = useQuery(findStation, measurement.stationId);
  const measurements = useQuery(listStationMeasurements, measurement.stationId);
  const notation = useSettings((settings) => settings.attitudeNotation);
  const parentPlane = findParentPlane(measurement, measurements);
  const initialForm = createAttitudeForm(measurement, parentPlane, notation);
  const state = useAttitudeForm(initialForm);
  const [description, setDescription] = useState(getDescription(measurement));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Leaves in an effect, after the render that releases the discard guard.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  // The fields are rounded, so untouched ones must not overwrite the reading or its provenance.
  const isRetyped = !isDeepEqual(state.attitude, parseAttitudeForm(initialForm, notation).attitude);
  // Declination and interference concern the azimuth, so they stay while it is the compass's.
  const isAzimuthKept =
    state.form.method === "numbers" && state.form.azimuth === initialForm.azimuth;
  const retypedProvenance = isAzimuthKept
    ? { ...getProvenance(measurement), angularDeviation: null }
    : MANUAL_PROVENANCE;
  const values = isRetyped
    ? state.attitude && buildMeasurementValues(state.attitude, description, retypedProvenance)
    : buildMeasurementValues(measurement, description, getProvenance(measurement));
  const hasChanges = isRetyped || !isDeepEqual(description, getDescription(measurement));
  const linkedLineCount = selectLinkedLines(measurement.id, measurements).length;
  const linkedLines = formatCount(linkedLineCount, "line");

  function writeAndLeave(operation: (database: Database) => void): void {
    setIsConfirmingDelete(false);
    if (write(operation).success) setIsFinished(true);
  }

  function saveChanges(): void {
    state.revealErrors();
    if (!hasChanges) setIsFinished(true);
    else if (values) writeAndLeave((database) => updateMeasurement(database, measurement, values));
  }

  const descriptionProps = {
    mode: measurement.kind,
    description,
    onChange: (changes: Partial<typeof description>) =>
      setDescription({ ...description, ...changes }),
  };
  const title = `${STRUCTURE_STYLES[measurement.structureType].label} ${formatAttitude(measurement, notation)}`;

  return (
    <Screen
      title={title}
      subtitle={station ? formatStationTitle(station) : undefined}
      actions={
        <IconButton
          icon="trash-outline"
          color="error"
          accessibilityLabel="Delete measurement"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      footer={<Button label="Save" onPress={saveChanges} style={LAYOUT.fill} />}
    >
      <Section title="Structure">
        <StructureTypeChips {...descriptionProps} />
        <ChipGroup>
          <DescriptionChips {...descriptionProps} />
        </ChipGroup>
      </Section>
      <Section title="Attitude">
        <AttitudeFields state={state} measurements={measurements} />
        {linkedLineCount > 0 && (
          <Notice
            message={`The ${linkedLines} on this plane will follow it, with the same rake.`}
          />
        )}
        {parentPlane && state.form.method !== "rake" && (
          <Notice message="Saving a trend and plunge detaches this line from its plane." />
        )}
      </Section>
      <AttitudePreview values={values} />
      <ProvenanceSection measurement={measurement} />
      <DiscardGuard hasChanges={hasChanges && !isFinished} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete ${title}?`}
          message={
            linkedLineCount > 0
              ? `This cannot be undone. The ${linkedLines} on it will be kept, by trend and plunge.`
              : "This cannot be undone."
          }
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => writeAndLeave((database) => deleteMeasurement(database, measurement))}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
