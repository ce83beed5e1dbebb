import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useSettings } from "../stores/settingsStore";
import { DARK_THEME, LIGHT_THEME } from "../theme";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === "system" ? systemScheme : preference) === "dark";
  return (
    <PaperThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </PaperThemeProvider>
  );
}
