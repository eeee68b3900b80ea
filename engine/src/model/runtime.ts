import type { InferenceSession } from 'onnxruntime-node';

// The runtime reads this when it loads, which is why it is imported only afterwards.
process.env.ORT_DISABLE_TELEMETRY = '1';
const runtime = await import('onnxruntime-node');

export const { Tensor } = runtime;

export function openSession(
  model: string | Uint8Array,
  threads: number,
  options: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  // The cast only picks one of two overloads that take the same options.
  return runtime.InferenceSession.create(model as string, {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    logSeverityLevel: 3,
    // Idle threads would otherwise spin on the cores that the next model needs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    ...options,
  });
}
