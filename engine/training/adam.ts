const MOMENTUM = 0.9;
const SMOOTHING = 0.999;

/** AdamW. Returns a function that moves the values one step against a gradient. */
export function adam(
  values: Float32Array,
  weightDecay: number,
): (gradient: Float32Array, rate: number) => void {
  const mean = new Float32Array(values.length);
  const square = new Float32Array(values.length);
  let steps = 0;
  return (gradient, rate) => {
    steps++;
    const stepSize = (rate * Math.sqrt(1 - SMOOTHING ** steps)) / (1 - MOMENTUM ** steps);
    const kept = 1 - rate * weightDecay;
    for (let i = 0; i < values.length; i++) {
      // The tiny terms keep unused moments from decaying into subnormal numbers, which are slow.
      mean[i] = MOMENTUM * mean[i]! + (1 - MOMENTUM) * gradient[i]! + 1e-20;
      square[i] = SMOOTHING * square[i]! + (1 - SMOOTHING) * gradient[i]! * gradient[i]! + 1e-20;
      values[i] = values[i]! * kept - (stepSize * mean[i]!) / (Math.sqrt(square[i]!) + 1e-6);
    }
  };
}
