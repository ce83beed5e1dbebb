import type { Size } from "@pendage/shared";
import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

/** Reports a layout for the view `testId`, which Jest never measures. */
export async function fireLayout(testId: string, size: Size) {
  fireEvent(screen.getByTestId(testId), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
  await advanceTime(0);
}
