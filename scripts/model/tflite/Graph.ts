import type { LinearUnit } from "../linearAlgebra";

/** Values of `BuiltinOperator` and `BuiltinOptions` in the TFLite schema. */
const OPERATOR_TYPES = {
  add: { opcode: 0, optionsType: 11 },
  averagePool: { opcode: 1, optionsType: 5 },
  concatenation: { opcode: 2, optionsType: 10 },
  convolution: { opcode: 3, optionsType: 1 },
  depthwiseConvolution: { opcode: 4, optionsType: 2 },
  maxPool: { opcode: 17, optionsType: 5 },
  multiply: { opcode: 18, optionsType: 21 },
  resizeBilinear: { opcode: 23, optionsType: 15 },
  resizeNearestNeighbor: { opcode: 97, optionsType: 74 },
  reverse: { opcode: 105, optionsType: 0 },
  slice: { opcode: 65, optionsType: 48 },
  spaceToDepth: { opcode: 26, optionsType: 19 },
  transpose: { opcode: 39, optionsType: 26 },
  squareRoot: { opcode: 75, optionsType: 0 },
  squaredDifference: { opcode: 99, optionsType: 76 },
} as const;
const ACTIVATION_CODES = { none: 0, relu: 1, clampToUnit: 2, relu6: 3 } as const;
const PADDING_CODES = { same: 0, valid: 1 } as const;
const WIDTH_AXIS = 2;
const CHANNEL_AXIS = 3;

type Activation = keyof typeof ACTIVATION_CODES;

/** Batch size, height, width and channel count. */
export type ImageShape = [number, number, number, number];

export interface Tensor<Shape extends number[] = number[]> {
  index: number;
  shape: Shape;
  /** Set for a constant. */
  values?: Float32Array | Int32Array;
}
export type FeatureMap = Tensor<ImageShape>;

/** One field of an options table. Fields are listed in schema order. */
export type OptionField = { int8: number } | { int32: number };

export interface Operator {
  opcode: number;
  optionsType: number;
  options: OptionField[];
  inputs: Tensor[];
  output: Tensor;
}

export interface Convolution {
  /** OHWI for a convolution, 1HWC for a depthwise convolution. */
  shape: ImageShape;
  weights: Float32Array;
  bias: Float32Array;
  stride: number;
  isDepthwise: boolean;
}

/** Returns a convolution with one output per unit. Each unit's weights are in HWC order. */
export function createDenseLayer(units: LinearUnit[], kernelSize = 1): Convolution {
  const weights = Float32Array.from(units.flatMap((unit) => [...unit.weights]));
  const bias = Float32Array.from(units, (unit) => unit.bias);
  const inputCount = weights.length / units.length / kernelSize ** 2;
  return {
    shape: [units.length, kernelSize, kernelSize, inputCount],
    weights,
    bias,
    stride: 1,
    isDepthwise: false,
  };
}

/** A float32 convolutional graph. Each `add` method appends one operator and returns its output. */
export class Graph {
  readonly tensors: Tensor[] = [];
  readonly operators: Operator[] = [];

  addTensor<Shape extends number[]>(shape: [...Shape], values?: Tensor["values"]): Tensor<Shape> {
    const tensor = { index: this.tensors.length, shape, values };
    this.tensors.push(tensor);
    return tensor;
  }

  addConvolution(input: FeatureMap, layer: Convolution, activation: Activation): FeatureMap {
    const [, height, width] = input.shape;
    const { stride, bias, isDepthwise } = layer;
    const depthMultiplierFields = isDepthwise ? [{ int32: 1 }] : [];
    return this.addOperator(
      isDepthwise ? "depthwiseConvolution" : "convolution",
      [input, this.addTensor(layer.shape, layer.weights), this.addTensor([bias.length], bias)],
      [1, Math.ceil(height / stride), Math.ceil(width / stride), bias.length],
      [
        { int8: PADDING_CODES.same },
        { int32: stride },
        { int32: stride },
        ...depthMultiplierFields,
        { int8: ACTIVATION_CODES[activation] },
      ],
    );
  }

  addSum(left: FeatureMap, right: FeatureMap, activation: Activation = "none"): FeatureMap {
    return this.addOperator("add", [left, right], left.shape, [
      { int8: ACTIVATION_CODES[activation] },
    ]);
  }

  /** `right` is broadcast to the shape of `left`. */
  addSquaredDifference(left: FeatureMap, right: FeatureMap): FeatureMap {
    return this.addOperator("squaredDifference", [left, right], left.shape);
  }

  addSquareRoot(input: FeatureMap): FeatureMap {
    return this.addOperator("squareRoot", [input], input.shape);
  }

  /** Pools square windows. By default the window is the whole map, which must be square. */
  addPool(
    type: "averagePool" | "maxPool",
    input: FeatureMap,
    windowSize = input.shape[1],
    stride = windowSize,
  ): FeatureMap {
    const [, height, width, channelCount] = input.shape;
    const countWindows = (size: number): number => Math.floor((size - windowSize) / stride) + 1;
    return this.addOperator(
      type,
      [input],
      [1, countWindows(height), countWindows(width), channelCount],
      [
        { int8: PADDING_CODES.valid },
        { int32: stride },
        { int32: stride },
        { int32: windowSize },
        { int32: windowSize },
      ],
    );
  }

  /** Removes `margin` cells from each of the four sides. */
  addCrop(input: FeatureMap, margin: number): FeatureMap {
    const [, height, width, channelCount] = input.shape;
    const shape: ImageShape = [1, height - 2 * margin, width - 2 * margin, channelCount];
    return this.addSlice(input, [0, margin, margin, 0], shape);
  }

  /** Keeps the block of `shape` whose first element is at `begin`. */
  addSlice(input: FeatureMap, begin: ImageShape, shape: ImageShape): FeatureMap {
    const bounds = [begin, shape].map((values) => this.addTensor([4], Int32Array.from(values)));
    return this.addOperator("slice", [input, ...bounds], shape);
  }

  addResize(
    type: "resizeBilinear" | "resizeNearestNeighbor",
    input: FeatureMap,
    size: number,
  ): FeatureMap {
    const sizeTensor = this.addTensor([2], Int32Array.of(size, size));
    return this.addOperator(type, [input, sizeTensor], [1, size, size, input.shape[3]]);
  }

  /** Swaps left and right. */
  addMirror(input: FeatureMap): FeatureMap {
    const axes = this.addTensor([1], Int32Array.of(WIDTH_AXIS));
    return this.addOperator("reverse", [input, axes], input.shape);
  }

  /** Swaps rows and columns. */
  addTranspose(input: FeatureMap): FeatureMap {
    const [, height, width, channelCount] = input.shape;
    const permutation = this.addTensor([4], Int32Array.of(0, 2, 1, 3));
    return this.addOperator("transpose", [input, permutation], [1, width, height, channelCount]);
  }

  /** Halves the height and the width, by concatenating the channels of each 2 × 2 cells. */
  addSpaceToDepth(input: FeatureMap): FeatureMap {
    const [, height, width, channelCount] = input.shape;
    const shape: ImageShape = [1, height / 2, width / 2, 4 * channelCount];
    return this.addOperator("spaceToDepth", [input], shape, [{ int32: 2 }]);
  }

  addScaling(input: FeatureMap, factor: number, activation: Activation = "none"): FeatureMap {
    return this.addOperator(
      "multiply",
      [input, this.addTensor([1], Float32Array.of(factor))],
      input.shape,
      [{ int8: ACTIVATION_CODES[activation] }],
    );
  }

  /** Concatenates two maps of equal height and width along the channel axis. */
  addConcatenation(left: FeatureMap, right: FeatureMap): FeatureMap {
    const [, height, width, channelCount] = left.shape;
    return this.addOperator(
      "concatenation",
      [left, right],
      [1, height, width, channelCount + right.shape[3]],
      [{ int32: CHANNEL_AXIS }],
    );
  }

  private addOperator(
    type: keyof typeof OPERATOR_TYPES,
    inputs: Tensor[],
    shape: ImageShape,
    options: OptionField[] = [],
  ): FeatureMap {
    const output = this.addTensor<ImageShape>(shape);
    this.operators.push({ ...OPERATOR_TYPES[type], options, inputs, output });
    return output;
  }
}
