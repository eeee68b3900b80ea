import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;
const { FLOAT, INT32 } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

/** Operators that onnxruntime adds to the standard set. */
const FUSED = new Set(['Attention', 'BiasGelu', 'SkipLayerNormalization']);

/** Builds an ONNX model in memory. Each method returns the name of the value that it adds. */
export class Graph {
  readonly #graph = onnx.GraphProto.create({ name: 'graph' });

  input(name: string, type: 'float32' | 'int32' = 'float32'): string {
    this.#graph.input.push({ name, type: { tensorType: { elemType: type === 'int32' ? INT32 : FLOAT } } });
    return name;
  }

  constant({ shape, bytes }: { shape: number[]; bytes: Uint8Array }): string {
    const name = `constant${this.#graph.initializer.length}`;
    this.#graph.initializer.push({ name, dims: shape, dataType: FLOAT, rawData: bytes });
    return name;
  }

  apply(opType: string, input: string[], attributes: Record<string, number> = {}): string {
    const output = `value${this.#graph.node.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Number.isInteger(value)
        ? { name, type: AttributeType.INT, i: value }
        : { name, type: AttributeType.FLOAT, f: value },
    );
    this.#graph.node.push({
      opType,
      input,
      output: [output],
      attribute,
      domain: FUSED.has(opType) ? 'com.microsoft' : '',
    });
    return output;
  }

  /** The model, with `result` as its one output, named "output". */
  finish(result: string): Uint8Array {
    this.#graph.node.push({ opType: 'Identity', input: [result], output: ['output'] });
    this.#graph.output.push({ name: 'output', type: { tensorType: { elemType: FLOAT } } });
    const opsetImport = [
      { domain: '', version: 17 },
      { domain: 'com.microsoft', version: 1 },
    ];
    return onnx.ModelProto.encode({ irVersion: 8, opsetImport, graph: this.#graph }).finish();
  }
}
