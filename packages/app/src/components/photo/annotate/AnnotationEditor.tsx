import type { AnnotationShape, Photo } from "@pendage/shared";
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { SPACE } from "../../../theme";
import {
  Button,
  ConfirmSheet,
  IconButton,
  LAYOUT,
  navigateBack,
  Notice,
  Screen,
  Text,
} from "../../ui";
import { DrawingCanvas } from "./DrawingCanvas";
import { DrawingToolbar } from "./DrawingToolbar";
import { DRAWING_TOOLS, INK_COLORS, INK_WIDTHS, type DrawingOptions } from "./drawingTools";
import { useAnnotationHistory } from "./useAnnotationHistory";

const DEFAULT_OPTIONS: Record<Photo["kind"], DrawingOptions> = {
  photo: { tool: DRAWING_TOOLS[0], color: INK_COLORS.Yellow, inkWidth: INK_WIDTHS[1] },
  sketch: { tool: DRAWING_TOOLS[0], color: INK_COLORS.Black, inkWidth: INK_WIDTHS[0] },
};

interface AnnotationEditorProps {
  title: string;
  photo: Photo;
  initialShapes: readonly AnnotationShape[];
}

export function AnnotationEditor({
  title,
  photo,
  initialShapes,
}: AnnotationEditorProps): ReactElement {
  const navigation = useNavigation();
  const { history, dispatch, saveError, saveShapes } = useAnnotationHistory(
    photo.id,
    initialShapes,
  );
  const [options, setOptions] = useState(DEFAULT_OPTIONS[photo.kind]);
  const [containerSize, onLayout] = useLayoutSize();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(saveError !== null, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            accessibilityLabel="Undo"
            isDisabled={history.undoStack.length === 0}
            onPress={() => dispatch({ type: "undo" })}
          />
          <IconButton
            icon="arrow-redo-outline"
            accessibilityLabel="Redo"
            isDisabled={history.redoStack.length === 0}
            onPress={() => dispatch({ type: "redo" })}
          />
          <Button variant="link" label="Done" onPress={navigateBack} />
        </>
      }
      footer={<DrawingToolbar options={options} onChange={setOptions} />}
    >
      <View testID="drawing-container" onLayout={onLayout} style={LAYOUT.fill}>
        {containerSize && (
          <DrawingCanvas
            photo={photo}
            containerSize={containerSize}
            shapes={history.shapes}
            options={options}
            dispatch={dispatch}
          />
        )}
      </View>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {options.tool.hint}
      </Text>
      {saveError && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            message={saveError}
            action={{ label: "Retry", onPress: saveShapes }}
          />
        </View>
      )}
      {blockedAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your latest marks could not be saved, and will be lost."
          confirmLabel="Leave"
          cancelLabel="Stay"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACE.sm, textAlign: "center" },
  notice: { position: "absolute", top: SPACE.md, left: SPACE.md, right: SPACE.md },
});
