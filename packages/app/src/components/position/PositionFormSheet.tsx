import { parseCoordinates, type Station } from "@pendage/shared";
import { router } from "expo-router";
import isDeepEqual from "fast-deep-equal";
import { useState, type ReactElement } from "react";
import { updateStation, updateStationPosition } from "../../db/stationRepository";
import { useWrite } from "../../hooks/useWrite";
import { useSettings } from "../../stores/settingsStore";
import { Button, FormSheet, SegmentedControl, TextField } from "../ui";
import { DiscardSheet } from "../ui/DiscardSheet";
import { AngleField } from "./AngleField";
import {
  formatAltitudeText,
  formatAngleText,
  parseAltitudeText,
  parseAngleText,
  type AngleFormat,
  type AngleText,
  type Axis,
} from "./positionForm";

const FORMAT_OPTIONS = [
  { value: "decimal", label: "Decimal" },
  { value: "dms", label: "Deg, min, sec" },
] as const;

type Angles = Record<Axis, AngleText>;

interface PositionFormSheetProps {
  station: Pick<Station, "id" | "lat" | "lon" | "alt">;
  onSaved: () => void;
  onClose: () => void;
}

function formatAngles(position: Pick<Station, Axis>, format: AngleFormat): Angles {
  return {
    lat: formatAngleText(position.lat, "lat", format),
    lon: formatAngleText(position.lon, "lon", format),
  };
}

export function PositionFormSheet({
  station,
  onSaved,
  onClose,
}: PositionFormSheetProps): ReactElement {
  const write = useWrite();
  const { coordinateFormat, lengthUnit } = useSettings();
  const [initialPosition] = useState(station);
  const [format, setFormat] = useState<AngleFormat>(coordinateFormat === "dms" ? "dms" : "decimal");
  const [angles, setAngles] = useState(() => formatAngles(station, format));
  const [altitudeText, setAltitudeText] = useState(formatAltitudeText(station.alt, lengthUnit));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);

  const lat = parseAngleText(angles.lat, "lat");
  const lon = parseAngleText(angles.lon, "lon");
  const alt = parseAltitudeText(altitudeText, lengthUnit);
  const hasMoved = !isDeepEqual(angles, formatAngles(initialPosition, format));
  const hasChanges =
    hasMoved || altitudeText !== formatAltitudeText(initialPosition.alt, lengthUnit);

  function changeFormat(nextFormat: AngleFormat): void {
    const typedPosition = {
      lat: lat.success ? lat.data : null,
      lon: lon.success ? lon.data : null,
    };
    const isTextUnreadable =
      (!lat.success && angles.lat.degrees !== "") || (!lon.success && angles.lon.degrees !== "");
    if (isTextUnreadable) return setShowsErrors(true);
    setAngles(formatAngles(hasMoved ? typedPosition : initialPosition, nextFormat));
    setFormat(nextFormat);
  }

  function changeAngle(axis: Axis, text: AngleText): void {
    // A whole position pasted into one field fills both.
    const isPasted = text.degrees.slice(0, -1) !== angles[axis].degrees;
    const isSingleAngle = parseAngleText(text, axis).success;
    const position = isPasted && !isSingleAngle ? parseCoordinates(text.degrees) : null;
    setAngles(
      position?.success ? formatAngles(position.data, format) : { ...angles, [axis]: text },
    );
  }

  function savePosition(): void {
    if (!lat.success || !lon.success || !alt.success) return setShowsErrors(true);
    if (!hasChanges) return onClose();
    const position = { lat: lat.data, lon: lon.data, alt: alt.data, accuracyM: null };
    const result = write((database) =>
      hasMoved
        ? updateStationPosition(database, station.id, { ...position, positionSource: "manual" })
        : updateStation(database, station.id, { alt: alt.data }),
    );
    if (!result.success) return;
    onSaved();
    onClose();
  }

  function openMap(): void {
    onClose();
    router.navigate(`/station/${station.id}/pick-position`);
  }

  if (isConfirmingDiscard) {
    return <DiscardSheet onDiscard={openMap} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <FormSheet
      title="Position"
      subtitle="WGS 84. You can also paste a whole position."
      submitLabel="Save position"
      hasChanges={hasChanges}
      onSubmit={savePosition}
      onClose={onClose}
      secondaryAction={
        <Button
          variant="secondary"
          label="On map"
          accessibilityLabel="Set on the map"
          onPress={hasChanges ? () => setIsConfirmingDiscard(true) : openMap}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={changeFormat}
      />
      <AngleField
        axis="lat"
        format={format}
        value={angles.lat}
        error={showsErrors && !lat.success ? lat.error : undefined}
        onChange={(text) => changeAngle("lat", text)}
      />
      <AngleField
        axis="lon"
        format={format}
        value={angles.lon}
        error={showsErrors && !lon.success ? lon.error : undefined}
        onChange={(text) => changeAngle("lon", text)}
      />
      <TextField
        label="Altitude above sea level"
        placeholder="Optional"
        suffix={lengthUnit === "feet" ? "ft" : "m"}
        keyboardType="numbers-and-punctuation"
        value={altitudeText}
        error={showsErrors && !alt.success ? alt.error : undefined}
        onChangeText={setAltitudeText}
      />
    </FormSheet>
  );
}
