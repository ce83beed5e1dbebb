import { parseLatitude, parseLineAttitude, parsePlaneAttitude } from "../src";

test("a line with the plunge first is refused, and the message gives the right order", () => {
  expect(parseLineAttitude("12/085").error).toContain("085/12");
});

test("a right-hand-rule plane with the dip first is refused, not read as vertical", () => {
  expect(parsePlaneAttitude("30/090", "rightHandRule").error).toContain("090/30");
});

test("a lowercase s after the seconds is refused, not read as south", () => {
  expect(parseLatitude("46°42'37s").error).toMatch(/seconds/);
});
