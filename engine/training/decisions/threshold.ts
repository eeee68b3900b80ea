/** A choice after scoring: its best candidate's score, whether that one is right, and whether any is. */
export interface Outcome {
  score: number;
  isRight: boolean;
  isSought: boolean;
  weight: number;
}

const CANDIDATES = Array.from({ length: 61 }, (_, step) => (step - 30) / 10);
/** How strongly a threshold is drawn to where the fitted probabilities alone would put it, in mistakes. */
const PRIOR = 1;

const sigmoid = (value: number) => 1 / (1 + Math.exp(-value));

/** The threshold with the lowest cost of mistakes. Each is counted softly, so that no single case sets it. */
export function chooseThreshold(outcomes: Outcome[], falseAlarmCost: number): number {
  const costAt = (threshold: number) =>
    outcomes.reduce(
      (sum, { score, isRight, weight }) =>
        sum +
        weight *
          (isRight ? sigmoid(2 * (threshold - score)) : falseAlarmCost * sigmoid(2 * (score - threshold))),
      PRIOR * (threshold - Math.log(falseAlarmCost)) ** 2,
    );
  return CANDIDATES.reduce((best, threshold) => (costAt(threshold) < costAt(best) ? threshold : best));
}

export function precisionAndRecall(outcomes: Outcome[], threshold: number) {
  const passed = outcomes.filter(({ score }) => score > threshold);
  const hits = passed.filter(({ isRight }) => isRight).length;
  const sought = outcomes.filter(({ isSought }) => isSought).length;
  const share = (whole: number) => (whole ? +(hits / whole).toFixed(3) : null);
  return { precision: share(passed.length), recall: share(sought), sought };
}
