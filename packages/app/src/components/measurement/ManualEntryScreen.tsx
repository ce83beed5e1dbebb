import {
  buildMeasurementValues,
  EMPTY_ATTITUDE_FIELDS,
  formatAttitude,
  MANUAL_PROVENANCE,
  type Measurement,
  type Station,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createMeasurement } from "../../db/measurementRepository";
import { findStation } from "../../db/stationRepository";
import { useQuery } from "../../hooks/useQuery";
import { useCompassPreferences } from "../../stores/compassPreferencesStore";
import { useSettings } from "../../stores/settingsStore";
import {
  Button,
  ChipGroup,
  DiscardGuard,
  LAYOUT,
  MissingRecordScreen,
  Screen,
  Section,
  SegmentedControl,
  type Option,
} from "../ui";
import { AttitudeFields } from "./AttitudeFields";
import { AttitudePreview } from "./AttitudePreview";
import { DescriptionChips } from "./DescriptionChips";
import { LastSavedRow } from "./LastSavedRow";
import { StructureTypeChips } from "./StructureTypeChips";
import { useAttitudeForm } from "./useAttitudeForm";
import { useMeasurementSeries } from "./useMeasurementSeries";

const KIND_OPTIONS: Option<Measurement["kind"]>[] = [
  { value: "plane", label: "Plane" },
  { value: "line", label: "Line" },
];

export function ManualEntryScreen({ stationId }: { stationId: string }): ReactElement {
  const station = useQuery(findStation, stationId);
  return station ? <ManualEntryForm station={station} /> : <MissingRecordScreen noun="station" />;
}

function ManualEntryForm({ station }: { station: Station }): ReactElement {
  const series = useMeasurementSeries(station);
  const notation = useSettings((settings) => settings.attitudeNotation);
  const compassMode = useCompassPreferences((preferences) => preferences.mode);
  const state = useAttitudeForm({
    ...EMPTY_ATTITUDE_FIELDS,
    kind: compassMode === "line" ? "line" : "plane",
    method: "numbers",
    parentPlane: null,
  });
  const { form, attitude } = state;
  const { description } = series;
  const values = attitude && buildMeasurementValues(attitude, description, MANUAL_PROVENANCE);

  function changeKind(kind: Measurement["kind"]): void {
    if (kind === form.kind) return;
    state.updateForm({
      kind,
      method: form.method === "rake" ? "numbers" : form.method,
      parentPlane: null,
    });
  }

  function saveMeasurement(): void {
    state.revealErrors();
    if (!values) return;
    const isSaved = series.saveMeasurements((database) => [
      createMeasurement(database, station.id, values),
    ]);
    if (isSaved) state.updateForm(EMPTY_ATTITUDE_FIELDS);
  }

  function undoLastSave(): void {
    if (series.lastSaved.some(({ id }) => id === form.parentPlane?.id)) {
      state.updateForm({ method: "numbers", parentPlane: null });
    }
    series.undoLastSave();
  }

  const descriptionProps = { mode: form.kind, description, onChange: series.updateDescription };
  return (
    <Screen
      title="Enter manually"
      subtitle={series.subtitle}
      footer={
        <View style={LAYOUT.fill}>
          <LastSavedRow series={{ ...series, undoLastSave }} />
          {/* The label repeats how the values were read, because the keyboard can cover the preview. */}
          <Button
            label={values ? `Save ${formatAttitude(values, notation)}` : "Save"}
            accessibilityLabel="Save"
            onPress={saveMeasurement}
          />
        </View>
      }
    >
      <View style={LAYOUT.stack}>
        <SegmentedControl
          accessibilityLabel="What to enter"
          options={KIND_OPTIONS}
          value={form.kind}
          onChange={changeKind}
        />
        <StructureTypeChips {...descriptionProps} />
      </View>
      <Section title="Attitude">
        <AttitudeFields state={state} measurements={series.measurements} />
      </Section>
      <AttitudePreview values={values} />
      <ChipGroup>
        <DescriptionChips {...descriptionProps} />
      </ChipGroup>
      <DiscardGuard
        hasChanges={Boolean(form.azimuth || form.inclination || form.text || form.rake)}
      />
    </Screen>
  );
}
