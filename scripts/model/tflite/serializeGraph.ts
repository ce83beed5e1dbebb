import { Builder } from "flatbuffers";
import type { Graph, Operator, OptionField, Tensor } from "./Graph";

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = "TFL3";
const TENSOR_TYPES = { float32: 0, int32: 2 } as const;
const BUFFER_ALIGNMENT = 16;
/** FlatBuffers omits a field equal to the default passed to it. No field has this value. */
const UNUSED_DEFAULT = -1;
const ABSENT_FIELD = { offset: 0 };

type TableField = OptionField | { offset: number };

/** Writes a table whose `fields` are in schema order, and returns its offset. */
function writeTable(builder: Builder, fields: TableField[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if ("offset" in field) builder.addFieldOffset(index, field.offset, 0);
    else if ("int8" in field) builder.addFieldInt8(index, field.int8, UNUSED_DEFAULT);
    else builder.addFieldInt32(index, field.int32, UNUSED_DEFAULT);
  });
  return builder.endObject();
}

function writeVector(builder: Builder, type: "int32" | "offset", values: number[]): TableField {
  builder.startVector(4, values.length, 4);
  for (const value of [...values].reverse()) {
    if (type === "offset") builder.addOffset(value);
    else builder.addInt32(value);
  }
  return { offset: builder.endVector() };
}

function writeTensorIndices(builder: Builder, tensors: Tensor[]): TableField {
  return writeVector(
    builder,
    "int32",
    tensors.map((tensor) => tensor.index),
  );
}

function writeBuffer(builder: Builder, values: Float32Array | Int32Array): number {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  for (const byte of bytes.slice().reverse()) builder.writeInt8(byte);
  return writeTable(builder, [{ offset: builder.endVector() }]);
}

function writeTensor(builder: Builder, tensor: Tensor, bufferIndex: number): number {
  return writeTable(builder, [
    writeVector(builder, "int32", tensor.shape),
    { int8: tensor.values instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.float32 },
    { int32: bufferIndex },
    { offset: builder.createString(`tensor_${tensor.index}`) },
  ]);
}

function writeOperator(builder: Builder, operator: Operator, opcodeIndex: number): number {
  return writeTable(builder, [
    { int32: opcodeIndex },
    writeTensorIndices(builder, operator.inputs),
    writeTensorIndices(builder, [operator.output]),
    { int8: operator.optionsType },
    operator.optionsType === 0 ? ABSENT_FIELD : { offset: writeTable(builder, operator.options) },
  ]);
}

/** Returns the operators that `outputs` depend on, in execution order. */
function pruneOperators(operators: Operator[], outputs: Tensor[]): Operator[] {
  const neededTensors = new Set(outputs);
  for (const { inputs, output } of [...operators].reverse()) {
    if (neededTensors.has(output)) inputs.forEach((input) => neededTensors.add(input));
  }
  return operators.filter(({ output }) => neededTensors.has(output));
}

/** Serializes `graph` as a TFLite FlatBuffer. Tensors with the same array share one buffer. */
export function serializeGraph(graph: Graph, input: Tensor, outputs: Tensor[]): Uint8Array {
  const builder = new Builder();
  const constants = [...new Set(graph.tensors.flatMap(({ values }) => (values ? [values] : [])))];
  // The schema reserves buffer 0, which is empty, for tensors that are not constant.
  const buffers = [
    writeTable(builder, []),
    ...constants.map((values) => writeBuffer(builder, values)),
  ];
  const tensors = graph.tensors.map((tensor) =>
    writeTensor(builder, tensor, tensor.values ? constants.indexOf(tensor.values) + 1 : 0),
  );
  const neededOperators = pruneOperators(graph.operators, outputs);
  const opcodes = [...new Set(neededOperators.map((operator) => operator.opcode))];
  const operators = neededOperators.map((operator) =>
    writeOperator(builder, operator, opcodes.indexOf(operator.opcode)),
  );
  const operatorCodes = opcodes.map((opcode) =>
    writeTable(builder, [{ int8: opcode }, ABSENT_FIELD, { int32: 1 }, { int32: opcode }]),
  );
  const subgraph = writeTable(builder, [
    writeVector(builder, "offset", tensors),
    writeTensorIndices(builder, [input]),
    writeTensorIndices(builder, outputs),
    writeVector(builder, "offset", operators),
    { offset: builder.createString("main") },
  ]);
  const model = writeTable(builder, [
    { int32: SCHEMA_VERSION },
    writeVector(builder, "offset", operatorCodes),
    writeVector(builder, "offset", [subgraph]),
    ABSENT_FIELD,
    writeVector(builder, "offset", buffers),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
