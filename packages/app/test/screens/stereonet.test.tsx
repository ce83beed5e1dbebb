import { computeNetLayout, type PlaneMeasurement } from "@pendage/shared";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import Svg, { Path } from "react-native-svg";
import { updateSettings } from "../../src/stores/settingsStore";
import { renderApp } from "../support/renderApp";
import { createTestContext, type TestContext } from "../support/testContext";

/** Jest has no layout, so the net keeps its minimum size. */
const NET_LAYOUT = computeNetLayout(280);
const TWO_BEDS = [
  { dipDir: 90, dip: 30 },
  { dipDir: 100, dip: 40 },
];

/** Opens the Stereonet tab of a project with one station per list of planes. */
async function renderStereonet(...stationPlanes: Partial<PlaneMeasurement>[][]) {
  const context = createTestContext();
  const project = context.createProject();
  const stations = stationPlanes.map((planes) => {
    const station = context.createStation(project.id);
    for (const plane of planes) context.createPlane(station.id, plane);
    return station;
  });
  const url = `/project/${project.id}/stereonet`;
  return { context, stations, url, ...(await renderApp(context, url)) };
}

/** Returns the first bedding marker's distance from the centre, in net radii. */
function readMarkerRadius() {
  const markers = screen
    .UNSAFE_getAllByType(Path)
    .find(({ props }) => props.testID === "plane-bedding-markers");
  const [, x, y] = /^M([\d.]+) ([\d.]+)/.exec(markers?.props.d) ?? [];
  const { center, radius } = NET_LAYOUT;
  return Math.hypot(Number(x) - center.x, Number(y) - center.y) / radius;
}

/** Taps the western end of the primitive circle, where the pole of 090/90 plots. */
function tapWesternEdge() {
  const { center, radius } = NET_LAYOUT;
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    x: center.x - radius,
    y: center.y,
  }));
  act(() => fireGestureHandler(getByGestureTestId("net-tap"), events));
}

function getSharedFile({ sharing }: TestContext) {
  const [path = "", mimeType] = jest.mocked(sharing.shareFile).mock.lastCall ?? [];
  return { path, mimeType };
}

test("a project without measurements says how to fill the net", async () => {
  const { user, getPathname } = await renderStereonet([]);
  expect(screen.getByText("Nothing to plot yet")).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Go to stations" }));
  expect(getPathname()).toMatch(/^\/project\/[^/]+$/);
});

describe("statistics", () => {
  test("acceptance check 5: the mean of 090/30 and 100/40 lies between their poles", async () => {
    const { user } = await renderStereonet(TWO_BEDS);
    await user.press(screen.getByRole("radio", { name: "Mean" }));
    // The poles are 270/60 and 280/50.
    expect(screen.getByLabelText("Trend/plunge 276/55")).toBeOnTheScreen();
    expect(screen.getByLabelText("R̄ 0.995")).toBeOnTheScreen();
    expect(screen.getByLabelText("n 2")).toBeOnTheScreen();
  });

  test("090/85 and 270/85 average to a vertical plane", async () => {
    const { user } = await renderStereonet([
      { dipDir: 90, dip: 85 },
      { dipDir: 270, dip: 85 },
    ]);
    await user.press(screen.getByRole("radio", { name: "Mean" }));
    expect(screen.getByLabelText(/^Mean plane (090|270)\/90$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("R̄ 0.996")).toBeOnTheScreen();
  });

  test("a plain sum that disagrees is shown with its own warning", async () => {
    const { user } = await renderStereonet([
      { dipDir: 90, dip: 85 },
      { dipDir: 270, dip: 85 },
    ]);
    await user.press(screen.getByRole("radio", { name: "Mean" }));
    expect(screen.getByText(/^Plain lower-hemisphere sum: \d+\/90, R̄ 0\.09$/)).toBeOnTheScreen();
    expect(screen.getByText("Highly dispersed")).toBeOnTheScreen();
  });

  test("each structure type gets its own mean", async () => {
    const { user } = await renderStereonet([...TWO_BEDS, { structureType: "joint" }]);
    await user.press(screen.getByRole("radio", { name: "Mean" }));
    expect(
      within(screen.getByTestId("plane-bedding-report")).getByLabelText("n 2"),
    ).toBeOnTheScreen();
    expect(screen.getByTestId("plane-joint-report")).toHaveTextContent(
      /Need at least 2 measurements/,
    );
  });

  test("the fold axis is the intersection of the limbs", async () => {
    const { user } = await renderStereonet([
      { dipDir: 45, dip: 45 },
      { dipDir: 135, dip: 45 },
    ]);
    await user.press(screen.getByRole("radio", { name: "Fold axis" }));
    // tan(plunge) = tan(45°) cos(45°).
    expect(screen.getByLabelText("Trend/plunge 090/35")).toBeOnTheScreen();
    expect(screen.getByLabelText("Best-fit plane 270/55")).toBeOnTheScreen();
  });

  test("the mean plane follows the notation setting", async () => {
    updateSettings({ attitudeNotation: "rightHandRule" });
    const { user } = await renderStereonet(TWO_BEDS);
    await user.press(screen.getByRole("radio", { name: "Mean" }));
    expect(screen.getByLabelText("Mean plane 006/35")).toBeOnTheScreen();
  });
});

describe("plot", () => {
  test("acceptance check 6: a vertical plane's pole is on the primitive circle of both nets", async () => {
    const { user } = await renderStereonet([{ dipDir: 37, dip: 90 }]);
    expect(readMarkerRadius()).toBeCloseTo(1, 2);
    await user.press(screen.getByRole("button", { name: "Schmidt net, switch to Wulff" }));
    expect(screen.getByText("Equal-angle · lower hemisphere")).toBeOnTheScreen();
    expect(readMarkerRadius()).toBeCloseTo(1, 2);
  });

  test("starts on the default net", async () => {
    updateSettings({ defaultNetType: "wulff" });
    await renderStereonet([{ dipDir: 37, dip: 60 }]);
    expect(readMarkerRadius()).toBeCloseTo(Math.tan(Math.PI / 6), 2);
  });

  test("has as many SVG nodes for 500 readings as for 25", async () => {
    const buildPlanes = (count: number) =>
      Array.from({ length: count }, (_, index) => ({ dipDir: index % 360, dip: index % 90 }));
    const { unmount } = await renderStereonet(buildPlanes(25));
    const expectedCount = screen.UNSAFE_getAllByType(Path).length;
    unmount();
    await renderStereonet(buildPlanes(500));
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(expectedCount);
  });

  test("shows a measurement that is added while it is open", async () => {
    const { context, stations } = await renderStereonet(TWO_BEDS);
    act(() => void context.createLine(stations[0]?.id ?? ""));
    expect(screen.getByText("Lineation · 1")).toBeOnTheScreen();
  });

  test("says why two readings have no contours", async () => {
    const { user } = await renderStereonet(TWO_BEDS);
    await user.press(screen.getByRole("button", { name: "Contours" }));
    expect(screen.getByText(/contours need a cluster of 5 or more/)).toBeOnTheScreen();
  });

  test("the rose replaces the net", async () => {
    const { user } = await renderStereonet(TWO_BEDS);
    await user.press(screen.getByRole("button", { name: "Rose" }));
    expect(screen.getByRole("img", { name: "Rose diagram" })).toBeOnTheScreen();
  });
});

describe("filters", () => {
  test("by type", async () => {
    const { user } = await renderStereonet([...TWO_BEDS, { structureType: "joint" }]);
    await user.press(screen.getByRole("button", { name: "Filter by type: All types" }));
    await user.press(screen.getByRole("checkbox", { name: /^Joint/ }));
    await user.press(screen.getByRole("button", { name: "Done" }));
    expect(screen.getByText("Joint · 1")).toBeOnTheScreen();
    expect(screen.queryByText("Bedding · 2")).not.toBeOnTheScreen();
  });

  test("by station", async () => {
    const { user } = await renderStereonet(TWO_BEDS, [{ dip: 10 }]);
    await user.press(screen.getByRole("button", { name: "Filter by station: All stations" }));
    await user.press(screen.getByRole("checkbox", { name: /^ST-002/ }));
    await user.press(screen.getByRole("button", { name: "Done" }));
    expect(screen.getByText("Bedding · 1")).toBeOnTheScreen();
  });

  test("a link selects its station, also a second time", async () => {
    const { user, url, stations } = await renderStereonet(TWO_BEDS, [{ dip: 10 }]);
    const followLink = () => act(() => router.navigate(`${url}?stationId=${stations[0]?.id}`));
    followLink();
    await user.press(screen.getByRole("button", { name: "Filter by station: ST-001" }));
    await user.press(screen.getByRole("radio", { name: "All stations" }));
    await user.press(screen.getByRole("button", { name: "Done" }));
    followLink();
    expect(screen.getByText("Bedding · 2")).toBeOnTheScreen();
  });
});

describe("tapping a point", () => {
  test("shows its reading and opens its station", async () => {
    const { user, stations, getPathname } = await renderStereonet(TWO_BEDS, [
      { dipDir: 90, dip: 90 },
    ]);
    tapWesternEdge();
    expect(screen.getByRole("heading", { name: "090/90" })).toBeOnTheScreen();
    await user.press(screen.getByRole("button", { name: "Open station" }));
    expect(getPathname()).toBe(`/station/${stations[1]?.id}`);
  });

  test("steps through overlapping readings", async () => {
    const { user } = await renderStereonet([
      { dipDir: 92, dip: 88 },
      { dipDir: 90, dip: 90 },
    ]);
    tapWesternEdge();
    await user.press(screen.getByRole("button", { name: "Next reading" }));
    expect(screen.getByRole("heading", { name: "092/88" })).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  async function openShareSheet() {
    const { context, user } = await renderStereonet(TWO_BEDS);
    await user.press(screen.getByRole("button", { name: "Share figure" }));
    const pressShare = (format: string) =>
      user.press(screen.getByRole("button", { name: `Share ${format}` }));
    return { context, pressShare };
  }

  /** Replaces the native rasterizer of the preview. iOS calls back with no argument on failure. */
  function mockPreviewImage(base64: string | undefined) {
    const preview = within(screen.getByLabelText("Preview of the figure")).UNSAFE_getByType(Svg);
    preview.instance.toDataURL = (callback: (data?: string) => void) => callback(base64);
  }

  test("as SVG writes the figure under the project's name", async () => {
    const { context, pressShare } = await openShareSheet();
    await pressShare("SVG");
    await waitFor(() => expect(context.sharing.shareFile).toHaveBeenCalled());
    const { path, mimeType } = getSharedFile(context);
    expect(path).toMatch(/^exports\/jura-mapping-camp_[\d-]+_stereonet\.svg$/);
    expect(mimeType).toBe("image/svg+xml");
    expect(await context.fileStore.readText(path)).toContain('class="plane-bedding-markers"');
  });

  test("as PNG writes the bytes that the native view returns", async () => {
    const { context, pressShare } = await openShareSheet();
    mockPreviewImage("iVBORw==");
    await pressShare("PNG");
    await waitFor(() => expect(context.sharing.shareFile).toHaveBeenCalled());
    const bytes = await context.fileStore.readBytes(getSharedFile(context).path);
    expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test("says so when the native view returns no image", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const { pressShare } = await openShareSheet();
    mockPreviewImage(undefined);
    await pressShare("PNG");
    expect(await screen.findByText("The figure could not be shared. Try again.")).toBeOnTheScreen();
  });

  test("says so when storage is full", async () => {
    const { context, pressShare } = await openShareSheet();
    context.setStorageFull(true);
    await pressShare("SVG");
    expect(await screen.findByText(/not enough space/)).toBeOnTheScreen();
  });
});
