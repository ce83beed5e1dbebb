import { XMLParser, XMLValidator } from "fast-xml-parser";
import {
  analyzeGroup,
  buildAnalysisReport,
  buildShareFigure,
  buildStereonetFigure,
  computeDensityContours,
  createBasicPlot,
  FIGURE_PALETTES,
  findAttitudesNear,
  groupStructures,
  renderFigureSvg,
  renderStereonetSvg,
  type AnalysisMode,
  type PlaneType,
  type StereonetPlot,
  type StructureAttitude,
} from "../../src";

function buildPlane(dipDir: number, dip: number, structureType: PlaneType = "bedding") {
  return { kind: "plane" as const, structureType, isOverturned: false, dipDir, dip };
}

function buildFullPlot(attitudes: StructureAttitude[], mode: AnalysisMode = "mean"): StereonetPlot {
  const plot = createBasicPlot(attitudes, "schmidt");
  const populations = plot.groups.map((group) => group.lines);
  return {
    ...plot,
    showsGreatCircles: true,
    contours: computeDensityContours(populations, "schmidt"),
    analysis: { mode, results: plot.groups.map(analyzeGroup) },
  };
}

function listPathIds(plot: StereonetPlot) {
  return buildStereonetFigure(plot, 360, FIGURE_PALETTES.light).paths.map((path) => path.id);
}

function buildReport(attitudes: StructureAttitude[], mode: AnalysisMode) {
  const [report] = groupStructures(attitudes).map((group) =>
    buildAnalysisReport(analyzeGroup(group), mode, "dipDirectionDip"),
  );
  return report;
}

const BEDS = [buildPlane(90, 30), buildPlane(100, 40)];
const OTHER_LINE = {
  kind: "line",
  structureType: "other",
  isOverturned: false,
  trend: 0,
  plunge: 0,
} as const;

describe("groupStructures", () => {
  test("never pools types, nor planes with lines of the same type", () => {
    const attitudes = [OTHER_LINE, buildPlane(0, 9, "other"), buildPlane(0, 9, "joint"), ...BEDS];
    const labels = groupStructures(attitudes).map((group) => group.label);
    expect(labels).toEqual(["Bedding", "Joint", "Other plane", "Other line"]);
  });
});

describe("findAttitudesNear", () => {
  test("returns the readings within reach, nearest first", () => {
    const attitudes = [buildPlane(90, 80), buildPlane(90, 88), buildPlane(270, 88)];
    const actual = findAttitudesNear(attitudes, { x: -1, y: 0 }, "schmidt", 0.15);
    expect(actual).toEqual([attitudes[1], attitudes[0]]);
  });
});

describe("buildStereonetFigure", () => {
  test("has a bounded path count for 10,000 readings", () => {
    const attitudes = Array.from({ length: 10_000 }, (_, index) =>
      buildPlane(index % 97, index % 61),
    );
    // Disc, grid, ticks, primitive; great circles, markers; plane, cone, mean; at most 8 contours.
    expect(listPathIds(buildFullPlot(attitudes)).length).toBeLessThanOrEqual(4 + 2 + 3 + 8);
  });

  test("draws the mean with its plane and its cone", () => {
    expect(listPathIds(buildFullPlot(BEDS)).slice(-3)).toEqual([
      "plane-bedding-mean-plane",
      "plane-bedding-cone",
      "plane-bedding-mean",
    ]);
  });

  test("draws the fold axis with its best-fit plane", () => {
    expect(listPathIds(buildFullPlot(BEDS, "foldAxis")).slice(-2)).toEqual([
      "plane-bedding-best-fit-plane",
      "plane-bedding-fold-axis",
    ]);
  });

  test("keeps lines when poles are hidden", () => {
    const plot = { ...createBasicPlot([...BEDS, OTHER_LINE], "wulff"), showsPoles: false };
    expect(listPathIds(plot).filter((id) => id.endsWith("markers"))).toEqual([
      "line-other-markers",
    ]);
  });

  test("draws overturned beds as open markers", () => {
    const plot = createBasicPlot([{ ...buildPlane(90, 70), isOverturned: true }], "schmidt");
    expect(listPathIds(plot).at(-1)).toBe("plane-bedding-overturned");
  });
});

describe("buildAnalysisReport", () => {
  test("asks for a second measurement", () => {
    expect(buildReport([buildPlane(90, 30)], "mean")?.remark).toBe("Need at least 2 measurements");
  });

  test("warns about three perpendicular planes", () => {
    const attitudes = [buildPlane(0, 0), buildPlane(0, 90), buildPlane(90, 90)];
    expect(buildReport(attitudes, "mean")?.warning).toBe("Highly dispersed");
  });

  test("points from the mean of a girdle to the fold axis", () => {
    const attitudes = [buildPlane(90, 45), buildPlane(270, 45)];
    expect(buildReport(attitudes, "mean")?.remark).toContain("see Fold axis");
  });

  test("says that one cluster constrains a fold axis poorly", () => {
    expect(buildReport(BEDS, "foldAxis")?.remark).toContain("poorly constrained");
  });
});

describe("SVG markup", () => {
  test("is well-formed and free of NaN for horizontal and vertical planes", () => {
    const attitudes = [buildPlane(0, 0), buildPlane(90, 90), OTHER_LINE];
    const svg = renderStereonetSvg({
      attitudes,
      netType: "wulff",
      size: 200,
      showsGreatCircles: true,
    });
    expect(XMLValidator.validate(svg)).toBe(true);
    expect(svg).not.toContain("NaN");
  });

  test("keeps markup in a project name as text", () => {
    const title = 'Grès & <script>"marl"';
    const svg = renderFigureSvg(
      buildShareFigure(buildFullPlot(BEDS), { title, subtitle: "ST-001" }, "dipDirectionDip"),
    );
    expect(new XMLParser().parse(svg).svg.text).toContain(title);
  });

  test("of a shared figure states the statistics", () => {
    const svg = renderFigureSvg(
      buildShareFigure(
        buildFullPlot(BEDS),
        { title: "Jura", subtitle: "ST-001" },
        "dipDirectionDip",
      ),
    );
    expect(svg).toContain("Trend/plunge 276/55 · R̄ 0.995 · n 2");
  });
});
