import { type Assessment, type CitedFlag, type EvidenceBox, FlagCategory, Problem } from '#contract';
import type { Checker } from '../../src/checker.ts';
import { wordsIn } from '../../src/features/quotes.ts';
import { findPrices, parseAmount } from '../../src/lexicon/prices.ts';
import { sourceOf } from '../../src/read/link/index.ts';
import type { Labels, TestCase } from './cases.ts';

/** How one case went. Whatever the case has no label for is left out. */
export interface Result {
  labels: Labels;
  /** Of visible text. */
  characters: number;
  got: string;
  isRight: boolean;
  flags: CitedFlag[];
  found: string[];
  missed: string[];
  extra: string[];
  /** For each category that was rightly flagged, whether a flag of it quotes a labelled place. */
  onMark: boolean[];
  item?: 'right' | 'wrong' | 'none';
  price?: 'right' | 'wrong' | 'none';
}

/** Whether half of the shorter text's words stand in the other. */
function sharesWords(a: string, b: string): boolean {
  const [shorter, longer] = [a, b].map((text) => new Set(wordsIn(text))).sort((x, y) => x.size - y.size);
  return [...shorter!].filter((word) => longer!.has(word)).length >= shorter!.size / 2;
}

const boxesOverlap = (a: EvidenceBox, b: EvidenceBox) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

function quotesMarks(flags: CitedFlag[], { evidence = [] }: Labels, category: string): boolean[] {
  const marks = evidence.filter((mark) => mark.category === category);
  const meets = ({ evidenceText, evidenceBox }: CitedFlag) =>
    marks.some(({ box, text = '' }) =>
      box ? evidenceBox && boxesOverlap(box, evidenceBox) : sharesWords(text, evidenceText),
    );
  return marks.length > 0 ? [flags.some((flag) => flag.category === category && meets(flag))] : [];
}

function compare(
  labels: Labels,
  got: string,
  { flags, seen }: Pick<Assessment, 'flags' | 'seen'>,
): Omit<Result, 'characters'> {
  const { verdict, flags: wanted = [], tolerated = [], scored = FlagCategory.options, item, price } = labels;
  const raised = scored.filter((category) => flags.some((flag) => flag.category === category));
  const found = wanted.filter((category) => raised.includes(category));
  function seenAs(kind: string, isRight: (text: string) => boolean) {
    const text = seen.find((entry) => entry.kind === kind)?.text;
    return text === undefined ? 'none' : isRight(text) ? 'right' : 'wrong';
  }
  return {
    labels,
    got,
    isRight: [verdict].flat().includes(got),
    flags,
    found,
    missed: wanted.filter((category) => !found.includes(category)),
    extra: raised.filter((category) => !wanted.includes(category) && !tolerated.includes(category)),
    onMark: found.flatMap((category) => quotesMarks(flags, labels, category)),
    item: item ? seenAs('item', (text) => sharesWords(text, item)) : undefined,
    price: price
      ? seenAs('price', (text) => (findPrices(text)[0]?.amount ?? parseAmount(text)) === Number(price))
      : undefined,
  };
}

export async function resultsOf(cases: TestCase[], checker: Pick<Checker, 'check'>): Promise<Result[]> {
  const results: Result[] = [];
  for (const { bytes, ...labels } of cases) {
    try {
      const { assessment, listing } = await checker.check(
        sourceOf(await bytes(), { url: labels.url ?? null }),
      );
      const characters = listing.blocks.reduce((sum, { text }) => sum + text.length, 0);
      results.push({ ...compare(labels, assessment.verdict, assessment), characters });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      results.push({ ...compare(labels, error.body.code, { flags: [], seen: [] }), characters: 0 });
    }
  }
  return results;
}
