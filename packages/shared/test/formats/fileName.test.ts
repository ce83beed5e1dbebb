import { formatExportBaseName } from "../../src";

const date = new Date(2027, 0, 9, 23, 30);

test.each([
  ["Jura mapping camp", "jura-mapping-camp"],
  ["Crète / failles: «N°2»?", "crete-failles-n-2"],
  ["../../etc", "etc"],
  ["지질 조사", "지질-조사"],
  ["🪨", "project"],
  ["a".repeat(80), "a".repeat(48)],
])("the title %j gives a safe name", (title, expected) => {
  expect(formatExportBaseName(title, date)).toBe(`${expected}_2027-01-09`);
});
