import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";
import { DARK_THEME } from "../../theme";

/** Applies the dark theme whatever the setting: a dark surround keeps rock colours true. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
