// `npm start`: the app, the API and the example listings on loopback, with test billing and mail to a folder.
import { join } from 'node:path';
import { explainingSetup } from '../cli/setup.ts';
import { serve } from '../server/src/index.ts';
import { ROOT } from './commands.ts';
import { EXAMPLE_PAGES, serveExamples } from './examples.ts';
import { buildWebApp } from './web-app.ts';

await explainingSetup(async () => {
  const WEB_DIR = buildWebApp();
  const examples = await serveExamples();
  const env = {
    DATA_DIR: join(ROOT, '.data/database'),
    ...(!process.env.SMTP_URL && { MAIL_DIR: join(ROOT, '.data/mail') }),
    BILLING: 'test',
    LOG_LEVEL: 'warn',
    ...process.env,
    WEB_DIR,
    ALLOW_FETCH_HOSTS: `${process.env.ALLOW_FETCH_HOSTS ?? ''},${examples.url.host}`,
  };
  await serve(env);

  console.error('\nOpen it in a browser and paste one of these invented listings:');
  for (const page of EXAMPLE_PAGES) console.error(`  ${new URL(`${page}.html`, examples.url)}`);
  console.error(`or choose ${join(ROOT, 'examples/screenshot.png')}`);
  console.error('One check a week is free; after that, the paywall takes a test payment.');
  if (env.MAIL_DIR) console.error(`Sign-in mail is written to ${env.MAIL_DIR}`);
});
