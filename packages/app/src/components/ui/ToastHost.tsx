import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToastStore } from "../../stores/toastStore";
import { RADIUS, SPACE } from "../../theme";

const TOAST_DURATION_MS = 5000;

/** Draws the current toast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={dismissToast}
      action={toast.action}
      wrapperStyle={[styles.wrapper, { top: insets.top + 64 }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: "auto" },
  toast: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.card },
});
