import { APP_STORE, FIGURES, GOOGLE_PLAY, type LegalWording } from './wording.ts';

export const en: LegalWording = {
  terms: {
    title: 'Terms of use',
    body: `<h2>An opinion, not a guarantee</h2>
<p>Trust Check uses AI to give a second opinion on what a listing shows. It can be wrong. It does not research or
certify sellers and promises no outcome. Whether to buy is your decision.</p>
<h2>Fair use</h2>
<p>Send only links and images that you may share, and do not try to get round the limits or disrupt the service.</p>
<h2>Free checks and the subscription</h2>
<p>You get ${FIGURES.free} free check a week, counted from Monday 00:00 UTC. A check counts only when it gives a
verdict. A subscription covers up to ${FIGURES.checks} checks in any ${FIGURES.days} days.</p>
<p>The store shows the price and billing period before you confirm, and nothing is charged without that step. A
subscription renews automatically until you cancel it in the store, which also handles refunds.</p>`,
  },
  privacy: {
    title: 'Privacy',
    body: `<h2>What we keep</h2>
<ul>
<li>A random identifier, and your e-mail address if you sign in.</li>
<li>Your checks until you delete them: the link, the verdict and the words quoted from the listing.</li>
<li>All the text that we read from a listing or screenshot, for about an hour after the verdict, so that you can add a
screenshot to that check.</li>
<li>Which weeks’ free checks you have used.</li>
<li>Your subscription’s state and the store’s reference to it. We never see payment details.</li>
<li>To limit abuse, a digest of your network address for about an hour after you sign up or ask for an e-mail.</li>
</ul>
<h2>What we do not keep</h2>
<p>Screenshots and photos are read in memory and never stored. There is no advertising or tracking.</p>
<h2>Who else receives data</h2>
<p>Our server requests the link that you check, so the shop sees our address and not yours. The AI runs on our own
servers. Our mail provider delivers sign-in e-mails. The app stores receive a random billing identifier.</p>`,
    deletion: 'Deleting your data',
  },
  deletion: {
    title: 'Delete your account',
    inApp: 'In the Trust Check app, open Settings and choose Delete account.',
    withoutApp:
      'Without the app, enter your account’s e-mail address here. We send you a sign-in code to confirm with.',
    byMail: (address) => `You can also ask us to delete it: write to ${address} from your account’s address.`,
    removes: `Deleting your account removes your checks, quota, e-mail address and identifier from the service at once.
For a year we keep a digest of each session’s key, with no link to you, to tell your other devices. If you subscribed,
we keep the store’s reference to the subscription, its state and its count of recent checks, with no link to you, so
that it can be restored.`,
    traces: {
      embedded:
        'Traces in the database’s files are cleared within minutes, and those in backups when these expire.',
      postgres: 'Traces can remain in the database’s files and in backups until these are overwritten.',
    },
    billingGoesOn: `Deleting your account or the app does not cancel a subscription. Cancel it in the ${APP_STORE} or on ${GOOGLE_PLAY}.`,
  },
  form: {
    email: 'E-mail address',
    send: 'Send me a code',
    code: 'Code from the e-mail',
    confirm: 'Delete my account for good',
    done: 'Done. There is no account with this address any more.',
    badAddress: 'Mail cannot be sent to this address. Check it for typing mistakes.',
    wrongCode: 'This code is wrong. Check it and try again.',
    spentCode: 'This code no longer works. Ask for a new one.',
    tooOften: 'That was too many tries. Try again later.',
    failed: 'That did not work. Try again in a moment.',
  },
  contact: {
    title: 'Contact',
    runBy: (name) => `This service is run by ${name}.`,
    writeTo: (address) => `Write to ${address}.`,
  },
};
