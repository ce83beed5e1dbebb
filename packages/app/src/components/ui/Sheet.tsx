import { useIsFocused } from "expo-router";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import type { LayoutChangeEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_SHADOW, RADIUS, SPACE, useAppTheme } from "../../theme";
import { IconButton } from "./IconButton";
import { useModalOverlay } from "./OverlayHost";
import { Text } from "./Text";

const ENTRY_OFFSET = 320;
const SLIDE_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Buttons in a row under the scrolling content. */
  footer?: ReactNode;
  /** "dim" and "clear" close on a tap outside; "none" leaves the screen behind usable. */
  backdrop?: "dim" | "clear" | "none";
  /** Takes the full height whatever the content, so that a filtered list does not resize it. */
  isTall?: boolean;
  /** The largest height, as a fraction of the space above the keyboard. */
  maxHeightFraction?: number;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/**
 * A bottom sheet, open while it is mounted and its screen is focused. Its children render in the
 * screen's portal, above the tab bar, so they do not see a context provided inside the screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  useModalOverlay(isFocused && props.backdrop !== "none");

  // A field behind the sheet would keep the keyboard and receive its input. This effect runs before
  // the portal mounts the panel, so a field of the sheet still gets its `autoFocus`.
  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  if (!isFocused) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel(props: SheetProps): ReactElement {
  const { onClose, backdrop = "dim", maxHeightFraction = 1 } = props;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]} pointerEvents="box-none">
      {backdrop !== "none" && (
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={[
            StyleSheet.absoluteFill,
            backdrop === "dim" && { backgroundColor: colors.backdrop },
          ]}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.anchor, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          role="dialog"
          accessibilityLabel={props.title}
          aria-modal={backdrop !== "none"}
          onAccessibilityEscape={onClose}
          onLayout={props.onLayout}
          style={[
            styles.panel,
            props.isTall && styles.tall,
            {
              maxHeight: `${maxHeightFraction * 100}%`,
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + SPACE.md,
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
              <View style={styles.titleRow}>
                <View style={styles.titles}>
                  <Text
                    role="heading"
                    variant="title"
                    numberOfLines={3}
                    maxFontSizeMultiplier={1.3}
                  >
                    {props.title}
                  </Text>
                  {props.subtitle ? (
                    <Text variant="caption" color="onSurfaceVariant">
                      {props.subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  color="onSurfaceVariant"
                  accessibilityLabel="Close"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {props.header && <View style={styles.header}>{props.header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {props.children}
          </ScrollView>
          {props.footer && <View style={styles.footer}>{props.footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  anchor: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  tall: { flexGrow: 1 },
  handle: { alignSelf: "center", width: 36, height: 4, marginTop: SPACE.sm, borderRadius: 2 },
  titleRow: { flexDirection: "row", paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  titles: { flex: 1, paddingTop: 10, paddingBottom: SPACE.sm },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  footer: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
});
