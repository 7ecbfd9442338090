import protobuf from 'protobufjs';

/** The part of ONNX's wire format that Paddle's two model files use. Types and opsets pass through unread. */
const SCHEMA = `
  syntax = "proto2";
  message Model { optional int32 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor weights = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Port { optional string name = 1; optional bytes type = 2; }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4;
    repeated Attribute attributes = 5;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
    optional Tensor t = 5; repeated float floats = 7; repeated int32 ints = 8; optional int32 type = 20;
  }
  message Tensor { repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; }`;
const codec = protobuf.parse(SCHEMA).root.lookupType('Model');

const TENSOR_TYPE = { float: 1, int64: 7 };
const ATTRIBUTE_TYPE = { float: 1, integer: 2, integers: 7 };

interface Tensor {
  name: string;
  dims: number[];
  type: number;
  raw: Uint8Array;
}

export interface Attribute {
  name: string;
  type: number;
  f?: number;
  i?: number;
  t?: Tensor;
  ints?: number[];
}

export interface GraphNode {
  operator: string;
  inputs: string[];
  outputs: [string];
  attributes: Attribute[];
}

interface ModelMessage {
  graph: { nodes: GraphNode[]; weights: Tensor[]; outputs: { name: string }[] };
}

export const attribute = {
  float: (name: string, f: number): Attribute => ({ name, f, type: ATTRIBUTE_TYPE.float }),
  integer: (name: string, i: number): Attribute => ({ name, i, type: ATTRIBUTE_TYPE.integer }),
  integers: (name: string, ints: number[]): Attribute => ({ name, ints, type: ATTRIBUTE_TYPE.integers }),
};

/** An ONNX file, opened so that its graph can be edited before the runtime loads it. */
export class OnnxModel {
  private readonly message: ModelMessage;
  private readonly tensors = new Map<string, Tensor>();
  private readonly producers = new Map<string, GraphNode>();

  constructor(bytes: Uint8Array) {
    this.message = codec.decode(bytes) as unknown as ModelMessage;
    for (const node of this.message.graph.nodes) {
      const [name] = node.outputs;
      const tensor = node.operator === 'Constant' && node.attributes[0]!.t!;
      // Copied, because the file does not align its floats.
      if (tensor) this.tensors.set(name, { ...tensor, name, raw: new Uint8Array(tensor.raw) });
      else this.producers.set(name, node);
    }
  }

  nodesOf(operator: string): GraphNode[] {
    return [...this.producers.values()].filter((node) => node.operator === operator);
  }

  consumersOf({ outputs: [name] }: GraphNode): GraphNode[] {
    return [...this.producers.values()].filter((node) => node.inputs.includes(name));
  }

  /** The nodes after `start`, if they have these operators and each alone uses the one before it. */
  chainAfter(start: GraphNode, operators: string[]): GraphNode[] | undefined {
    const chain: GraphNode[] = [];
    for (const operator of operators) {
      const [next, another] = this.consumersOf(chain.at(-1) ?? start);
      if (next?.operator !== operator || another) return undefined;
      chain.push(next);
    }
    return chain;
  }

  /** The node's constant inputs, in order. Writing to them changes the model. */
  weightsOf(node: GraphNode): Float32Array[] {
    return node.inputs
      .flatMap((name) => this.tensors.get(name) ?? [])
      .map(({ raw }) => new Float32Array(raw.buffer));
  }

  /** Stores a constant and returns its name. */
  constant(values: Float32Array | BigInt64Array, dims = [values.length]): string {
    const name = `constant ${this.tensors.size}`;
    const type = values instanceof BigInt64Array ? TENSOR_TYPE.int64 : TENSOR_TYPE.float;
    this.tensors.set(name, { name, dims, type, raw: new Uint8Array(values.buffer) });
    return name;
  }

  /** Says how the value `name` is computed, in place of any earlier definition, and returns the name. */
  define(name: string, operator: string, inputs: string[], attributes: Attribute[] = []): string {
    this.producers.set(name, { operator, inputs, outputs: [name], attributes });
    return name;
  }

  /** Drops a chain whose work `node` now does, and hands the chain's consumers to it. */
  absorb(node: GraphNode, chain: GraphNode[]): void {
    for (const { outputs } of [node, ...chain]) this.producers.delete(outputs[0]);
    node.outputs = chain.at(-1)!.outputs;
    this.producers.set(node.outputs[0], node);
  }

  /** The file again, with only what these outputs need. */
  encode(outputs: string[]): Uint8Array {
    const needed = new Set<string>();
    const visit = (name: string): void => {
      if (needed.has(name)) return;
      this.producers.get(name)?.inputs.forEach(visit);
      needed.add(name);
    };
    outputs.forEach(visit);
    const graph = {
      ...this.message.graph,
      nodes: [...needed].flatMap((name) => this.producers.get(name) ?? []),
      weights: [...needed].flatMap((name) => this.tensors.get(name) ?? []),
      outputs: outputs.map((name) => ({ name })),
    };
    return codec.encode({ ...this.message, graph }).finish();
  }
}
