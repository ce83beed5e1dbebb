import {
  EMPTY_ATTITUDE_FIELDS,
  formatAngleFields,
  parseAttitudeForm,
  type AttitudeForm,
} from "../../src";

const EMPTY_FORM: AttitudeForm = {
  ...EMPTY_ATTITUDE_FIELDS,
  kind: "plane",
  method: "numbers",
  parentPlane: null,
};

test.each([
  ["dipDirectionDip", 300],
  ["quadrant", 300],
  ["rightHandRule", 30],
] as const)("under %s, an azimuth field of 300 gives dip direction %d", (notation, dipDir) => {
  const { attitude } = parseAttitudeForm(
    { ...EMPTY_FORM, azimuth: "300", inclination: "20" },
    notation,
  );
  expect(attitude).toEqual({ kind: "plane", dipDir, dip: 20 });
});

test("each invalid number field has its own error", () => {
  const form: AttitudeForm = { ...EMPTY_FORM, kind: "line", inclination: "95" };
  expect(parseAttitudeForm(form, "dipDirectionDip").errors).toEqual({
    azimuth: "Enter the trend",
    inclination: "Plunge must be between 0 and 90°",
  });
});

test("a rake without a plane is refused", () => {
  const form: AttitudeForm = { ...EMPTY_FORM, kind: "line", method: "rake", rake: "40" };
  expect(parseAttitudeForm(form, "dipDirectionDip")).toEqual({
    attitude: null,
    errors: { rake: "Save a plane at this station first" },
  });
});

test("formatAngleFields rounds to 0.1° and wraps at north", () => {
  expect(
    formatAngleFields({ kind: "plane", dipDir: 359.96, dip: 32.54 }, "dipDirectionDip"),
  ).toEqual({
    azimuth: "0",
    inclination: "32.5",
  });
});
