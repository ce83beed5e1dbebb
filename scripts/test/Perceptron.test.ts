import { evaluateUnit } from "../model/linearAlgebra";
import { Perceptron } from "../model/Perceptron";
import { Random } from "../model/Random";

test("training separates exclusive or, which no linear classifier can", () => {
  const rows = [
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ].map((values) => Float32Array.from(values));
  const perceptron = new Perceptron(new Random(1), 2, 16);
  for (let batchIndex = 0; batchIndex < 300; batchIndex++) {
    for (const row of rows) perceptron.addExample(row, row[0] !== row[1]);
    perceptron.applyBatch(0.02);
  }

  const { hiddenUnits, outputUnit } = perceptron.exportLayers();
  const predictions = rows.map((row) => {
    const activations = Float32Array.from(hiddenUnits, (unit) =>
      Math.max(0, evaluateUnit(unit, row)),
    );
    return evaluateUnit(outputUnit, activations) > 0;
  });
  expect(predictions).toEqual([false, true, true, false]);
});
