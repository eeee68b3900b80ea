import { readdirSync, readFileSync } from 'node:fs';
import { readRows } from '../src/lexicon/data-file.ts';
import { type Label, OUTPUTS, type Question } from '../src/model/labels.ts';
import { amountInput } from '../src/model/model-input.ts';

export interface Example {
  text: string;
  language: string;
  /** The answer to each question that the example teaches; null is "none of its labels". */
  answers: Partial<Record<Question, Label | null>>;
}

/** Topics whose lines were labelled for some questions only. */
const NARROW_TOPICS: Record<string, Question[]> = {
  amount: ['amount'],
  only: ['payment'],
  terms: ['payment', 'price'],
};

/** Reads a file named `<topic>.<language>.tsv`, as the README describes it. */
export function readExamples(file: URL): Example[] {
  const [topic, language = ''] = file.pathname.split('/').at(-1)!.split('.');
  const isAmount = topic === 'amount';
  const narrow = NARROW_TOPICS[topic!];
  const taught = OUTPUTS.filter(({ question }) =>
    narrow ? narrow.includes(question) : question !== 'amount',
  );
  return readRows(file).map(([labelList = '', text]) => {
    const given = labelList === '-' ? [] : labelList.split(',');
    const answers = taught.map(({ question, labels }) => [
      question,
      labels.find((label) => given.includes(label)) ?? null,
    ]);
    if (!text || answers.filter(([, label]) => label).length !== given.length) {
      throw new Error(`${file.pathname}: cannot read the line "${labelList}\t${text}"`);
    }
    return { text: isAmount ? amountInput(text) : text, language, answers: Object.fromEntries(answers) };
  });
}

export function ownExamples(): Example[] {
  const folder = new URL('../corpus/train/passages/', import.meta.url);
  return readdirSync(folder)
    .sort()
    .flatMap((name) => readExamples(new URL(name, folder)));
}

const DARK_PATTERN_LABELS = new Map<string | null, Label | null>([
  ['Countdown Timer', 'countdown'],
  ['Limited-time Message', 'deadline'],
  ['Low-stock Message', 'low_stock'],
  ['High-demand Message', 'in_demand'],
  ['Activity Notification', 'in_demand'],
  [null, null],
]);

/** Strings from real shops, as JSON lines of `{text, type}` with the types of Mathur et al. */
export function darkPatternExamples(path: string): Example[] {
  const rows = readFileSync(path, 'utf8').trim().split('\n');
  return rows.flatMap((row) => {
    const { text, type } = JSON.parse(row) as { text: string; type: string | null };
    const pressure = DARK_PATTERN_LABELS.get(type);
    return pressure === undefined ? [] : [{ text, language: 'en', answers: { pressure, payment: null } }];
  });
}
