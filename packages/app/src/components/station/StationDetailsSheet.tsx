import { stationCodeSchema, type Station } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { findStationIdByCode, updateStation } from "../../db/stationRepository";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { saveStationText } from "../../services/saveStationText";
import { useUnsavedTextStore } from "../../stores/unsavedTextStore";
import { SPACE } from "../../theme";
import { Button, LAYOUT, Sheet, Text, TextField } from "../ui";

interface StationDetailsSheetProps extends Pick<
  Station,
  "projectId" | "code" | "name" | "observedAt"
> {
  stationId: string;
  onClose: () => void;
}

/** The station's code, name and time. A valid value is written as it is typed. */
export function StationDetailsSheet(props: StationDetailsSheetProps): ReactElement {
  const { stationId, projectId } = props;
  const { notebook, DateTimeInput } = useServices();
  const write = useWrite();
  const unsavedText = useUnsavedTextStore((state) => state[stationId]);
  const [initialCode] = useState(props.code);
  const [codeText, setCodeText] = useState(unsavedText?.code ?? props.code);
  const [nameText, setNameText] = useState(unsavedText?.name ?? props.name ?? "");
  const [codeError, setCodeError] = useState<string>();

  function changeDate(date: Date): void {
    write((database) => updateStation(database, stationId, { observedAt: date.toISOString() }));
  }

  function findCodeError(text: string): string | undefined {
    const code = stationCodeSchema.safeParse(text);
    if (!code.success) return code.error.issues[0]?.message;
    const ownerId = findStationIdByCode(notebook.database, projectId, code.data);
    return ownerId && ownerId !== stationId ? `${code.data} is already in use` : undefined;
  }

  function changeCode(text: string): void {
    const error = findCodeError(text);
    setCodeText(text);
    setCodeError(error);
    // Earlier keystrokes stored prefixes of a refused code, so the initial one is put back.
    saveStationText(notebook, stationId, { code: error ? initialCode : text.trim() });
  }

  function changeName(text: string): void {
    setNameText(text);
    saveStationText(notebook, stationId, { name: text.trim() || null });
  }

  return (
    <Sheet
      title="Station"
      onClose={props.onClose}
      footer={<Button label="Done" onPress={props.onClose} style={LAYOUT.fill} />}
    >
      <TextField
        label="Code"
        value={codeText}
        error={codeError}
        onChangeText={changeCode}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField label="Name" placeholder="Optional" value={nameText} onChangeText={changeName} />
      <View style={styles.date}>
        <Text variant="caption" color="onSurfaceVariant">
          Date and time
        </Text>
        <DateTimeInput value={new Date(props.observedAt)} onChange={changeDate} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ date: { gap: SPACE.xs } });
