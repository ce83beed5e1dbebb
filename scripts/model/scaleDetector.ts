import { addScaleCells } from "./scaleFeatures";
import { addScaleHead, type ScaleHead } from "./scaleHead";
import type { Convolution, FeatureMap, Graph } from "./tflite/Graph";

/** The second view is larger, for distant objects, and mirrored, so that its errors differ. */
const SECOND_VIEW_SIZE = 640;

/**
 * Adds the scale check and returns the image's logit. It averages the head's cell logits over two
 * views, then takes the largest mean of 2 × 2 cells, so that one cell cannot decide.
 */
export function addScaleDetector(
  graph: Graph,
  input: FeatureMap,
  layers: Convolution[],
  head: ScaleHead,
): FeatureMap {
  const firstLogits = addScaleHead(graph, addScaleCells(graph, input, layers), head);
  const secondCells = addScaleCells(graph, graph.addMirror(input), layers, SECOND_VIEW_SIZE);
  const secondLogits = graph.addMirror(addScaleHead(graph, secondCells, head));
  const sum = graph.addSum(
    graph.addResize("resizeBilinear", firstLogits, secondLogits.shape[1]),
    secondLogits,
  );
  return graph.addPool("maxPool", graph.addPool("averagePool", graph.addScaling(sum, 0.5), 2, 1));
}
