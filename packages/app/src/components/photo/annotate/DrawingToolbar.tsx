import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../../theme";
import { Icon, LAYOUT, Text, Touchable } from "../../ui";
import { DRAWING_TOOLS, INK_COLORS, INK_WIDTHS, type DrawingOptions } from "./drawingTools";

/** Converts `lineRatio` to the height of its sample line, in points. */
const WIDTH_SAMPLE_SCALE = 640;

interface ToolbarOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ToolbarOption({ label, isSelected, onPress, children }: ToolbarOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.option}
    >
      {children}
    </Touchable>
  );
}

interface DrawingToolbarProps {
  options: DrawingOptions;
  onChange: (options: DrawingOptions) => void;
}

export const DrawingToolbar = memo(function DrawingToolbar({
  options,
  onChange,
}: DrawingToolbarProps) {
  const { colors } = useAppTheme();
  const nextInkWidth = INK_WIDTHS[INK_WIDTHS.indexOf(options.inkWidth) + 1] ?? INK_WIDTHS[0];
  return (
    <View style={[LAYOUT.fill, styles.toolbar]}>
      <View style={styles.row}>
        {Object.entries(INK_COLORS).map(([label, color]) => {
          const isSelected = color === options.color;
          return (
            <ToolbarOption
              key={color}
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ ...options, color })}
            >
              <View
                style={[
                  styles.ring,
                  { borderColor: isSelected ? colors.onSurface : "transparent" },
                ]}
              >
                <View
                  style={[styles.swatch, { backgroundColor: color, borderColor: colors.outline }]}
                />
              </View>
            </ToolbarOption>
          );
        })}
        <Touchable
          accessibilityLabel={`Width: ${options.inkWidth.label}`}
          onPress={() => onChange({ ...options, inkWidth: nextInkWidth })}
          style={[styles.widthButton, { backgroundColor: colors.surfaceVariant }]}
        >
          <View style={styles.widthSampleBox}>
            <View
              style={[
                styles.widthSample,
                {
                  height: options.inkWidth.lineRatio * WIDTH_SAMPLE_SCALE,
                  backgroundColor: colors.onSurface,
                },
              ]}
            />
          </View>
          <Text variant="badge" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
            {options.inkWidth.label}
          </Text>
        </Touchable>
      </View>
      <View role="radiogroup" accessibilityLabel="Tool" style={styles.row}>
        {DRAWING_TOOLS.map((tool) => {
          const isSelected = tool === options.tool;
          const color = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
          return (
            <ToolbarOption
              key={tool.id}
              label={tool.label}
              isSelected={isSelected}
              onPress={() => onChange({ ...options, tool })}
            >
              <View
                style={[styles.tool, isSelected && { backgroundColor: colors.primaryContainer }]}
              >
                <Icon name={tool.icon} color={color} />
                <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                  {tool.label}
                </Text>
              </View>
            </ToolbarOption>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { gap: SPACE.sm, marginHorizontal: -SPACE.sm },
  row: { flexDirection: "row" },
  option: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: RADIUS.pill },
  widthButton: {
    width: 60,
    marginLeft: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  widthSampleBox: { height: SPACE.lg, justifyContent: "center" },
  widthSample: { width: 28, borderRadius: RADIUS.pill },
  tool: {
    alignSelf: "stretch",
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
});
