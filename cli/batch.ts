import { z } from 'zod';
import { Problem } from '#contract';
import { type Checker, engineSettings, parseSettings, SetupError, type Source } from '#engine';
import { openLocalChecker } from './checker.ts';
import { readBytes } from './files.ts';
import { picturesSource, savedSource } from './inputs.ts';
import { print, printable, printableJson } from './terminal.ts';

const Job = z.union([
  z.object({ page: z.string(), url: z.string().nullish() }),
  z.object({ image: z.union([z.string(), z.array(z.string())]) }),
]);

export async function checkBatch(path: string): Promise<void> {
  const bytes = await readBytes(path).catch((problem: Problem) => {
    throw new SetupError(printable(problem.message));
  });
  const checker = await openLocalChecker(parseSettings(engineSettings, process.env));
  for (const line of new TextDecoder().decode(bytes).split('\n')) {
    if (line.trim()) await print(printableJson(await answer(line, checker)));
  }
}

async function answer(line: string, checker: Checker): Promise<object> {
  const started = performance.now();
  const elapsed = () => Math.round(performance.now() - started);
  let id: unknown = null;
  try {
    const job = parseLine(line);
    id = job?.id ?? null;
    return { id, ...(await checker.assess(await sourceFor(job))), ms: elapsed() };
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const { code, ...details } =
      error instanceof Problem ? error.body : { code: 'internal', message: String(error) };
    return { id, errorCode: code, ...details, ms: elapsed() };
  }
}

function parseLine(line: string): { id?: unknown } | null {
  try {
    return JSON.parse(line);
  } catch {
    throw new Problem('invalid_request', 'The line is not JSON.');
  }
}

async function sourceFor(value: unknown): Promise<Source> {
  const job = Job.safeParse(value).data;
  if (!job) throw new Problem('invalid_request', 'A job is {id, page, url} or {id, image}.');
  if ('page' in job) return savedSource(job.page, job.url);
  return picturesSource([job.image].flat());
}
