import { attribute, type GraphNode, type OnnxModel } from './onnxModel';

/** The learnt `x · scale + shift` that Paddle puts on both sides of each activation. */
interface Scaling {
  scale: number;
  shift: number;
}

/**
 * Paddle's export follows each convolution with eight element-wise passes over its whole output.
 * These rewrites give the same values in forms that the runtime fuses into the convolutions.
 */
export function foldElementwiseWork(model: OnnxModel): void {
  for (const convolution of model.nodesOf('Conv')) {
    const scaling = model.chainAfter(convolution, ['Mul', 'Add']);
    if (!scaling) continue;
    foldBackward(model, convolution, scaling);

    const plusThree = model.consumersOf(convolution).find((node) => node.operator === 'Add');
    const rest = plusThree && model.chainAfter(plusThree, ['Clip', 'Mul', 'Div', 'Mul', 'Add']);
    if (!rest) continue;
    const activation = defineHardSwish(model, rest[2]!.outputs[0], convolution.outputs[0]);
    foldForward(model, activation, rest.slice(3), model.weightsOf(convolution)[1]!.length);
  }
}

function scalingOf(model: OnnxModel, nodes: GraphNode[]): Scaling {
  const [scale, shift] = nodes.map((node) => model.weightsOf(node)[0]![0]);
  return { scale: scale!, shift: shift! };
}

/** s(Wx + B) + b = (sW)x + (sB + b) */
function foldBackward(model: OnnxModel, convolution: GraphNode, scaling: GraphNode[]): void {
  const { scale, shift } = scalingOf(model, scaling);
  reweigh(model, convolution, scale, (bias) => bias * scale + shift);
  model.absorb(convolution, scaling);
}

/** x · clip(x + 3, 0, 6) / 6 = x · HardSigmoid(x) */
function defineHardSwish(model: OnnxModel, name: string, input: string): string {
  const slope = [attribute.float('alpha', 1 / 6), attribute.float('beta', 0.5)];
  return model.define(name, 'Mul', [input, model.define(`${name} gate`, 'HardSigmoid', [input], slope)]);
}

/**
 * W(sx + b) + B = (sW)x + (B + bΣW), unless the next layer pads. There the scaling stays, as a
 * convolution of its own, which spares the runtime two changes of memory layout.
 */
function foldForward(model: OnnxModel, input: string, scaling: GraphNode[], channels: number): void {
  const { scale, shift } = scalingOf(model, scaling);
  const last = scaling.at(-1)!;
  for (const layer of model.consumersOf(last).filter(isUnpaddedConvolution)) {
    layer.inputs[0] = input;
    reweigh(model, layer, scale, (bias, kernelSum) => bias + shift * kernelSum);
  }
  const scales = model.constant(new Float32Array(channels).fill(scale), [channels, 1, 1, 1]);
  const shifts = model.constant(new Float32Array(channels).fill(shift));
  model.define(last.outputs[0], 'Conv', [input, scales, shifts], [attribute.integer('group', channels)]);
}

function isUnpaddedConvolution({ operator, attributes }: GraphNode): boolean {
  return operator === 'Conv' && !attributes.some(({ name, ints }) => name === 'pads' && ints?.some(Boolean));
}

function reweigh(
  model: OnnxModel,
  convolution: GraphNode,
  scale: number,
  newBias: (bias: number, kernelSum: number) => number,
): void {
  const [kernels, biases] = model.weightsOf(convolution) as [Float32Array, Float32Array];
  const kernelSize = kernels.length / biases.length;
  for (let channel = 0; channel < biases.length; channel++) {
    let kernelSum = 0;
    for (let at = channel * kernelSize; at < (channel + 1) * kernelSize; at++) {
      kernelSum += kernels[at]!;
      kernels[at]! *= scale;
    }
    biases[channel] = newBias(biases[channel]!, kernelSum);
  }
}
