import { stationCodeSchema, type Station } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { findStationIdByCode, updateStation } from "../../db/stationRepository";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { saveStationText } from "../../services/saveStationText";
import { LAYOUT, Section, Text, TextField } from "../ui";
import { DeleteStationButton } from "./DeleteStationButton";

interface StationDetailsSectionProps extends Pick<
  Station,
  "projectId" | "code" | "name" | "observedAt"
> {
  stationId: string;
}

/** The station's code, name and time. A valid value is written as it is typed. */
export function StationDetailsSection(props: StationDetailsSectionProps): ReactElement {
  const { stationId, projectId } = props;
  const { notebook, DateTimeInput } = useServices();
  const write = useWrite();
  const [codeText, setCodeText] = useState(props.code);
  const [nameText, setNameText] = useState(props.name ?? "");
  const [codeError, setCodeError] = useState<string>();

  function changeDate(date: Date): void {
    write((database) => updateStation(database, stationId, { observedAt: date.toISOString() }));
  }

  function changeCode(text: string): void {
    setCodeText(text);
    const code = stationCodeSchema.safeParse(text);
    if (!code.success) return setCodeError(code.error.issues[0]?.message);

    const ownerId = findStationIdByCode(notebook.database, projectId, code.data);
    if (ownerId && ownerId !== stationId) return setCodeError(`${code.data} is already in use`);
    setCodeError(undefined);
    saveStationText(notebook, stationId, { code: code.data });
  }

  function changeName(text: string): void {
    setNameText(text);
    saveStationText(notebook, stationId, { name: text.trim() || null });
  }

  return (
    <Section title="Station">
      <View style={LAYOUT.columns}>
        <TextField
          label="Code"
          value={codeText}
          error={codeError}
          onChangeText={changeCode}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={styles.code}
        />
        <TextField
          label="Name"
          placeholder="Optional"
          value={nameText}
          onChangeText={changeName}
          containerStyle={styles.name}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        Date and time
      </Text>
      <DateTimeInput value={new Date(props.observedAt)} onChange={changeDate} />
      <DeleteStationButton stationId={stationId} code={props.code} />
    </Section>
  );
}

const styles = StyleSheet.create({ code: { flex: 2 }, name: { flex: 3 } });
