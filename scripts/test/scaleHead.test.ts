import { evaluateUnit } from "../model/linearAlgebra";
import { Perceptron } from "../model/Perceptron";
import { Random } from "../model/Random";
import { CELL_COUNT, CHANNEL_COUNT, GRID_SIZE, QUANTIZATION_STEP } from "../model/scaleFeatures";
import { WINDOW_VALUE_COUNT, compileScaleHead, readWindow } from "../model/scaleHead";

test.each([
  ["the first corner", 0],
  ["the end of a row", 3 * GRID_SIZE - 1],
  ["the interior", 5 * GRID_SIZE + 7],
  ["the last corner", CELL_COUNT - 1],
])("the compiled head gives the logit of the training window at %s", async (_, cellIndex) => {
  const random = new Random(1);
  const head = new Perceptron(random, WINDOW_VALUE_COUNT, 8).exportLayers();
  const cells = Int8Array.from({ length: CELL_COUNT * CHANNEL_COUNT }, () =>
    random.sampleInteger(-127, 127),
  );
  const row = Float32Array.from(readWindow(cells, cellIndex), (value) => value * QUANTIZATION_STEP);
  const activations = Float32Array.from(head.hiddenUnits, (unit) =>
    Math.max(0, evaluateUnit(unit, row)),
  );

  const scoreCells = await compileScaleHead(head);
  const cellLogits = await scoreCells(cells);

  expect(cellLogits[cellIndex]).toBeCloseTo(evaluateUnit(head.outputUnit, activations), 4);
});
