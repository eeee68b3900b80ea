import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { isIP, Socket } from 'node:net';
import { join } from 'node:path';
import { Problem } from '#contract';
import { SetupError } from '#engine';
import { untilAborted } from '../abort.ts';
import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';
import { addressRefused } from './address.ts';

/** For the whole exchange, and shorter than the app's own wait for an answer. */
const MAX_SEND_MS = 8000;

const mailFailed = () =>
  new Problem('busy', 'The e-mail could not be sent. Try again shortly.', {
    reason: 'mail_failed',
    retryAfterSeconds: 30,
  });
const mailSlow = () =>
  new Problem('busy', 'The mail server is slow. If the e-mail arrives, its code will work.', {
    reason: 'mail_slow',
    retryAfterSeconds: 30,
  });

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
  return async (mail) => {
    const { createTransport } = await import('nodemailer');
    // Nodemailer limits only each step, and cannot end a send unless the socket is ours.
    const socket = new Socket();
    const deadline = AbortSignal.timeout(MAX_SEND_MS);
    const sending = createTransport({ url, socket }).sendMail({
      from: { name: 'Trust Check', address: sender },
      ...mail,
    });
    try {
      await untilAborted(sending, deadline);
    } catch (err) {
      socket.destroy();
      const { responseCode = 0, command } = err as { responseCode?: number; command?: string };
      log.error({ err, responseCode }, 'mail was not sent');
      if (command === 'RCPT TO' && responseCode >= 500) throw addressRefused();
      throw deadline.aborted ? mailSlow() : mailFailed();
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
