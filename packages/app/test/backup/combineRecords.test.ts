import type { NotebookRecords, Station } from "@pendage/shared";
import {
  LATER,
  buildChecklistItem,
  buildPhoto,
  buildPlane,
  buildProject,
  buildRecords,
  buildStation,
} from "../../../shared/test/formats/recordBuilders";
import type { ArchiveScope } from "../../src/services/backup/archiveFormat";
import { mergeRecords, replaceRecords } from "../../src/services/backup/combineRecords";
import { computeReplaceImpact } from "../../src/services/backup/replaceImpact";

const project = buildProject();
const station = buildStation(project);

function buildNotebook(records: Partial<NotebookRecords>) {
  return buildRecords({ projects: [project], stations: [station], ...records });
}

function buildArchive(records: Partial<NotebookRecords>, scope: ArchiveScope = "project") {
  return { scope, records: buildNotebook(records), settings: null };
}

function listCodes(records: NotebookRecords) {
  return records.stations.map(({ code }) => code);
}

describe("Merge", () => {
  function mergeStation(localFields: Partial<Station>, archivedFields: Partial<Station>) {
    const local = buildNotebook({ stations: [{ ...station, ...localFields }] });
    const archive = buildArchive({ stations: [{ ...station, ...archivedFields }] });
    return mergeRecords(local, archive).stations[0];
  }

  test("takes a later record from the archive", () => {
    expect(mergeStation({ name: "Old" }, { name: "New", updatedAt: LATER })?.name).toBe("New");
  });

  test("keeps a later record of the phone", () => {
    expect(mergeStation({ name: "New", updatedAt: LATER }, { name: "Old" })?.name).toBe("New");
  });

  test("keeps both texts when the notes have diverged", () => {
    expect(mergeStation({ notes: "Marl." }, { notes: "Oolite.", updatedAt: LATER })?.notes).toBe(
      "Oolite.\n\nMarl.",
    );
  });

  test("keeps the longer notes when a later record has only a part of them", () => {
    const merged = mergeStation({ notes: "Marl.", updatedAt: LATER }, { notes: "Marl. Wet." });
    expect(merged?.notes).toBe("Marl. Wet.");
  });

  test("keeps a sketch when a later record of the photo has none", () => {
    const photo = buildPhoto(station, { annotationPath: "photos/a.annotation.json" });
    const laterPhoto = { ...photo, annotationPath: null, caption: "Fold", updatedAt: LATER };
    const merged = mergeRecords(
      buildNotebook({ photos: [photo] }),
      buildArchive({ photos: [laterPhoto] }),
    );
    expect(merged.photos).toEqual([{ ...laterPhoto, annotationPath: photo.annotationPath }]);
  });

  test("takes notes that the other phone has already merged", () => {
    expect(mergeStation({ notes: "Oolite." }, { notes: "Oolite.\n\nMarl." })?.notes).toBe(
      "Oolite.\n\nMarl.",
    );
  });

  test("keeps the child records of both sides", () => {
    const [localPlane, archivedPlane] = [buildPlane(station), buildPlane(station)];
    const local = buildNotebook({ measurements: [localPlane] });
    const merged = mergeRecords(local, buildArchive({ measurements: [archivedPlane] }));
    expect(merged.measurements).toEqual([localPlane, archivedPlane]);
  });

  test("gives a suffix to a different station with the same code", () => {
    const archive = buildArchive({ stations: [buildStation(project)] });
    expect(listCodes(mergeRecords(buildNotebook({}), archive))).toEqual(["ST-001", "ST-001-2"]);
  });

  test("skips a suffix that another incoming station has", () => {
    const stations = [buildStation(project), buildStation(project, { code: "ST-001-2" })];
    const merged = mergeRecords(buildNotebook({}), buildArchive({ stations }));
    expect(listCodes(merged)).toEqual(["ST-001", "ST-001-3", "ST-001-2"]);
  });

  test("keeps the larger station counter", () => {
    const archive = buildArchive({ projects: [{ ...project, nextStationNumber: 9 }] });
    expect(mergeRecords(buildNotebook({}), archive).projects[0]?.nextStationNumber).toBe(9);
  });

  test("does not list the same gear twice", () => {
    const local = buildNotebook({ checklistItems: [buildChecklistItem("Hammer")] });
    const checklistItems = [buildChecklistItem("hammer"), buildChecklistItem("Acid")];
    const merged = mergeRecords(local, buildArchive({ checklistItems }, "notebook"));
    expect(merged.checklistItems.map(({ label }) => label)).toEqual(["Hammer", "Acid"]);
  });
});

describe("Replace", () => {
  const otherProject = buildProject({ name: "Crete" });
  const local = buildNotebook({
    projects: [{ ...project, nextStationNumber: 3 }, otherProject],
    stations: [
      { ...station, name: "Edited", updatedAt: LATER },
      buildStation(project, { code: "ST-002" }),
      buildStation(otherProject, { code: "CR-001" }),
    ],
    measurements: [buildPlane(station)],
    checklistItems: [buildChecklistItem("Hammer")],
  });

  test("undoes later edits and additions at an archived station", () => {
    const replaced = replaceRecords(local, buildArchive({}));
    expect(replaced.stations).toContainEqual(station);
    expect(replaced.measurements).toEqual([]);
  });

  test("deletes a project's later stations and keeps other projects", () => {
    expect(listCodes(replaceRecords(local, buildArchive({}, "notebook")))).toEqual([
      "CR-001",
      "ST-001",
    ]);
  });

  test("keeps the stations outside an archived selection", () => {
    expect(listCodes(replaceRecords(local, buildArchive({}, "stations")))).toContain("ST-002");
  });

  test("keeps the checklist when the archive is a project", () => {
    expect(replaceRecords(local, buildArchive({})).checklistItems).toEqual(local.checklistItems);
  });

  test("does not lower the station counter", () => {
    expect(replaceRecords(local, buildArchive({})).projects[0]?.nextStationNumber).toBe(3);
  });

  test("has an impact that names the project and counts what is newer", () => {
    expect(computeReplaceImpact(local, buildArchive({}))).toEqual({
      overwrittenNames: ["Jura mapping camp"],
      overwritesChecklist: false,
      overwritesSettings: false,
      lostStationCount: 1,
      // The station's name and its new measurement.
      lostEditCount: 2,
    });
  });

  test("has an impact that names the stations of a selection", () => {
    expect(computeReplaceImpact(local, buildArchive({}, "stations"))).toMatchObject({
      overwrittenNames: ["ST-001"],
      lostStationCount: 0,
    });
  });
});
