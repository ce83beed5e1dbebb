import { insertWords } from "@pendage/shared";
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { StyleSheet } from "react-native";
import { useStationText } from "../../hooks/useStationText";
import { useUnsavedTextStore } from "../../stores/unsavedTextStore";
import { DictationSheet } from "../dictation/DictationSheet";
import { IconButton, Notice, Section, TextField } from "../ui";

export interface NotesHandle {
  startDictation(): void;
}

interface NotesSectionProps {
  stationId: string;
  ref: Ref<NotesHandle>;
}

export function NotesSection({ stationId, ref }: NotesSectionProps): ReactElement {
  const [notes, setNotes] = useStationText(stationId, "notes");
  const isUnsaved = useUnsavedTextStore((state) => state[stationId]?.notes !== undefined);
  const [isDictating, setIsDictating] = useState(false);
  /** Null until the user has put the cursor in the field; dictation then appends. */
  const cursorIndex = useRef<number>(null);
  const isFocused = useRef(false);

  function startDictation(): void {
    setIsDictating(true);
  }

  function insertDictation(words: string): void {
    const insertion = insertWords(notes, words, cursorIndex.current ?? notes.length);
    setNotes(insertion.text);
    if (cursorIndex.current !== null) cursorIndex.current = insertion.cursorIndex;
  }

  useImperativeHandle(ref, () => ({ startDictation }));

  return (
    <Section title="Notes">
      <TextField
        label="Notes"
        isLabelHidden
        placeholder="What do you see?"
        multiline
        scrollEnabled={false}
        value={notes}
        onChangeText={setNotes}
        onFocus={() => (isFocused.current = true)}
        onBlur={() => (isFocused.current = false)}
        onSelectionChange={(event) => {
          if (isFocused.current) cursorIndex.current = event.nativeEvent.selection.end;
        }}
        style={styles.input}
        trailing={
          <IconButton
            icon="mic-outline"
            color="primary"
            accessibilityLabel="Dictate at the cursor"
            onPress={startDictation}
          />
        }
      />
      {isUnsaved && (
        <Notice
          tone="error"
          message="These notes are not saved yet. They stay here while the app is open. Free some storage, then retry."
          action={{ label: "Retry", onPress: () => setNotes(notes) }}
        />
      )}
      {isDictating && (
        <DictationSheet onInsert={insertDictation} onClose={() => setIsDictating(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 140 } });
