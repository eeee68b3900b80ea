import { parseArgs } from 'node:util';
import { SetupError } from '#engine';
import { checkBatch } from './batch.ts';
import { explainingSetup } from './setup.ts';
import { checkOne } from './single.ts';

const USAGE = `Usage:
  trust-check INPUT [--json] [--url ADDRESS]   check a link, an image or a saved page
  trust-check --batch FILE                     check one job per JSON line: {id, page, url} or {id, image}
  trust-check serve                            start the API

  --json   print JSON
  --url    the address that a saved page came from`;

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        json: { type: 'boolean' },
        url: { type: 'string' },
        batch: { type: 'string' },
        help: { type: 'boolean', short: 'h' },
      },
    });
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function run(): Promise<void> {
  const { values, positionals } = readArguments();
  // A shared sentence arrives as several arguments when it is pasted without quotes.
  const input = positionals.join(' ');
  if (values.help) return console.log(USAGE);
  if (values.batch) return checkBatch(values.batch);
  if (input === 'serve') return (await import('../server/src/index.ts')).serve(process.env);
  if (!input) throw new SetupError(USAGE);
  if (!(await checkOne(input, values))) process.exitCode = 1;
}

await explainingSetup(run);
