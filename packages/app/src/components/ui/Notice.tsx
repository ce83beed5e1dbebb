import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";
import { Touchable } from "./Touchable";

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message with at most one action. */
export function Notice({
  message,
  tone = "neutral",
  icon = tone === "neutral" ? "information-circle-outline" : "alert-circle-outline",
  action,
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color={tone === "neutral" ? "primary" : foreground} weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: "40%", justifyContent: "center" },
});
