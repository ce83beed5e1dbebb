import { XMLParser } from "fast-xml-parser";
import { escapeXml, generateGpx, generateKml, type Station } from "../../src";
import { buildExportDocument, buildPlane, buildProject, buildStation } from "./recordBuilders";

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false });

function buildDocument(fields: Partial<Station>) {
  const station = buildStation(buildProject(), fields);
  return buildExportDocument({ stations: [station], measurements: [buildPlane(station)] });
}

function parseWaypoint(fields: Partial<Station>) {
  return parser.parse([...generateGpx(buildDocument(fields))].join(""), true).gpx.wpt;
}

function parsePlacemark(fields: Partial<Station>) {
  return parser.parse([...generateKml(buildDocument(fields))].join(""), true).kml.Document
    .Placemark;
}

test("escapeXml drops the characters that XML forbids and keeps an emoji", () => {
  expect(escapeXml("a\u0000\u000B\uD800\uFFFFb 🪨")).toBe("ab 🪨");
});

describe("GPX", () => {
  test("a waypoint has the position, altitude and title of its station", () => {
    expect(parseWaypoint({ name: "Carrière" })).toMatchObject({
      "@_lat": "46.7103",
      "@_lon": "5.5572",
      ele: "412.0",
      name: "ST-001 Carrière",
    });
  });

  test("the description has one labelled line per field", () => {
    expect(parseWaypoint({ chronoUnitId: "Bajocian", notes: "<5 cm & ]]>" }).desc).toBe(
      [
        "Age: Bajocian (170.9 – 168.2 Ma)",
        "Measurements: Bedding 118/32",
        "Notation: Planes: Dip direction/dip",
        "Notes: <5 cm & ]]>",
      ].join("\n"),
    );
  });

  test("a station without a position is left out", () => {
    expect(parseWaypoint({ lat: null, lon: null })).toBeUndefined();
  });

  test.each([
    [180, "-180"],
    [1e-7, "0.00000010"],
  ])("longitude %d is written as the schema requires", (lon, expected) => {
    expect(parseWaypoint({ lon })["@_lon"]).toBe(expected);
  });
});

describe("KML", () => {
  test("coordinates are longitude, latitude, altitude", () => {
    expect(parsePlacemark({}).Point.coordinates).toBe("5.5572,46.7103,412.0");
  });

  test("a station without a position is a placemark without a Point", () => {
    expect(parsePlacemark({ lat: null, lon: null })).not.toHaveProperty("Point");
  });

  test("markup in the notes stays text in the HTML description", () => {
    expect(parsePlacemark({ notes: "<img src=x>\nmarl" }).description).toContain(
      "&lt;img src=x&gt;<br/>marl",
    );
  });

  test("the icon has the age's colour in alpha, blue, green, red order", () => {
    // The chart's Jurassic is #34B2C9.
    expect(parsePlacemark({ chronoUnitId: "Jurassic" }).Style.IconStyle.color).toBe("ffc9b234");
  });
});
