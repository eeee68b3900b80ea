import { startServer } from './server.ts';
import { readSettings } from './settings.ts';

/** Runs the server until SIGTERM or SIGINT, and resolves once it is ready. */
export async function serve(env: NodeJS.ProcessEnv): Promise<void> {
  const server = await startServer(readSettings(env));
  // Not `once`: npm and a terminal may both pass on one signal, and the second must not cut checks short.
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
  // Standard output is the log, which stays one JSON object a line.
  console.error(`Trust Check is ready at ${server.url}`);
}
