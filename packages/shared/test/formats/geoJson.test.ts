import { generateGeoJson, type GeoJsonFeatureUnit, type NotebookRecords } from "../../src";
import {
  buildExportDocument,
  buildLine,
  buildPlane,
  buildProject,
  buildStation,
} from "./recordBuilders";

const project = buildProject();
const station = buildStation(project, { rockType: "limestone", chronoUnitId: "Bajocian" });

function parseGeoJson(records: Partial<NotebookRecords>, unit: GeoJsonFeatureUnit = "station") {
  return JSON.parse([...generateGeoJson(buildExportDocument(records), unit)].join(""));
}

test("three stations are three Points in [lon, lat] order", () => {
  const stations = [1, 2, 3].map((index) =>
    buildStation(project, { lat: 46 + index, lon: -index }),
  );
  expect(parseGeoJson({ stations })).toMatchObject({
    type: "FeatureCollection",
    features: [
      { type: "Feature", geometry: { type: "Point", coordinates: [-1, 47] } },
      { type: "Feature", geometry: { type: "Point", coordinates: [-2, 48] } },
      { type: "Feature", geometry: { type: "Point", coordinates: [-3, 49] } },
    ],
  });
});

test("a station without a position has a null geometry", () => {
  const stations = [buildStation(project, { lat: null, lon: null })];
  expect(parseGeoJson({ stations }).features[0].geometry).toBeNull();
});

test("a station's properties hold its rock, age and first bedding", () => {
  const measurements = [buildLine(station), buildPlane(station, { isOverturned: true })];
  expect(parseGeoJson({ stations: [station], measurements }).features[0].properties).toMatchObject({
    rock_type: "Limestone",
    age: "Bajocian",
    age_start_ma: 170.9,
    bedding_dip_direction: 118,
    bedding_dip: 32,
    measurements: "Lineation 118/32; Bedding 118/32 (overturned)",
  });
});

test("measurement points rotate by the strike of a plane and the trend of a line", () => {
  const measurements = [buildPlane(station, { dipDir: 45 }), buildLine(station, { trend: 200 })];
  const stations = [buildStation(project), station];
  expect(parseGeoJson({ stations, measurements }, "measurement").features).toMatchObject([
    { properties: { symbol_rotation: 315 } },
    { properties: { symbol_rotation: 200 } },
  ]);
});
