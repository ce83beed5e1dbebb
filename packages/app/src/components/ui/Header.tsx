import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, useAppTheme } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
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
  actions,
  isRoot = false,
  onBack = navigateBack,
}: HeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.header, colorStyle, { paddingTop: insets.top + SPACE.sm }]}>
      {!isRoot && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      <View style={[styles.titles, isRoot && styles.rootTitles]}>
        <Text
          role="heading"
          variant={isRoot ? "display" : "header"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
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
  rootTitles: { paddingLeft: SPACE.md },
  actions: { flexDirection: "row", alignItems: "center" },
});
