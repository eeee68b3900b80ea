import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { SetupError } from '#engine';
import { checkBatch } from './batch.ts';
import { explainingSetup } from './setup.ts';
import { checkOne } from './single.ts';

const USAGE = `Usage:
  trust-check INPUT [--json] [--url ADDRESS]   check a link, an image or a saved page
  trust-check IMAGE IMAGE...                   check up to five parts of one long capture, top first
  trust-check --batch FILE                     check one job per JSON line: {id, page, url} or {id, image}
  trust-check serve                            start the API

  --json   print JSON
  --url    the address that a saved page came from

The exit code is 0 for any verdict, 1 if the input could not be checked, and 2 for a wrong call or set-up.
A batch reports each job's error on its line. Its paths start from the current folder.`;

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

/** npm runs a script in the package's root, wherever it was called. Another package's scripts expect just that. */
function returnToCallersFolder(): void {
  const { INIT_CWD, npm_lifecycle_event: script, npm_package_json: manifest } = process.env;
  const isOurScript = script === 'check' && manifest === join(import.meta.dirname, '../package.json');
  if (isOurScript && INIT_CWD) process.chdir(INIT_CWD);
}

async function run(): Promise<void> {
  const { values, positionals } = readArguments();
  const input = positionals.join(' ');
  if (values.help) return console.log(USAGE);
  if (values.batch ? input || values.url : !input) throw new SetupError(USAGE);
  returnToCallersFolder();
  if (values.batch) return checkBatch(values.batch);
  if (input === 'serve') return (await import('../server/src/index.ts')).serve(process.env);
  if (!(await checkOne(positionals, values))) process.exitCode = 1;
}

await explainingSetup(run);
