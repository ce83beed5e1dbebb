import {
  ATTITUDE_NOTATIONS,
  COORDINATE_FORMAT_LABELS,
  COORDINATE_FORMATS,
  formatCoordinates,
  formatPlaneAttitude,
  NOTATION_LABELS,
  type Settings,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { updateSettings, useSettings } from "../../stores/settingsStore";
import { ListCard, ListRow, OptionSheet, Section, type IconName, type Option } from "../ui";

const EXAMPLE_PLANE = { dipDir: 118, dip: 32 };
const EXAMPLE_POSITION = { lat: 46.71034, lon: 5.55725 };

type ChoiceKey = Exclude<keyof Settings, "declinationMode" | "manualDeclination">;

interface SettingRowProps<Key extends ChoiceKey> {
  settingKey: Key;
  title: string;
  icon: IconName;
  options: Option<Settings[Key]>[];
}

function SettingRow<Key extends ChoiceKey>({
  settingKey,
  title,
  icon,
  options,
}: SettingRowProps<Key>): ReactElement {
  const value = useSettings((settings) => settings[settingKey]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(nextValue) => updateSettings({ [settingKey]: nextValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DisplaySection(): ReactElement {
  return (
    <Section title="Display">
      <ListCard>
        <SettingRow
          settingKey="attitudeNotation"
          title="Attitude notation"
          icon="compass-outline"
          options={ATTITUDE_NOTATIONS.map((value) => ({
            value,
            label: NOTATION_LABELS[value],
            description: formatPlaneAttitude(EXAMPLE_PLANE, value),
          }))}
        />
        <SettingRow
          settingKey="coordinateFormat"
          title="Coordinates"
          icon="location-outline"
          options={COORDINATE_FORMATS.map((value) => ({
            value,
            label: COORDINATE_FORMAT_LABELS[value],
            description: formatCoordinates(EXAMPLE_POSITION, value),
          }))}
        />
        <SettingRow
          settingKey="defaultNetType"
          title="Default net"
          icon="globe-outline"
          options={[
            { value: "schmidt", label: "Schmidt", description: "Equal-area, for densities" },
            { value: "wulff", label: "Wulff", description: "Equal-angle, for constructions" },
          ]}
        />
        <SettingRow
          settingKey="lengthUnit"
          title="Units"
          icon="resize-outline"
          options={[
            { value: "metres", label: "Metres" },
            { value: "feet", label: "Feet" },
          ]}
        />
        <SettingRow
          settingKey="theme"
          title="Theme"
          icon="contrast-outline"
          options={[
            { value: "system", label: "Same as the phone" },
            { value: "light", label: "Light", description: "Easiest to read in sunlight" },
            { value: "dark", label: "Dark" },
          ]}
        />
      </ListCard>
    </Section>
  );
}
