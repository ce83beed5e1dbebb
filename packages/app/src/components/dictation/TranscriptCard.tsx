import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Card, Icon, LAYOUT, Text } from "../ui";
import type { DictationState } from "./useDictation";

const MICROPHONE_SIZE = 36;

interface TranscriptCardProps {
  phase: DictationState["phase"];
  transcript: string;
}

/** The live text, in a box of fixed height that follows the last word. */
export function TranscriptCard({ phase, transcript }: TranscriptCardProps): ReactElement {
  const { colors } = useAppTheme();
  const scrollView = useRef<ScrollView>(null);
  const isListening = phase === "listening";
  const inactiveLabel = phase === "starting" ? "Starting…" : "Paused";
  const placeholder =
    phase === "ended"
      ? "Nothing heard yet. Resume, and speak close to the phone."
      : "Describe the outcrop. Your words appear here.";

  return (
    <Card style={[styles.card, isListening && { borderColor: colors.primary }]}>
      <View style={LAYOUT.row}>
        <View
          style={[
            styles.microphone,
            { backgroundColor: isListening ? colors.primary : colors.surfaceVariant },
          ]}
        >
          <Icon
            name={isListening ? "mic" : "mic-off-outline"}
            size={20}
            color={isListening ? "onPrimary" : "onSurfaceVariant"}
          />
        </View>
        <Text
          variant="strong"
          color={isListening ? "primary" : "onSurfaceVariant"}
          aria-live="polite"
        >
          {isListening ? "Listening…" : inactiveLabel}
        </Text>
      </View>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        onContentSizeChange={() => scrollView.current?.scrollToEnd()}
        style={styles.transcript}
      >
        <Text
          variant="header"
          weight="regular"
          color={transcript ? "onSurface" : "onSurfaceVariant"}
        >
          {transcript || placeholder}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  microphone: {
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  transcript: { height: 144 },
});
