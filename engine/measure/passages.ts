// Prints how well the heads label a file of passages: tsx engine/measure/passages.ts FILE.tsv [--mistakes]
import { pathToFileURL } from 'node:url';
import { openClassifier } from '../src/model/classifier.ts';
import { OUTPUTS } from '../src/model/labels.ts';
import { engineSettings, parseSettings } from '../src/settings.ts';
import { readExamples } from '../training/examples.ts';

const examples = readExamples(pathToFileURL(process.argv[2]!));
const classifier = await openClassifier(parseSettings(engineSettings, process.env), 2);

for (const depth of ['skim', 'study'] as const) {
  const scores = await classifier[depth](examples.map(({ text }) => text));
  const figures = OUTPUTS.flatMap(({ question, labels }) => {
    const rows = examples
      .map(({ text, answers }, i) => ({
        text,
        wanted: answers[question],
        got: labels.find((label) => scores[i]![label] > 0.5) ?? null,
      }))
      .filter(({ wanted }) => wanted !== undefined);
    const wrong = rows.filter(({ wanted, got }) => wanted !== got);
    if (depth === 'study' && process.argv.includes('--mistakes')) {
      for (const { text, wanted, got } of wrong) console.log(`${wanted} taken for ${got}: ${text}`);
    }
    const hits = rows.filter(({ wanted, got }) => wanted && wanted === got).length;
    const total = rows.filter(({ wanted }) => wanted).length + rows.filter(({ got }) => got).length;
    return total ? [`${question}=${((2 * hits) / total).toFixed(2)}`] : [];
  });
  console.log(`${depth} F1: ${figures.join(' ')}`);
}
