import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../../theme";
import { Icon, Text, Touchable } from "../ui";

export const PROJECT_TABS = [
  { routeName: "index", label: "Stations", icon: "list-outline" },
  { routeName: "map", label: "Map", icon: "map-outline" },
  { routeName: "stereonet", label: "Stereonet", icon: "globe-outline" },
] as const;

interface ProjectTabBarProps {
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function ProjectTabBar({ activeRouteName, onSelect }: ProjectTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View role="tablist" style={[styles.bar, colorStyle, { paddingBottom: insets.bottom }]}>
      {PROJECT_TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? "primary" : "onSurfaceVariant";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={label}
            onPress={() => onSelect(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 58, alignItems: "center", justifyContent: "center", gap: 2 },
});
