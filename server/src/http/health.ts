import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Problem } from '#contract';
import type { Services } from '../services.ts';
import { type Api, answers, OPEN_TO_ALL } from './api.ts';

const Health = z.object({ status: z.literal('ok') });

export function healthRoute(api: Api, { db, workers }: Services): void {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the database and the models are ready',
        ...OPEN_TO_ALL,
        response: answers(Health),
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      if (!workers.isReady) throw new Problem('busy', 'The models are loading.', { retryAfterSeconds: 5 });
      return { status: 'ok' } as const;
    },
  );
}
