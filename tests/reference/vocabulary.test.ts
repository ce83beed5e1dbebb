import { readdirSync } from "node:fs";
import { findRockTypeInText, MINERAL_NAMES, searchLabels } from "@pendage/shared";
import { getReferencePath } from "./referenceData";

function listClassNames(category: string) {
  return readdirSync(getReferencePath(`photos/specimens/${category}`)).filter(
    (name) => name !== "other",
  );
}

test("the rock list covers every rock class of the specimen photos", () => {
  expect(listClassNames("rock").filter((name) => findRockTypeInText(name) === null)).toEqual([]);
});

test("the mineral list covers every mineral class of the specimen photos", () => {
  const mineralNames = listClassNames("mineral").flatMap((name) => name.split("_"));
  expect(mineralNames.filter((name) => searchLabels(MINERAL_NAMES, name).length === 0)).toEqual([]);
});
