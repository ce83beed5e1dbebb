import { buildTimeBar, findFrenchSheet, listFrenchSheets, parseMapUnit } from "../../src";

describe("parseMapUnit", () => {
  test("takes the name and boundaries of an age from the chart", () => {
    const properties = {
      b_int: "Late Jurassic",
      t_int: "Late Jurassic",
      best_age_bottom: 163.5,
      best_age_top: 145,
    };
    expect(parseMapUnit(properties)).toMatchObject({
      ageLabel: "Upper Jurassic",
      ageRange: { startMa: 161.5, endMa: 143.1 },
    });
  });

  test("places an age span in the chart unit that contains it", () => {
    expect(parseMapUnit({ b_int: "Eocene", t_int: "Oligocene" })).toMatchObject({
      ageLabel: "Eocene to Oligocene",
      chronoUnit: { name: "Paleogene" },
    });
  });

  test("keeps a regional age with the map's numbers", () => {
    const properties = {
      age: "Atokan",
      b_int: "Atokan",
      t_int: "Atokan",
      best_age_bottom: 318,
      best_age_top: 312,
    };
    expect(parseMapUnit(properties)).toMatchObject({
      ageLabel: "Atokan",
      ageRange: { startMa: 318, endMa: 312 },
      chronoUnit: { name: "Pennsylvanian" },
    });
  });

  test("separates major from minor lithologies", () => {
    expect(parseMapUnit({ lith: "Major:{limestone}, Minor{marl,sandstone}" })).toMatchObject({
      lithology: "Limestone",
      minorLithology: "marl, sandstone",
    });
  });

  test("names an unnamed unit by its age and lithology", () => {
    const unit = parseMapUnit({ name: "", b_int: "Cenozoic", t_int: "Cenozoic", lith: "volcanic" });
    expect(unit.name).toBe("Cenozoic volcanic");
  });

  test("accepts a feature without properties", () => {
    expect(parseMapUnit({})).toMatchObject({
      name: "Unnamed unit",
      ageRange: null,
      colorHex: "#777777",
    });
  });

  test("drops a source link that is not a web address", () => {
    expect(parseMapUnit({ ref_url: "tel:112" }).source.url).toBeNull();
  });
});

describe("findFrenchSheet", () => {
  test("gives the number, the name and the notice of a sheet", () => {
    expect(findFrenchSheet({ lat: 46.755, lon: 5.625 })).toMatchObject({
      number: 581,
      name: "Lons-le-Saunier",
      noticeUrl: "http://ficheinfoterre.brgm.fr/Notices/0581N.pdf",
    });
  });

  test("returns null outside France", () => {
    expect(findFrenchSheet({ lat: 47.37, lon: 8.54 })).toBeNull();
  });

  test("knows 1,059 distinct sheets", () => {
    expect(new Set(listFrenchSheets().map((sheet) => sheet.number)).size).toBe(1059);
  });
});

describe("buildTimeBar", () => {
  test("places a Jurassic unit among the twelve Phanerozoic periods", () => {
    const bar = buildTimeBar({ startMa: 161.5, endMa: 143.1 });
    expect(bar.units).toHaveLength(12);
    expect(bar.startFraction).toBeCloseTo(1 - 161.5 / 538.8);
  });

  test("covers all of time, without a gap, for a Precambrian unit", () => {
    const { units } = buildTimeBar({ startMa: 2800, endMa: 2500 });
    expect(units.reduce((total, unit) => total + unit.startMa - unit.endMa, 0)).toBeCloseTo(4567);
  });
});
