import { parseAltitudeText, parseAngleText } from "../src/components/position/positionForm";

test.each([
  [{ degrees: "1", minutes: "30", hemisphere: "W" }, -1.5],
  [{ degrees: "0", seconds: "36", hemisphere: "W" }, -0.01],
  [{ degrees: "1°30' O", hemisphere: "E" }, -1.5],
  [{ degrees: "-90.7", hemisphere: "W" }, -90.7],
  [{ degrees: " 5,5572 ", hemisphere: "E" }, 5.5572],
])("the longitude %j is %d", (parts, expected) => {
  expect(parseAngleText({ minutes: "", seconds: "", ...parts }, "lon").data).toBeCloseTo(
    expected,
    9,
  );
});

test("minutes without degrees are refused", () => {
  expect(
    parseAngleText({ degrees: "", minutes: "30", seconds: "", hemisphere: "N" }, "lat").success,
  ).toBe(false);
});

test.each([
  ["", "metres", null],
  ["412,5 m", "metres", 412.5],
  ["1,250", "metres", 1250],
  ["1 250", "metres", 1250],
  ["−28", "metres", -28],
  ["1000", "feet", 304.8],
  ["1000 ft", "metres", 304.8],
])("the altitude %j in %s is %s m", (text, lengthUnit, expected) => {
  expect(parseAltitudeText(text, lengthUnit)).toEqual({ success: true, data: expected });
});

test.each(["high", "12000"])("the altitude %j is refused", (text) => {
  expect(parseAltitudeText(text, "metres").success).toBe(false);
});
