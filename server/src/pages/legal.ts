import { FAIR_USE_CHECKS, FAIR_USE_DAYS, FREE_CHECKS_PER_WEEK } from '#contract';
import type { Settings } from '../settings.ts';
import { escapeHtml, type Page } from './layout.ts';

const STORE_BILLING_GOES_ON = `<p>Deleting your account or the app does not cancel a subscription. Cancel it in the
<a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
<a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>`;

const WHAT_DELETION_LEAVES = `<p>Deleting your account at once removes your checks, quota, sessions, e-mail address
and identifier. If you subscribed, we keep the store’s reference to the subscription, its state and its count of
recent checks, with no link to you, so that it can be restored.</p>`;

const mailLink = (address: string) => `<a href="mailto:${escapeHtml(address)}">${escapeHtml(address)}</a>`;

function contact({ OPERATOR_NAME, SUPPORT_EMAIL }: Settings): string {
  const lines = [
    OPERATOR_NAME && `<p>This service is run by ${escapeHtml(OPERATOR_NAME)}.</p>`,
    SUPPORT_EMAIL && `<p>Write to ${mailLink(SUPPORT_EMAIL)}.</p>`,
  ].filter(Boolean);
  return lines.length > 0 ? `<h2>Contact</h2>\n${lines.join('\n')}` : '';
}

const terms = (settings: Settings): Page => ({
  title: 'Terms of use',
  body: `<h2>An opinion, not a guarantee</h2>
<p>Trust Check uses AI to give a second opinion on what a listing shows. It can be wrong. It does not research or
certify sellers and promises no outcome. Whether to buy is your decision.</p>
<h2>Free checks and the subscription</h2>
<p>You get ${FREE_CHECKS_PER_WEEK} free check a week, counted from Monday 00:00 UTC. A check counts only when it
gives a verdict. A subscription covers up to ${FAIR_USE_CHECKS} checks in any ${FAIR_USE_DAYS} days.</p>
<p>The store shows the price and billing period before you confirm, and nothing is charged without that step. A
subscription renews automatically until you cancel it in the store, which also handles refunds.</p>
${STORE_BILLING_GOES_ON}
<h2>Fair use</h2>
<p>Send only links and images that you may share, and do not try to get round the limits or disrupt the service.</p>
${contact(settings)}`,
});

const privacy = (settings: Settings): Page => ({
  title: 'Privacy',
  body: `<h2>What we keep</h2>
<ul>
<li>A random identifier, and your e-mail address if you sign in.</li>
<li>Your checks until you delete them: the link, the verdict and the words quoted as evidence.</li>
<li>Which weeks’ free checks you have used.</li>
<li>Your subscription’s state and the store’s reference to it. We never see payment details.</li>
<li>To limit abuse, a digest of your network address for about an hour after you sign up or ask for an e-mail.</li>
</ul>
<h2>What we do not keep</h2>
<p>Screenshots and fetched pages are read in memory and discarded. There is no advertising or tracking.</p>
<h2>Who else receives data</h2>
<p>Our server requests the link that you check, so the shop sees our address and not yours. The AI runs on our own
servers. Our mail provider delivers sign-in e-mails. The app stores receive a random billing identifier.</p>
<h2>Deleting your data</h2>
${WHAT_DELETION_LEAVES}
<p><a href="delete-account">How to delete your account</a></p>
${contact(settings)}`,
});

const deleteAccount = (settings: Settings): Page => ({
  title: 'Delete your account',
  body: `<p>In the Trust Check app, open Settings and choose Delete account.</p>
${settings.WEB_DIR ? '<p>Without the app, <a href="/settings">open Settings in this browser</a>, sign in with your e-mail address and choose Delete account.</p>' : ''}
${settings.SUPPORT_EMAIL ? `<p>You can also ask us to delete it: write to ${mailLink(settings.SUPPORT_EMAIL)} from your account’s address.</p>` : ''}
${WHAT_DELETION_LEAVES}
${STORE_BILLING_GOES_ON}`,
});

export const LEGAL_PAGES = { terms, privacy, 'delete-account': deleteAccount };
