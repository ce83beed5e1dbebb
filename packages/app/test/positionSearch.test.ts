import { findStation, updateStationPosition } from "../src/db/stationRepository";
import { createPositionSearch } from "../src/services/positionSearch";
import { createRecordFactory, createTestNotebook } from "./support/testNotebook";

/** One degree of latitude is 111.17 km at 46.7° N. */
const DEGREES_PER_METRE = 1 / 111_170;

function buildFix(accuracyM: number, northM = 0) {
  return {
    lat: 46.7 + northM * DEGREES_PER_METRE,
    lon: 5.5,
    alt: 400,
    accuracyM,
    timestampMs: Date.now(),
  };
}

async function startSearch(fields = {}) {
  const notebook = await createTestNotebook();
  const { createProject, createStation } = createRecordFactory(notebook);
  const { id } = createStation(createProject().id, fields);
  vi.useFakeTimers();
  const search = createPositionSearch(notebook, id);
  search.start();
  return { notebook, id, search, readStation: () => findStation(notebook.database, id) };
}

afterEach(() => vi.useRealTimers());

test("the most accurate fix of the first 30 s is kept", async () => {
  const { search, readStation } = await startSearch();
  for (const accuracyM of [40, 6, 12]) search.handleFix(buildFix(accuracyM));
  expect(readStation().accuracyM).toBe(6);
});

test("a better fix after 30 s is ignored, also when timers were suspended", async () => {
  const { search, readStation } = await startSearch();
  search.handleFix(buildFix(40));
  vi.setSystemTime(Date.now() + 31_000);
  search.handleFix(buildFix(3));
  expect(readStation().accuracyM).toBe(40);
});

test.each([
  [95, "refining"],
  [105, "confirming"],
])("a refresh %d m away enters the phase %s", async (northM, expectedPhase) => {
  const { search } = await startSearch({ lat: 46.7, lon: 5.5 });
  search.handleFix(buildFix(5, northM));
  expect(search.getState().phase).toBe(expectedPhase);
});

test("a position set on another screen ends the search", async () => {
  const { notebook, id, search, readStation } = await startSearch();
  const position = { lat: 45, lon: 6, alt: null, accuracyM: null, positionSource: "manual" };
  notebook.write((database) => updateStationPosition(database, id, position));
  search.handleFix(buildFix(3));
  expect(readStation()).toMatchObject(position);
});

test("a refresh keeps a stored position that is more accurate and within the fix's error", async () => {
  const { search, readStation } = await startSearch({ lat: 46.7, lon: 5.5, accuracyM: 3 });
  search.handleFix(buildFix(65, 40));
  expect(readStation()).toMatchObject({ lat: 46.7, accuracyM: 3 });
});
