import { Problem } from '#contract';
import { engineSettings, parseSettings } from '#engine';
import { openLocalChecker } from './checker.ts';
import { sourceOfInput } from './inputs.ts';
import { report } from './report.ts';
import { print, printable, printableJson } from './terminal.ts';

/** Prints the verdict, or why there is none, and tells whether there was one. */
export async function checkOne(input: string[], options: { json?: boolean; url?: string }): Promise<boolean> {
  const settings = parseSettings(engineSettings, process.env);
  try {
    const source = await sourceOfInput(input, options.url, settings);
    const assessment = await (await openLocalChecker(settings, source.kind)).assess(source);
    const inColour = process.stdout.isTTY && process.stdout.hasColors();
    await print(options.json ? printableJson(assessment, 2) : report(assessment, inColour));
    return true;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    if (options.json) await print(printableJson({ errorCode: error.body.code, ...error.body }, 2));
    else console.error(printable(error.message));
    return false;
  }
}
