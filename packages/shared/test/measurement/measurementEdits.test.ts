import {
  buildLineValues,
  buildPlaneValues,
  correctDeclinations,
  DEFAULT_DESCRIPTION,
  MANUAL_PROVENANCE,
  moveLineToPlane,
  type Provenance,
} from "../../src";

// A WMM2025 test value: the declination here on this day is -5.49°.
const POSITION = { lat: -33, lon: 109, alt: 51_000 };
const TAKEN_AT = "2025-01-01T00:00:00.000Z";
const RECORD_FIELDS = { stationId: "station", takenAt: TAKEN_AT, updatedAt: TAKEN_AT };

const UNVERIFIED_PROVENANCE: Provenance = {
  ...MANUAL_PROVENANCE,
  source: "sensor",
  declinationApplied: 2,
  isDeclinationVerified: false,
};

function buildPlane(provenance: Provenance) {
  const values = buildPlaneValues({ dipDir: 5, dip: 40 }, DEFAULT_DESCRIPTION, provenance);
  return { ...values, ...RECORD_FIELDS, id: "plane" };
}

const DOWN_DIP_LINE = {
  ...buildLineValues(
    { trend: 5, plunge: 40, parentMeasurementId: "plane" },
    DEFAULT_DESCRIPTION,
    MANUAL_PROVENANCE,
  ),
  ...RECORD_FIELDS,
  id: "line",
};

test("moveLineToPlane keeps the rake", () => {
  const line = moveLineToPlane(DOWN_DIP_LINE, { dipDir: 5, dip: 40 }, { dipDir: 200, dip: 70 });
  expect(line).toMatchObject({ trend: expect.closeTo(200), plunge: expect.closeTo(70) });
});

describe("correctDeclinations", () => {
  const expectedAzimuth = 360 + 5 - 2 - 5.49;

  test("replaces the fallback declination instead of adding to it", () => {
    expect(correctDeclinations([buildPlane(UNVERIFIED_PROVENANCE)], POSITION)).toMatchObject([
      {
        dipDir: expect.closeTo(expectedAzimuth),
        declinationApplied: -5.49,
        isDeclinationVerified: true,
      },
    ]);
  });

  test("turns a typed line with the plane that it lies on", () => {
    const [, line] = correctDeclinations(
      [buildPlane(UNVERIFIED_PROVENANCE), DOWN_DIP_LINE],
      POSITION,
    );
    expect(line).toMatchObject({ trend: expect.closeTo(expectedAzimuth), declinationApplied: 0 });
  });

  test("leaves verified measurements alone", () => {
    expect(correctDeclinations([buildPlane(MANUAL_PROVENANCE), DOWN_DIP_LINE], POSITION)).toEqual(
      [],
    );
  });
});
