import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { SPACE, useAppTheme } from "../../theme";
import { Button, EmptyState, LAYOUT, Notice, Text } from "../ui";

interface RecoveryScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
  onGoHome?: () => void;
  shareDatabaseFile?: () => Promise<void>;
}

/** Shown after a failure to start or to render. It never changes the notebook. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  const { onGoHome, shareDatabaseFile } = props;
  const { colors } = useAppTheme();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  return (
    <SafeAreaView style={[LAYOUT.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration="fault" title={props.title} message={props.message}>
          <Button label="Try again" onPress={props.onRetry} />
          {onGoHome && <Button variant="link" label="Go to projects" onPress={onGoHome} />}
          {shareDatabaseFile && (
            <Button
              variant="link"
              icon="share-outline"
              label="Share the notebook file"
              onPress={() => void shareDatabaseFile().catch(() => setHasShareFailed(true))}
            />
          )}
        </EmptyState>
        {hasShareFailed && <Notice tone="error" message="The file could not be shared." />}
        <Text selectable variant="caption" color="onSurfaceVariant" style={LAYOUT.centeredText}>
          {String(props.error)}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg } });
