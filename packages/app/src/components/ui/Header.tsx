import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, useAppTheme } from "../../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { LAYOUT } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress: () => void };
  /** Controls or a badge on the right. */
  actions?: ReactNode;
  /** A large title with no back button. */
  isRoot?: boolean;
  onBack?: () => void;
}

/** Returns to the previous screen, or to Home when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Header({
  title,
  subtitle,
  titleAction,
  actions,
  isRoot = false,
  onBack = navigateBack,
}: HeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const titles = (
    <>
      <Text
        role="heading"
        variant={isRoot ? "display" : "header"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {subtitle ? (
        <View style={styles.subtitle}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={LAYOUT.shrink}
          >
            {subtitle}
          </Text>
          {titleAction && <Icon name="create-outline" size={14} color="primary" />}
        </View>
      ) : null}
    </>
  );

  return (
    <View style={[styles.header, colorStyle, { paddingTop: insets.top + SPACE.sm }]}>
      {!isRoot && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      {titleAction ? (
        <Touchable
          accessibilityLabel={titleAction.label}
          accessibilityHint={title}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={[styles.titles, isRoot && styles.rootTitles]}>{titles}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
  },
  titles: { flex: 1 },
  subtitle: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  rootTitles: { paddingLeft: SPACE.md },
  actions: { flexDirection: "row", alignItems: "center" },
});
