import {
  formatAngleFields,
  formatAzimuth,
  formatPlaneAttitude,
  getAngleLabels,
  NOTATION_LABELS,
  type AttitudeField,
  type AttitudeForm,
  type AttitudeNotation,
  type Measurement,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../stores/settingsStore";
import { FONT_FAMILY } from "../../theme";
import { StructureSymbol } from "../structure/StructureSymbol";
import {
  LAYOUT,
  ListCard,
  ListRow,
  Notice,
  OptionSheet,
  SegmentedControl,
  TextField,
  type Option,
  type TextFieldProps,
} from "../ui";
import { formatStructureName } from "./measurementText";
import type { AttitudeFormState } from "./useAttitudeForm";

const PLANE_METHODS: Option<AttitudeForm["method"]>[] = [
  { value: "numbers", label: "Two numbers" },
  { value: "text", label: "Text" },
];
const LINE_METHODS: Option<AttitudeForm["method"]>[] = [
  ...PLANE_METHODS,
  { value: "rake", label: "Rake" },
];

function getTextHint(kind: AttitudeForm["kind"], notation: AttitudeNotation): string {
  if (kind === "line") return "Such as 130/25 (trend/plunge), 25→130, 25 S50E or N130 25SE";
  const hasBarePair = notation === "dipDirectionDip" || notation === "rightHandRule";
  const example = formatPlaneAttitude({ dipDir: 118, dip: 32 }, notation);
  const barePair = hasBarePair ? `${example} (${NOTATION_LABELS[notation].toLowerCase()}), ` : "";
  return `Such as ${barePair}N28E 32SE, N028 32SE or 32→118`;
}

interface AttitudeFieldsProps {
  state: AttitudeFormState;
  /** The station's measurements, among which a rake finds its plane. */
  measurements: readonly Measurement[];
}

/** The choice between two numbers, one line of text and a rake, with the fields of each. */
export function AttitudeFields({ state, measurements }: AttitudeFieldsProps): ReactElement {
  const { form, suggestion, updateForm } = state;
  const notation = useSettings((settings) => settings.attitudeNotation);
  const [isChoosingPlane, setIsChoosingPlane] = useState(false);
  const planes = measurements.filter((measurement) => measurement.kind === "plane");
  const labels = getAngleLabels(form.kind, notation);

  function changeMethod(method: AttitudeForm["method"]): void {
    const parentPlane = form.parentPlane ?? (method === "rake" ? (planes.at(-1) ?? null) : null);
    updateForm({ method, parentPlane });
  }

  function bindField(field: AttitudeField, label: string): TextFieldProps {
    return {
      label,
      value: form[field],
      onChangeText: (text) => updateForm({ [field]: text }),
      error: state.getError(field),
      style: styles.input,
    };
  }

  function bindAngleField(field: AttitudeField, label: string): TextFieldProps {
    return { ...bindField(field, label), suffix: "°", inputMode: "decimal" };
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="How to enter it"
        options={form.kind === "plane" ? PLANE_METHODS : LINE_METHODS}
        value={form.method}
        onChange={changeMethod}
      />
      {form.method === "numbers" && (
        <View style={LAYOUT.columns}>
          <TextField
            {...bindAngleField("azimuth", labels.azimuth)}
            hint={labels.azimuth === "Strike" ? "Right-hand rule" : "0 to 360°"}
            containerStyle={LAYOUT.fill}
          />
          <TextField
            {...bindAngleField("inclination", labels.inclination)}
            hint="0 to 90°"
            containerStyle={LAYOUT.fill}
          />
        </View>
      )}
      {form.method === "text" && (
        <TextField
          {...bindField("text", "Attitude")}
          hint={getTextHint(form.kind, notation)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {suggestion && (
        <Notice
          message={`Did you mean a dip of ${suggestion.dip}° towards ${formatAzimuth(suggestion.dipDir)}°?`}
          action={{
            label: `Use ${formatPlaneAttitude(suggestion, notation)}`,
            onPress: () =>
              updateForm({
                method: "numbers",
                ...formatAngleFields({ kind: "plane", ...suggestion }, notation),
              }),
          }}
        />
      )}
      {form.method === "rake" && form.parentPlane && (
        <ListCard>
          <ListRow
            leading={<StructureSymbol attitude={form.parentPlane} />}
            title={`On ${formatPlaneAttitude(form.parentPlane, notation)}`}
            subtitle={formatStructureName(form.parentPlane)}
            onPress={() => setIsChoosingPlane(true)}
          />
        </ListCard>
      )}
      {form.method === "rake" && (
        <TextField
          {...bindAngleField("rake", "Rake angle")}
          hint={
            form.parentPlane
              ? "0 to 180°, from the right-hand strike"
              : "A rake needs a saved plane, and this station has none yet"
          }
        />
      )}
      {isChoosingPlane && (
        <OptionSheet
          title="Plane of the line"
          options={planes.map((plane) => ({
            value: plane.id,
            label: formatPlaneAttitude(plane, notation),
            description: formatStructureName(plane),
          }))}
          value={form.parentPlane?.id ?? null}
          onChange={(id) =>
            updateForm({ parentPlane: planes.find((plane) => plane.id === id) ?? null })
          }
          onClose={() => setIsChoosingPlane(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 56, fontFamily: FONT_FAMILY.semibold, fontSize: 22 },
});
