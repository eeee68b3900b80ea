import { featuresOf } from '../../src/features/index.ts';
import type { ScoredListing } from '../../src/features/scored-listing.ts';
import { type Decision, Decisions, type FittedDecision, signedValues } from '../../src/model/decision.ts';
import { FITTED_SIGNALS } from '../../src/signals/index.ts';
import type { Case } from '../data/cases.ts';
import { type Choice, fitLogistic, scoreOf } from './logistic.ts';
import { chooseThreshold, type Outcome, precisionAndRecall } from './threshold.ts';
import { type Lesson, STAGES } from './truth.ts';

export interface ScoredCase extends Case {
  scored: ScoredListing;
}

type Asked = { candidates: unknown[]; values: [string, number][][] };

/** The ads outnumber everything else and are all of one make, so each counts for less. */
const AD_WEIGHT = { forFlags: 0.6, otherwise: 0.03 };

/** Answers with the decisions fitted so far, and notes what is asked of those being fitted. */
class Recorder extends Decisions {
  readonly asked = new Map<string, Asked>();
  readonly #known: Set<string>;
  readonly #wanted: Set<string>;

  constructor(fitted: Record<string, FittedDecision>, lessons: Lesson[]) {
    super(fitted);
    this.#known = new Set(Object.keys(fitted));
    this.#wanted = new Set(lessons.map(({ name }) => name));
  }

  override rank<Candidate, Context>(
    decision: Decision<Candidate, Context>,
    candidates: Candidate[],
    context: Context,
  ): Candidate[] {
    const { name, features } = decision;
    if (this.#known.has(name)) return super.rank(decision, candidates, context);
    if (this.#wanted.has(name))
      this.asked.set(name, {
        candidates,
        values: candidates.map((candidate) => signedValues(features(candidate, context))),
      });
    return [];
  }
}

interface Taught extends Choice {
  known: Case;
}

function choicesOf(lesson: Lesson, known: Case, { candidates, values }: Asked, weight: number): Taught[] {
  const isRight = lesson.rightOnes(known, candidates as never[]);
  if (!isRight || candidates.length === 0) return [];
  const rows = values.map((row) => row.map(([, value]) => value));
  if (!lesson.isIndependent) return [{ known, rows, isRight, weight }];
  return rows.map((row, at) => ({ known, rows: [row], isRight: [isRight[at]!], weight }));
}

function outcomeOf({ rows, isRight, weight }: Choice, values: Float32Array): Outcome {
  const scores = rows.map((row) => scoreOf(row, values));
  const score = Math.max(...scores);
  return { score, isRight: isRight[scores.indexOf(score)]!, isSought: isRight.includes(true), weight };
}

function fitLesson(lesson: Lesson, names: string[], choices: Taught[]) {
  const isDev = ({ known }: Taught) => known.split === 'dev';
  const values = fitLogistic(
    choices.filter((choice) => !isDev(choice)),
    names.length,
  );
  const outcomes = (among: Taught[]) => among.map((choice) => outcomeOf(choice, values));
  const threshold = chooseThreshold(outcomes(choices.filter(isDev)), lesson.falseAlarmCost);
  const rounded = (at: number) => +values[at]!.toFixed(3);
  return {
    fitted: {
      bias: rounded(names.length),
      threshold,
      weights: Object.fromEntries(names.map((name, at) => [name, rounded(at)])),
    },
    scores: {
      dev: precisionAndRecall(outcomes(choices.filter(isDev)), threshold),
      train: precisionAndRecall(outcomes(choices.filter((choice) => !isDev(choice))), threshold),
    },
  };
}

/** Fits every decision's weights on the training cases, and chooses its threshold on the development cases. */
export function fitDecisions(
  cases: ScoredCase[],
  report: (name: string, scores: object) => void,
): Record<string, FittedDecision> {
  const fitted: Record<string, FittedDecision> = {};
  for (const lessons of STAGES) {
    const isOfFlags = lessons === STAGES.at(-1);
    const taught = lessons.map((lesson) => ({ lesson, names: [] as string[], choices: [] as Taught[] }));
    for (const known of cases.filter(({ origin }) => isOfFlags || origin !== 'planted')) {
      const recorder = new Recorder(fitted, lessons);
      const features = featuresOf(known.scored, recorder);
      // A passage planted where nothing is for sale is no finding.
      if (known.origin === 'planted' && features.content !== 'offer') continue;
      if (isOfFlags) for (const signal of FITTED_SIGNALS) signal(features, recorder);
      for (const entry of taught) {
        const asked = recorder.asked.get(entry.lesson.name);
        if (!asked?.values[0]) continue;
        entry.names = asked.values[0].map(([name]) => name);
        entry.choices.push(
          ...choicesOf(
            entry.lesson,
            known,
            asked,
            known.origin === 'ad' ? AD_WEIGHT[isOfFlags ? 'forFlags' : 'otherwise'] : 1,
          ),
        );
      }
    }
    for (const { lesson, names, choices } of taught) {
      const result = fitLesson(lesson, names, choices);
      fitted[lesson.name] = result.fitted;
      report(lesson.name, result.scores);
    }
  }
  return fitted;
}
