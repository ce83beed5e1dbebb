import { randomUUID } from "node:crypto";
import { migrateDatabase } from "../../src/db/migrate";
import { openNotebook } from "../../src/db/notebook";
import {
  countProjectMeasurements,
  deleteProject,
  findProject,
} from "../../src/db/projectRepository";
import { deleteStation, findStation, updateStation } from "../../src/db/stationRepository";
import { createRecordFactory, createTestExecutor } from "../support/testNotebook";

async function createContext() {
  const executor = await createTestExecutor();
  const notebook = openNotebook(executor, randomUUID);
  const factory = createRecordFactory(notebook);
  const project = factory.createProject();
  const station = factory.createStation(project.id);
  factory.createPlane(station.id);
  return { executor, notebook, ...factory, project, station };
}

describe("migrations", () => {
  const INITIAL_MIGRATION = [
    "CREATE TABLE parent (id INTEGER PRIMARY KEY)",
    "CREATE TABLE child (parentId REFERENCES parent (id) ON DELETE CASCADE)",
    "INSERT INTO parent VALUES (1)",
    "INSERT INTO child VALUES (1)",
  ];

  test("rebuilding a table keeps its child rows", async () => {
    const executor = await createTestExecutor();
    migrateDatabase(executor, [INITIAL_MIGRATION]);
    migrateDatabase(executor, [
      INITIAL_MIGRATION,
      [
        "CREATE TABLE rebuilt (id INTEGER PRIMARY KEY)",
        "INSERT INTO rebuilt SELECT id FROM parent",
        "DROP TABLE parent",
        "ALTER TABLE rebuilt RENAME TO parent",
      ],
    ]);
    expect(executor.execute("SELECT parentId FROM child")).toEqual([[1]]);
  });

  test("a migration that orphans a row is rolled back", async () => {
    const executor = await createTestExecutor();
    expect(() => migrateDatabase(executor, [INITIAL_MIGRATION, ["DELETE FROM parent"]])).toThrow(
      /foreign key/,
    );
    expect(executor.execute("SELECT id FROM parent")).toEqual([[1]]);
    expect(executor.execute("PRAGMA user_version")).toEqual([[1]]);
  });

  test("a database from a later release is refused", async () => {
    const executor = await createTestExecutor();
    executor.execute("PRAGMA user_version = 99");
    expect(() => migrateDatabase(executor)).toThrow(/version 99 is newer/);
  });
});

test.each([
  "UPDATE measurements SET dip = 95",
  "UPDATE measurements SET dipDir = 360",
  "UPDATE measurements SET dip = NULL",
  "UPDATE measurements SET trend = 10",
  "UPDATE stations SET lat = 46",
  "UPDATE stations SET lat = 91, lon = 0",
  "UPDATE stations SET hclTest = 'violent'",
  "UPDATE projects SET name = ''",
])("a constraint refuses: %s", async (statement) => {
  const { executor } = await createContext();
  expect(() => executor.execute(statement)).toThrow(/CHECK constraint/);
});

test("deleting a project cascades to its stations and measurements", async () => {
  const { executor, notebook, project } = await createContext();
  notebook.write((database) => deleteProject(database, project.id));
  expect(executor.execute("SELECT id FROM stations UNION SELECT id FROM measurements")).toEqual([]);
});

test("a write that throws changes nothing", async () => {
  const { notebook, project, station } = await createContext();
  expect(() =>
    notebook.write((database) => {
      deleteStation(database, station.id);
      throw new Error("Injected failure");
    }),
  ).toThrow("Injected failure");
  expect(countProjectMeasurements(notebook.database, project.id)).toBe(1);
});

test("the code of a deleted station is not reused", async () => {
  const { notebook, createStation, project, station } = await createContext();
  notebook.write((database) => deleteStation(database, station.id));
  expect(createStation(project.id).code).toBe("ST-002");
});

test("automatic codes skip a code that the user typed", async () => {
  const { createStation, project } = await createContext();
  createStation(project.id, { code: "ST-002" });
  expect(createStation(project.id).code).toBe("ST-003");
});

test("a station edit sets the project's last edit but not its updatedAt", async () => {
  const { notebook, project, station } = await createContext();
  vi.setSystemTime("2040-01-01T00:00:00Z");
  notebook.write((database) => updateStation(database, station.id, { notes: "Ripples" }));
  vi.useRealTimers();
  expect(findProject(notebook.database, project.id)).toMatchObject({
    lastEditedAt: "2040-01-01T00:00:00.000Z",
    updatedAt: project.updatedAt,
  });
});

test("a 20,000-character note with SQL, accents and emoji is stored as typed", async () => {
  const { notebook, station } = await createContext();
  const notes = "'; DROP TABLE stations; -- Grès 石灰岩 🪨\n".repeat(530);
  notebook.write((database) => updateStation(database, station.id, { notes }));
  expect(findStation(notebook.database, station.id).notes).toBe(notes);
});
