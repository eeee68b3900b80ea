import { openMailer } from './accounts/mailer.ts';
import { startRereading } from './billing/rereads.ts';
import { openStores } from './billing/stores.ts';
import { endLeases } from './checks/leases.ts';
import { openDatabase } from './db/database.ts';
import type { Services } from './services.ts';
import { startSweeping } from './sweep.ts';

/** Opens the stores, the mail and the database, and starts the chores that use them. */
export async function openServices(given: Pick<Services, 'settings' | 'log' | 'workers' | 'now' | 'lookup'>) {
  const { settings, log, now } = given;
  const stores = openStores(settings, now, log);
  const mailer = await openMailer(settings, log);
  const { db, clearTraces, close } = await openDatabase(settings, log);
  if (!settings.DATABASE_URL) await endLeases(db);

  const services: Services = { ...given, stores, mailer, db, clearTraces };
  const chores = [startSweeping(services), startRereading(services)];
  return { services, close: () => Promise.all(chores.map((stop) => stop())).then(close) };
}
