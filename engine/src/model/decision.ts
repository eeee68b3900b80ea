type Values = Record<string, number | boolean>;

/** Named features. Training gives each a weight of zero or more, so none can count the wrong way. */
export interface FeatureValues {
  for: Values;
  against: Values;
}

/** A question that is settled by fitted weights: which of some candidates, if any, is the one sought. */
export interface Decision<Candidate, Context = void> {
  name: string;
  features(candidate: Candidate, context: Context): FeatureValues;
}

export interface FittedDecision {
  bias: number;
  /** The score that a candidate must pass. */
  threshold: number;
  weights: Record<string, number>;
}

/** The features as one list, with those against negated. */
export const signedValues = (values: FeatureValues): [name: string, value: number][] => [
  ...Object.entries(values.for).map(([name, value]): [string, number] => [name, +value]),
  ...Object.entries(values.against).map(([name, value]): [string, number] => [name, -value]),
];

export class Decisions {
  readonly #fitted: Record<string, FittedDecision>;

  constructor(fitted: Record<string, FittedDecision>) {
    this.#fitted = fitted;
  }

  /** The candidates that pass, the likeliest first. */
  rank<Candidate, Context>(
    { name, features }: Decision<Candidate, Context>,
    candidates: Candidate[],
    context: Context,
  ): Candidate[] {
    return candidates
      .map((candidate) => ({ candidate, margin: this.#margin(name, features(candidate, context)) }))
      .filter(({ margin }) => margin > 0)
      .sort((a, b) => b.margin - a.margin)
      .map(({ candidate }) => candidate);
  }

  choose<Candidate, Context>(
    decision: Decision<Candidate, Context>,
    candidates: Candidate[],
    context: Context,
  ): Candidate | undefined {
    return this.rank(decision, candidates, context)[0];
  }

  holds<Subject>(decision: Decision<Subject>, subject: Subject): boolean {
    return this.rank(decision, [subject], undefined).length > 0;
  }

  #margin(name: string, values: FeatureValues): number {
    const fitted = this.#fitted[name];
    const margin =
      fitted &&
      signedValues(values).reduce(
        (sum, [feature, value]) => sum + fitted.weights[feature]! * value,
        fitted.bias - fitted.threshold,
      );
    if (margin === undefined || Number.isNaN(margin))
      throw new Error(`The weights do not fit the decision "${name}". Run \`npm run train\`.`);
    return margin;
  }
}
