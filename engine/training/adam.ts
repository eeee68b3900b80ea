const MOMENTUM = 0.9;
const SMOOTHING = 0.999;
const WEIGHT_DECAY = 0.05;

/** AdamW. Returns a function that moves the values one step down a slope. */
export function adam(values: Float32Array): (slope: Float32Array, rate: number) => void {
  const mean = new Float32Array(values.length);
  const square = new Float32Array(values.length);
  let steps = 0;
  return (slope, rate) => {
    steps++;
    const stride = (rate * Math.sqrt(1 - SMOOTHING ** steps)) / (1 - MOMENTUM ** steps);
    for (let i = 0; i < values.length; i++) {
      mean[i] = MOMENTUM * mean[i]! + (1 - MOMENTUM) * slope[i]!;
      square[i] = SMOOTHING * square[i]! + (1 - SMOOTHING) * slope[i]! * slope[i]!;
      values[i] =
        values[i]! * (1 - rate * WEIGHT_DECAY) - (stride * mean[i]!) / (Math.sqrt(square[i]!) + 1e-6);
    }
  };
}
