import { ExpoRoot } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StartupGate } from "./components/startup/StartupGate";
import type { PlatformServices } from "./services/Services";

const routeContext = require.context("../app", true, /\.tsx$/);

interface AppRootProps {
  createServices: () => Promise<PlatformServices>;
  /** Mounted beside the routes, with access to the services. */
  children?: ReactNode;
}

/** The root component of both entry points. They differ only in `createServices`. */
export function AppRoot({ createServices, children }: AppRootProps): ReactElement {
  return (
    <StartupGate createServices={createServices}>
      <ExpoRoot context={routeContext} />
      {children}
    </StartupGate>
  );
}
