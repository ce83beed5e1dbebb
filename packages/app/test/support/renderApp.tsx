import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import type { ReactNode } from "react";
import { ServicesContext } from "../../src/providers/ServicesContext";
import { ThemeProvider } from "../../src/providers/ThemeProvider";
import type { Services } from "../../src/services/Services";

const ROUTE_DIRECTORY = path.join(__dirname, "../../app");

/** Advances the fake clock and runs the timers, promises and renders that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `initialUrl`, under fake timers. */
export async function renderApp(services: Services, initialUrl = "/") {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ThemeProvider>
        <ServicesContext value={services}>{children}</ServicesContext>
      </ThemeProvider>
    );
  }
  const result = renderRouter(ROUTE_DIRECTORY, { initialUrl, wrapper: Providers });
  await advanceTime(0);
  return {
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname: result.getPathname,
    unmount: result.unmount,
  };
}
