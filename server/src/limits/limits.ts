import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings.ts';
import type { RateLimit } from './rate-limit.ts';

const TOO_MUCH_MAIL = 'Too many sign-in e-mails were asked for. Try again later.';

/** One IPv6 customer holds a whole /64, so it counts as one client. */
function networkOf(address: string): string {
  // Some proxies append the client's port.
  const host = address.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(host)) return host;
  const parsed = ipaddr.process(host);
  return parsed
    .toByteArray()
    .slice(0, parsed.kind() === 'ipv6' ? 8 : 4)
    .join('.');
}

const hourlyForUser = (name: string, userId: string, max: number, message: string): RateLimit => ({
  name,
  subject: userId,
  userId,
  max,
  hours: 1,
  message,
});

export const limits = {
  signUps: (settings: Settings, clientAddress: string): RateLimit => ({
    name: 'sign-ups',
    subject: networkOf(clientAddress),
    max: settings.SIGNUPS_PER_HOUR,
    hours: 1,
    message: 'Too many new users from this network. Try again later.',
  }),

  refreshes: (userId: string) =>
    hourlyForUser('refreshes', userId, 30, 'The session was renewed too often. Try again later.'),

  failedChecks: (settings: Settings, userId: string) =>
    hourlyForUser(
      'failed checks',
      userId,
      settings.FAILED_CHECKS_PER_HOUR,
      'Too many checks failed or were cancelled in the last hour. Try again later.',
    ),

  mailFromUser: (userId: string) => hourlyForUser('mail from user', userId, 10, TOO_MUCH_MAIL),

  /** A network that may sign up many users may also sign them in. */
  mailFromClient: (settings: Settings, clientAddress: string): RateLimit => ({
    name: 'mail from client',
    subject: networkOf(clientAddress),
    max: Math.max(20, settings.SIGNUPS_PER_HOUR),
    hours: 1,
    message: TOO_MUCH_MAIL,
  }),

  mailToAddress: (email: string): RateLimit => ({
    name: 'mail to address',
    subject: email,
    max: 5,
    hours: 1,
    message: TOO_MUCH_MAIL,
  }),

  wrongCodes: (email: string): RateLimit => ({
    name: 'wrong codes',
    subject: email,
    max: 15,
    hours: 24,
    message: 'Too many wrong codes for this address. Open the link in the e-mail on this device instead.',
  }),

  receipts: (userId: string) =>
    hourlyForUser('receipts', userId, 120, 'Too many receipts were sent. Try again later.'),

  transfers: (subscriptionId: string): RateLimit => ({
    name: 'transfers',
    subject: subscriptionId,
    max: 3,
    hours: 24,
    message: 'This subscription was moved too often today. Sign in by e-mail to use it on several devices.',
  }),
};
