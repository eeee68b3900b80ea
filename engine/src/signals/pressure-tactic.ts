import type { Finding } from '../verdict/judgement.ts';
import { best, type Passage } from '../features/passages.ts';
import { type Reading, TIMER, urgencyOf } from '../features/reread.ts';
import type { Scene } from '../features/scene.ts';
import { citing } from './cite.ts';

const KINDS = ['deadline', 'low_stock', 'in_demand'] as const;
const SURE = 0.8;
const NEAR_BIDS = 5;
const ENDS_IN_DURATION = /\p{L}\S* \d{1,2}:\d\d$/u;

const hasWords = (text: string) =>
  (text.replace(/\d+[ :]*\p{L}*/gu, '').match(/\p{L}{2,}/gu)?.length ?? 0) > 0;

/** A timer with words that tie it to the offer: in its own passage, or in the one that leads into it. */
function findCountdown(said: Passage[], { pairs, bar }: Scene): Passage[] | undefined {
  const readings = said
    // A timer at zero is a widget that its script has not started, and may never show.
    .filter(({ text, block }) => TIMER.test(text) && (block.box || /[1-9]/.test(text)))
    .flatMap((timer): Reading[] => {
      const around = pairs.filter(({ passages }) => passages.includes(timer));

      const own = { text: timer.text, passages: [timer], is: timer.is };
      // "Order within 02:10:00" may say "for delivery tomorrow" only on the next line.
      const isExplained = around.some(
        ({ passages, is }) =>
          passages[0] === timer && is.calm_time > 0.9 && /^\p{Ll}/u.test(passages[1]!.text),
      );
      if (hasWords(timer.text)) return isExplained ? [] : [own];
      if (around.some(({ passages }) => passages[0] !== timer && passages[0]!.is.calm_time > SURE)) return [];
      return around.filter(({ passages }) =>
        passages.some((other) => other !== timer && urgencyOf(other) > 0.3),
      );
    });
  return best(readings, ({ is }) => is.countdown + is.deadline, Math.max(0.7, bar - 0.1))?.passages;
}

export function pressureTactic(scene: Scene): Finding[] {
  const { passages, offer, clauses, retailer, isCatalogue, bar } = scene;
  const shown = [...passages.filter(({ role, block }) => role === 'header' && !block.isAlt), ...offer].filter(
    ({ studied, block }) => studied && (isCatalogue || block.group === undefined || block.box),
  );
  // An auction's clock is how the sale works.
  const isAuctionTime = (passage: Passage) =>
    passage.is.countdown + passage.is.deadline > 0.5 &&
    offer.some(({ is, place }) => is.auction > 0.7 && Math.abs(place - passage.place) <= NEAR_BIDS);
  const durations = shown.filter(({ text }) => ENDS_IN_DURATION.test(text));
  const isTrack = (passage: Passage) =>
    durations.includes(passage) &&
    durations.filter(({ place }) => Math.abs(place - passage.place) <= 2).length >= 3;
  const said = shown.filter((passage) => !isAuctionTime(passage) && !isTrack(passage));
  const countdown = findCountdown(said, scene);

  const kindOf = ({ is }: Pick<Passage, 'is'>) =>
    best([...KINDS], (kind) => is[kind] + (kind === 'deadline' ? is.countdown : 0), 0)!;
  const notes = said
    .filter((passage) => !countdown?.includes(passage))
    .flatMap((passage) => {
      const parts = clauses.filter(
        (clause) => clause.passages[0] === passage && urgencyOf(clause) > Math.max(0.9, bar),
      );
      const isMixed = new Set(parts.map(kindOf)).size > 1;
      if (isMixed)
        return parts.map((part) => ({
          kind: kindOf(part),
          chance: urgencyOf(part),
          cited: { quote: part.text, block: passage.block },
        }));
      // A plain clause can get lost in a long sentence, so each has a say.
      const chance = parts[0] ? (urgencyOf(passage) + 2 * urgencyOf(parts[0])) / 3 : urgencyOf(passage);
      // The words that lead into a timer say little without one.
      const doubt = TIMER.test(passage.text) ? 0 : 0.1 * passage.is.countdown;
      return chance - doubt > Math.max(SURE, bar)
        ? [{ kind: kindOf(parts[0] ?? passage), chance, cited: citing(passage) }]
        : [];
    });
  const distinct = KINDS.filter((kind) => !countdown || kind !== 'deadline').flatMap(
    (kind) =>
      best(
        notes.filter((note) => note.kind === kind),
        ({ chance }) => chance,
        0,
      )?.cited ?? [],
  );

  const severity = !retailer && (countdown || distinct.length > 1) ? 'medium' : 'low';
  return [...(countdown ? [citing(countdown[0]!, countdown[1])] : []), ...distinct].map((cited) => ({
    category: 'pressure_tactic',
    severity,
    ...cited,
    summaryKey: 'pressure',
  }));
}
