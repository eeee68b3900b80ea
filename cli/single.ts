import { existsSync } from 'node:fs';
import { Problem } from '#contract';
import { engineSettings, fetchLink, parseSettings } from '#engine';
import { linkIn, openLocalChecker, savedSource } from './inputs.ts';
import { printable, report } from './report.ts';

/** Prints the verdict, or why there is none, and tells whether there was one. */
export async function checkOne(input: string, options: { json?: boolean; url?: string }): Promise<boolean> {
  const settings = parseSettings(engineSettings, process.env);
  try {
    const source = existsSync(input)
      ? await savedSource(input, options.url)
      : await fetchLink(linkIn(input, `“${input}” is neither a file nor a valid link.`), {
          allowHosts: settings.ALLOW_FETCH_HOSTS,
        });
    const assessment = await (await openLocalChecker(settings)).assess(source);
    console.log(options.json ? JSON.stringify(assessment, null, 2) : report(assessment));
    return true;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    if (options.json) console.log(JSON.stringify({ errorCode: error.body.code, ...error.body }, null, 2));
    else console.error(printable(error.message));
    return false;
  }
}
