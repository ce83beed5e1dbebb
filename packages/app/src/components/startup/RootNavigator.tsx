import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useServices } from "../../providers/ServicesContext";
import { startBackgroundTasks } from "../../services/backgroundTasks";
import { useAppTheme } from "../../theme";
import { LAYOUT, OverlayHost } from "../ui";
import { ToastHost } from "../ui/ToastHost";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

export function RootNavigator(): ReactElement {
  const { colors } = useAppTheme();
  const services = useServices();
  useEffect(() => startBackgroundTasks(services), [services]);

  return (
    <GestureHandlerRootView style={LAYOUT.fill}>
      <KeyboardProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            // By default iOS 26 goes back on a swipe anywhere, which competes with maps and sliders.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: colors.background },
          }}
          screenLayout={({ children }) => (
            <ScreenErrorBoundary shareDatabaseFile={services.shareDatabaseFile}>
              <OverlayHost>{children}</OverlayHost>
            </ScreenErrorBoundary>
          )}
        />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
