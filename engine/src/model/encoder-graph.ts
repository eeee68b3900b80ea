import { Graph } from './graph.ts';
import type { WeightsFile } from './safetensors.ts';
import { ENCODER_LAYERS } from './encoder-model.ts';

const ATTENTION_HEADS = 12;
const epsilon = 1e-12;

/** BERT's layers as an ONNX model over the publisher's weights: summed embeddings in, a vector per token out. */
export function encoderGraph(weights: WeightsFile): Uint8Array {
  const graph = new Graph();
  const tensor = (name: string) => graph.constant(weights.tensor(name));
  const matrix = (name: string) => graph.apply('Transpose', [tensor(`${name}.weight`)]);
  const norm = (name: string) => [tensor(`${name}.LayerNorm.weight`), tensor(`${name}.LayerNorm.bias`)];
  const addAndNorm = (name: string, inner: string, residual: string) =>
    graph.apply(
      'SkipLayerNormalization',
      [
        graph.apply('MatMul', [inner, matrix(`${name}.dense`)]),
        residual,
        ...norm(name),
        tensor(`${name}.dense.bias`),
      ],
      { epsilon },
    );

  const lengths = graph.input('lengths', 'int32');
  let state = graph.apply('LayerNormalization', [graph.input('embedded'), ...norm('embeddings')], {
    epsilon,
  });
  for (let index = 0; index < ENCODER_LAYERS; index++) {
    const layer = `encoder.layer.${index}`;
    const projections = ['query', 'key', 'value'].map((part) => `${layer}.attention.self.${part}`);
    const joinedWeights = graph.apply('Concat', projections.map(matrix), { axis: 1 });
    const joinedBiases = graph.apply(
      'Concat',
      projections.map((name) => tensor(`${name}.bias`)),
      { axis: 0 },
    );
    const attended = graph.apply('Attention', [state, joinedWeights, joinedBiases, lengths], {
      num_heads: ATTENTION_HEADS,
    });
    state = addAndNorm(`${layer}.attention.output`, attended, state);

    const widened = graph.apply('MatMul', [state, matrix(`${layer}.intermediate.dense`)]);
    const activated = graph.apply('BiasGelu', [widened, tensor(`${layer}.intermediate.dense.bias`)]);
    state = addAndNorm(`${layer}.output`, activated, state);
  }
  return graph.finish(state);
}
