import { XMLParser } from "fast-xml-parser";
import {
  buildShapePath,
  createAnnotationHistory,
  findNearestShape,
  fitTextShape,
  parseAnnotation,
  reduceAnnotationHistory,
  renderAnnotatedPhotoSvg,
  serializeAnnotation,
  translateShape,
  type AnnotationAction,
  type LineShape,
  type TextShape,
} from "../../src/annotation";

const STROKE: LineShape = {
  kind: "stroke",
  color: "#FFD60A",
  width: 10,
  points: [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 100, y: 100 },
  ],
};
const ARROW: LineShape = {
  kind: "arrow",
  color: "#FF3B30",
  width: 10,
  start: { x: 0, y: 300 },
  end: { x: 200, y: 300 },
};
const TEXT: TextShape = {
  kind: "text",
  color: "#FFFFFF",
  fontSize: 40,
  center: { x: 500, y: 500 },
  text: `<b>Grès & "marne"</b>`,
};

describe("annotation file", () => {
  test("serializing and parsing keeps every shape", () => {
    expect(parseAnnotation(serializeAnnotation([STROKE, ARROW, TEXT]))).toEqual([
      STROKE,
      ARROW,
      TEXT,
    ]);
  });

  test.each([
    ["truncated JSON", '{"version":1,"shapes":['],
    ["a newer version", '{"version":2,"shapes":[]}'],
    ["markup as a colour", JSON.stringify({ version: 1, shapes: [{ ...ARROW, color: '"><a>' }] })],
  ])("parsing rejects %s", (_, json) => {
    expect(() => parseAnnotation(json)).toThrow();
  });
});

describe("history", () => {
  const applyActions = (...actions: AnnotationAction[]) =>
    actions.reduce(reduceAnnotationHistory, createAnnotationHistory([STROKE])).shapes;

  test("undo restores a deleted shape at its index", () => {
    expect(
      applyActions(
        { type: "add", shape: ARROW },
        { type: "delete", shape: STROKE },
        { type: "undo" },
      ),
    ).toEqual([STROKE, ARROW]);
  });

  test("redo applies the undone edit again", () => {
    const edit = { type: "replace", shape: STROKE, replacement: TEXT } as const;
    expect(applyActions(edit, { type: "undo" }, { type: "redo" })).toEqual([TEXT]);
  });

  test("a new edit clears the redo stack", () => {
    expect(
      applyActions(
        { type: "add", shape: ARROW },
        { type: "undo" },
        { type: "add", shape: TEXT },
        { type: "redo" },
      ),
    ).toEqual([STROKE, TEXT]);
  });

  test("undo never removes the shapes that were loaded", () => {
    expect(applyActions({ type: "undo" })).toEqual([STROKE]);
  });
});

describe("editing", () => {
  test.each([
    ["a stroke between two points", { x: 50, y: 14 }, STROKE],
    ["the shaft of an arrow", { x: 120, y: 290 }, ARROW],
    ["the end of a text", { x: 700, y: 510 }, TEXT],
    ["nothing beyond the tolerance", { x: 50, y: 16 }, null],
  ])("hit testing finds %s", (_, point, expected) => {
    expect(findNearestShape([STROKE, ARROW, TEXT], point, 10)).toBe(expected);
  });

  test("a label at the corner is moved inside the image", () => {
    // Five letters of 0.58 times 40 px make 116 px.
    const shape = { ...TEXT, text: "Fault", center: { x: 0, y: 0 } };
    expect(fitTextShape(shape, { width: 800, height: 600 }).center).toEqual({ x: 58, y: 40 });
  });

  test("a label wider than the image is shrunk", () => {
    const shape = { ...TEXT, text: "Fault" };
    expect(fitTextShape(shape, { width: 58, height: 600 }).fontSize).toBeCloseTo(20);
  });

  test("translating an arrow moves both ends", () => {
    expect(translateShape(ARROW, { x: 5, y: -10 })).toMatchObject({
      start: { x: 5, y: 290 },
      end: { x: 205, y: 290 },
    });
  });
});

describe("drawing", () => {
  test("an arrow's head opens backwards from its end", () => {
    // The barbs are 50 px long at 0.5 rad: 50 cos 0.5 = 44 and 50 sin 0.5 = 24.
    expect(buildShapePath(ARROW)).toBe("M0 300L200 300M156 324L200 300L156 276");
  });

  test("the SVG markup keeps typed text as text", () => {
    const markup = renderAnnotatedPhotoSvg("a.jpg", { width: 800, height: 600 }, [TEXT]);
    expect(new XMLParser().parse(markup).svg.text).toEqual([TEXT.text, TEXT.text]);
  });

  test("the SVG markup draws shapes over the image in image coordinates", () => {
    const markup = renderAnnotatedPhotoSvg("a.jpg", { width: 800, height: 600 }, [ARROW]);
    expect(markup).toMatch(/viewBox="0 0 800 600".*<image href="a.jpg".*<path d="M0 300/);
  });
});
