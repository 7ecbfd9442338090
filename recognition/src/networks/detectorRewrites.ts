import { attribute, type GraphNode, type OnnxModel } from './onnxModel';

/** A doubling makes four pixels of each: top left, top right, bottom left and bottom right. */
const QUARTERS = 4;

/** Rewrites that give the detector's values with less work on its largest maps. */
export function lightenDetector(model: OnnxModel): void {
  gateInOnePass(model);
  enlargeLast(model);
}

/** x + x · g = x · (g + 1), where g has one value for each channel. */
function gateInOnePass(model: OnnxModel): void {
  for (const gate of model.nodesOf('HardSigmoid')) {
    const [product, sum] = model.chainAfter(gate, ['Mul', 'Add']) ?? [];
    const input = product?.inputs[0];
    if (!input || sum?.inputs[0] !== input) continue;
    const [name] = sum.outputs;
    const factor = model.define(`${name} factor`, 'Add', [
      gate.outputs[0],
      model.constant(Float32Array.of(1)),
    ]);
    model.define(name, 'Mul', [input, factor]);
  }
}

/**
 * The detector ends by doubling its map twice, with transposed convolutions that the runtime does slowly.
 * Each pixel of the result depends on one before them, so all 16 can be worked out as its channels.
 */
function enlargeLast(model: OnnxModel): void {
  const [first, second] = model.nodesOf('ConvTranspose') as [GraphNode, GraphNode];
  const [bias, norm] = model.chainAfter(first, ['Add', 'BatchNormalization']) as [GraphNode, GraphNode];
  const channels = model.weightsOf(bias)[0]!.length;
  const wide = QUARTERS * channels;
  const forEachQuarter = (values: Float32Array): string =>
    model.constant(new Float32Array(wide).map((_, index) => values[index % channels]!));
  const kernels = (outputs: number, inputs: number, weight: (to: number, from: number) => number): string =>
    model.constant(
      new Float32Array(outputs * inputs).map((_, index) =>
        weight(Math.floor(index / inputs), index % inputs),
      ),
      [outputs, inputs, 1, 1],
    );

  const [spreading, gathering] = [first, second].map((node) => model.weightsOf(node)[0]!);
  const spread = kernels(
    wide,
    channels,
    (to, from) => spreading![(from * channels + (to % channels)) * QUARTERS + Math.floor(to / channels)]!,
  );
  const gather = kernels(QUARTERS ** 2, wide, (to, from) => {
    const [row, column] = [to >> 2, to & 3];
    const isInQuarter = Math.floor(from / channels) === (row & 2) + (column >> 1);
    return isInQuarter ? gathering![(from % channels) * QUARTERS + 2 * (row & 1) + (column & 1)]! : 0;
  });

  const [biases, statistics] = [bias, norm].map((node) => model.weightsOf(node).map(forEachQuarter));
  let value = model.define('quarters', 'Conv', [first.inputs[0]!, spread, ...biases!]);
  value = model.define('normal quarters', norm.operator, [value, ...statistics!], norm.attributes);
  value = model.define('sixteenths', 'Conv', [model.define('active quarters', 'Relu', [value]), gather]);
  model.define(second.outputs[0], 'DepthToSpace', [value], [attribute.integer('blocksize', 4)]);
}
