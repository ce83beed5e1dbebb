import type { Convolution, FeatureMap, Graph } from "./tflite/Graph";

const BLOCK_COUNT = 17;

/**
 * Adds MobileNetV2 and returns a function that selects one of its 52 activations by layer index.
 * Block `b` (from 1) has its expansion at 3b, its depthwise layer at 3b + 1 and its output at 3b + 2.
 */
export function addBackbone(
  graph: Graph,
  input: FeatureMap,
  layers: Convolution[],
): (layerIndex: number) => FeatureMap {
  const activations: FeatureMap[] = [];
  const addNextLayer = (source: FeatureMap, activation: "relu6" | "none"): FeatureMap => {
    const layer = layers[activations.length];
    if (!layer) throw new RangeError(`layers must have 52 entries, received ${layers.length}`);
    const output = graph.addConvolution(source, layer, activation);
    activations.push(output);
    return output;
  };

  let blockInput = addNextLayer(input, "relu6");
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex++) {
    const expansion = blockIndex === 0 ? blockInput : addNextLayer(blockInput, "relu6");
    const projection = addNextLayer(addNextLayer(expansion, "relu6"), "none");
    const hasResidual = String(blockInput.shape) === String(projection.shape);
    blockInput = hasResidual ? graph.addSum(blockInput, projection) : projection;
    activations[activations.length - 1] = blockInput;
  }
  addNextLayer(blockInput, "relu6");

  return (layerIndex) => {
    const activation = activations[layerIndex];
    if (!activation) throw new RangeError(`layerIndex must be in [0, 51], received ${layerIndex}`);
    return activation;
  };
}
