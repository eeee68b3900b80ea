import type { ListingFeatures } from '../features/index.ts';
import { around, claimOdds, closeness, fullness, highest, oddsOf, REACH } from '../features/measures.ts';
import { best, chanceOf, type Passage, says } from '../features/passages.ts';
import { TIMER, URGENCY } from '../features/topics.ts';
import { candidatesFor, neighboursOf } from '../features/windows.ts';
import type { Decision } from '../model/decision.ts';
import type { Scores } from '../model/labels.ts';
import { citing, citingWith } from './cite.ts';
import { onlyReported } from './claims.ts';
import type { Citation, Finding, Signal } from './finding.ts';
import { pressureSeverity } from './severity.ts';

const NOTE_LABELS = ['deadline', 'low_stock', 'in_demand'] as const;
const WITH_SECONDS = /\d ?: ?\d\d ?: ?\d\d|\d ?s(?:e[cgk]\p{L}*)?\b|\b\d\d \d\d \d\d\b/iu;
const ENDS_IN_LENGTH = /\p{L}\S* \d{1,2}:\d\d$/u;
const TIME_OF_DAY = /\d ?(?:[ap]\.?m|uhr|uur)\b|\d\d?[:.h]\d\d ?(?:[-–]|to|bis|à|a) ?\d/i;

/** Words of its own, besides the timer's units. */
const hasWords = ({ text }: Passage) => /\p{L}{2}/u.test(text.replace(/\d+[ :]*\p{L}*/gu, ''));

const inOtherTile = ({ block }: Passage, { isCatalogue, item }: ListingFeatures) =>
  !isCatalogue && !block.box && block.group !== undefined && block.group !== item?.block.group;

/** Which timer counts down on the offer. */
export const COUNTDOWN: Decision<Passage, ListingFeatures> = {
  name: 'countdown',
  features(passage, features) {
    const { text, scores, block, role } = passage;
    const beside = around(passage, features, REACH.beside).filter((other) => other !== passage);
    const isBare = !hasWords(passage);
    const toPrice = features.price ? closeness(features.price.asking.passage.place - passage.place, 3) : 0;
    return {
      for: {
        ...claimOdds(passage, ['countdown', 'deadline']),
        showsSeconds: WITH_SECONDS.test(text),
        bareBesideUrgency: isBare && highest(beside, ...URGENCY),
        bareBesidePrice: isBare && toPrice,
        nearPrice: toPrice,
      },
      against: {
        ...onlyReported(passage, features),
        readsAsCalm: scores.calm_time,
        calmInContext: Math.max(0, ...passage.windows.map((window) => window.calm_time)),
        bareBesideCalm: isBare && highest(beside, 'calm_time'),
        inAuction: highest(around(passage, features, REACH.near), 'auction'),
        amongTimes: fullness(beside.filter((other) => TIMER.test(other.text)).length, 2),
        isTimeOfDay: TIME_OF_DAY.test(text),
        isInChat: role === 'seller',
        inOtherTile: inOtherTile(passage, features),
        isLong: fullness(Math.max(0, block.text.length - 80), 120),
      },
    };
  },
};

/** Which passages claim low stock, high demand or a near deadline. */
export const PRESSURE_NOTE: Decision<Passage, ListingFeatures> = {
  name: 'pressureNote',
  features(passage, features) {
    const { scores, lexicalScores, clauses, block, role } = passage;
    return {
      for: {
        alone: oddsOf(scores, URGENCY),
        lexical: oddsOf(lexicalScores, URGENCY),
        clearestClause: Math.max(...[passage, ...clauses].map((part) => oddsOf(part.scores, URGENCY))),
        hasFigure: /\d/.test(passage.text),
      },
      against: {
        ...onlyReported(passage, features),
        onlyLeadsIntoTimer: scores.countdown,
        endsAuction: scores.deadline * highest(around(passage, features, REACH.near), 'auction'),
        inOtherTile: inOtherTile(passage, features),
        inFooter: role === 'footer',
        isPrivate: features.isPrivate,
        isLong: fullness(Math.max(0, block.text.length - 80), 120),
      },
    };
  },
};

/** Tracks and videos are listed one under another, each with its length. */
const isInListOfLengths = (passage: Passage, features: ListingFeatures) =>
  ENDS_IN_LENGTH.test(passage.text) &&
  around(passage, features, REACH.beside).filter(({ text }) => ENDS_IN_LENGTH.test(text)).length >= 3;

const labelOf = (scores: Scores) =>
  best([...NOTE_LABELS], (label) => scores[label] + (label === 'deadline' ? scores.countdown : 0))!;

/** A sentence that presses in two ways is two notes. */
function notesIn(passage: Passage): { label: string; citation: Citation }[] {
  const urgent = passage.clauses.filter((clause) => says(clause, ...URGENCY));
  const isMixed = new Set(urgent.map(({ scores }) => labelOf(scores))).size > 1;
  if (!isMixed) return [{ label: labelOf(passage.scores), citation: citing(passage) }];
  return urgent.map(({ text, scores }) => ({
    label: labelOf(scores),
    citation: { quote: text, block: passage.block },
  }));
}

function citeTimer(timer: Passage, { passages }: ListingFeatures): Citation {
  const neighbours = hasWords(timer)
    ? []
    : neighboursOf(timer, passages).filter((other) => other !== undefined);
  return citingWith(
    timer,
    best(neighbours, ({ scores }) => chanceOf(scores, ['countdown', 'deadline']), 0.5),
  );
}

export const pressureTactic: Signal = (features, decisions) => {
  const { passages } = features;
  // A page's timer at zero is a widget that its script has not started, and may never show.
  const isTimer = ({ text, block }: Passage) =>
    TIMER.test(text) && (block.box !== undefined || /[1-9]/.test(text));
  const timer = decisions.choose(
    COUNTDOWN,
    candidatesFor(passages, ['countdown']).filter(
      (passage) => isTimer(passage) && !isInListOfLengths(passage, features),
    ),
    features,
  );

  const candidates = [
    ...new Set([...NOTE_LABELS, 'countdown' as const].flatMap((label) => candidatesFor(passages, [label]))),
  ];
  const notes = decisions
    .rank(
      PRESSURE_NOTE,
      candidates.filter((passage) => !isTimer(passage)),
      features,
    )
    .flatMap(notesIn);
  const distinct = NOTE_LABELS.filter((label) => !timer || label !== 'deadline').flatMap(
    (label) => notes.find((note) => note.label === label)?.citation ?? [],
  );

  const severity = pressureSeverity(features, timer !== undefined || distinct.length > 1);
  return [
    ...(timer ? [{ kind: 'countdown', severity, ...citeTimer(timer, features) } as const] : []),
    ...distinct.map((citation): Finding => ({ kind: 'pressure', severity, ...citation })),
  ];
};
