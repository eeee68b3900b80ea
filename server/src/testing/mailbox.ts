import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback.ts';

export const newAddress = () => `${randomUUID()}@example.com`;

export function secretsIn(text) {
  const [link, token] = /^\S+#token=(\w+)$/m.exec(text);
  return { link, token, code: /^\d{8}$/m.exec(text)[0] };
}

/** A real SMTP server on loopback. It refuses `unknown@` for good and `full@` for now. */
export async function openMailbox() {
  const received = [];
  const interludes = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      const responseCode = { unknown: 550, full: 452 }[address.split('@')[0]];
      done(responseCode && Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      received.push({
        ...mail,
        ...secretsIn(mail.text),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      await interludes.shift()?.();
      done();
    },
  });
  const port = await listenOnLoopback(smtp.server);
  return {
    url: `smtp://app:p%40ss@127.0.0.1:${port}`,
    received,
    lastTo: (address) => received.findLast(({ recipients }) => recipients.includes(address)),
    /** Runs `act` while the sender of the next mail waits for it to be accepted. */
    duringNextMail: (act) => interludes.push(act),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
