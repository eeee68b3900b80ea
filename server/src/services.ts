import type { LookupFunction } from 'node:net';
import type { Mailer } from './accounts/mailer.ts';
import type { StoreGateways } from './billing/gateway.ts';
import type { Db } from './db/database.ts';
import type { Logger } from './log.ts';
import type { Settings } from './settings.ts';
import type { WorkerPool } from './workers/pool.ts';

/** What the routes work with; made once for each server. */
export interface Services {
  settings: Settings;
  db: Db;
  /** To be called after a user's data is deleted. */
  clearTraces: () => void;
  log: Logger;
  workers: WorkerPool;
  /** Absent when the operator has set up no mail. */
  mailer: Mailer | undefined;
  stores: StoreGateways;
  now: () => Date;
  lookup: LookupFunction | undefined;
}
