import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Button, LAYOUT } from "../components/ui";
import type { DateTimeInputProps } from "../services/system";
import { useAppTheme } from "../theme";

/** iOS has one inline control for both parts. Android has one dialog for each. */
export function DeviceDateTimeInput({ value, onChange }: DateTimeInputProps): ReactElement {
  const { colors, dark } = useAppTheme();

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(date);
  }

  function openDialog(mode: "date" | "time"): void {
    DateTimePickerAndroid.open({ value, mode, is24Hour: true, onValueChange: handleValueChange });
  }

  if (Platform.OS === "ios") {
    return (
      <View style={LAYOUT.row}>
        <DateTimePicker
          accessibilityLabel="Date and time"
          mode="datetime"
          display="compact"
          value={value}
          accentColor={colors.primary}
          themeVariant={dark ? "dark" : "light"}
          onValueChange={handleValueChange}
        />
      </View>
    );
  }
  return (
    <View style={LAYOUT.wrappingRow}>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={format(value, "d MMM yyyy")}
        onPress={() => openDialog("date")}
      />
      <Button
        variant="secondary"
        icon="time-outline"
        label={format(value, "HH:mm")}
        onPress={() => openDialog("time")}
      />
    </View>
  );
}
