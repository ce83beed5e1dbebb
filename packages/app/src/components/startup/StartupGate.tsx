import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "../../providers/ServicesContext";
import { ThemeProvider } from "../../providers/ThemeProvider";
import { assembleServices } from "../../services/assembleServices";
import type { PlatformServices, Services } from "../../services/Services";
import { hydrateStores } from "../../stores/hydrateStores";
import { FONT_ASSETS } from "../../theme/fontAssets";
import { RecoveryScreen } from "./RecoveryScreen";

void preventAutoHideAsync();

type StartupResult =
  { services: Services } | { services: null; platform: PlatformServices | null; error: unknown };

interface StartupGateProps {
  createServices: () => Promise<PlatformServices>;
  children: ReactNode;
}

async function startApp(
  createServices: StartupGateProps["createServices"],
): Promise<StartupResult> {
  let platform: PlatformServices | null = null;
  try {
    // The notebook must still open with the system font if a font file fails to load.
    const fontLoading = loadAsync(FONT_ASSETS).catch(console.warn);
    [platform] = await Promise.all([createServices(), hydrateStores(), fontLoading]);
    return { services: assembleServices(platform) };
  } catch (error) {
    return { services: null, platform, error };
  }
}

/** Keeps the splash screen up until the notebook is open, then provides it to `children`. */
export function StartupGate({ createServices, children }: StartupGateProps): ReactElement | null {
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(createServices).then(setResult).then(hide);
  }, [createServices]);

  if (!result) return null;
  return (
    <ThemeProvider>
      {result.services ? (
        <ServicesContext value={result.services}>{children}</ServicesContext>
      ) : (
        <SafeAreaProvider>
          <RecoveryScreen
            title="The notebook would not open"
            message="Nothing has been erased. Try again, or share the notebook file to keep a copy. Do not uninstall the app."
            error={result.error}
            onRetry={() => void startApp(createServices).then(setResult)}
            shareDatabaseFile={result.platform?.shareDatabaseFile}
          />
        </SafeAreaProvider>
      )}
    </ThemeProvider>
  );
}
