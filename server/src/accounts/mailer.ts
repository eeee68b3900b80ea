import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { Problem } from '#contract';
import { SetupError } from '#engine';
import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';

const SMTP_PATIENCE_MS = 8000;

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<void>;

export async function openMailer(settings: Settings, log: Logger): Promise<Mailer | undefined> {
  if (settings.SMTP_URL) {
    if (!settings.PUBLIC_URL)
      log.warn('PUBLIC_URL is unset, so sign-in links will name the listening address');
    return smtpMailer(settings.SMTP_URL, settings.MAIL_FROM ?? defaultSender(settings), log);
  }
  if (settings.MAIL_DIR) return folderMailer(settings.MAIL_DIR);
  log.warn('neither SMTP_URL nor MAIL_DIR is set, so e-mail sign-in is off');
  return undefined;
}

function defaultSender({ PUBLIC_URL = 'http://localhost' }: Settings): string {
  const { hostname } = new URL(PUBLIC_URL);
  return `no-reply@${isIP(hostname) || hostname.startsWith('[') ? 'localhost' : hostname}`;
}

function smtpMailer(url: string, sender: string, log: Logger): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_PATIENCE_MS,
    greetingTimeout: SMTP_PATIENCE_MS,
    socketTimeout: SMTP_PATIENCE_MS,
  });
  return async (mail) => {
    try {
      await transport.sendMail({ from: { name: 'Trust Check', address: sender }, ...mail });
    } catch (err) {
      const { responseCode, command } = err as { responseCode?: number; command?: string };
      log.error({ err, responseCode }, 'mail was not sent');
      throw command === 'RCPT TO' && responseCode && responseCode >= 500
        ? new Problem('invalid_request', 'Mail to this address was refused. Check it for typing mistakes.')
        : new Problem('busy', 'The e-mail could not be sent. Try again shortly.', { retryAfterSeconds: 30 });
    }
  };
}

/** Writes plain text with no transfer encoding, so that the link can be copied as it stands. */
async function folderMailer(folder: string): Promise<Mailer> {
  const makeFolder = () => mkdir(folder, { recursive: true, mode: 0o700 });
  await makeFolder().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`MAIL_DIR: ${folder} cannot be written (${error.code}).`);
  });
  return async ({ to, subject, text }) => {
    await makeFolder();
    const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}.txt`;
    await writeFile(join(folder, name), `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
  };
}
