import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, useAppTheme } from "../../theme";
import { Header, type HeaderProps } from "./Header";

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Buttons in a row at the bottom. They stay above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll or fill the screen themselves; they then get no padding. */
  isScrollable?: boolean;
}

/** A header, a keyboard-aware body and an optional action bar, inside the safe area. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACE.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACE.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
                paddingBottom: insets.bottom + SPACE.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  footer: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
  },
});
