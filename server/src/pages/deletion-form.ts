import type { LegalWording } from './wording/wording.ts';

/** Signs in and deletes through the API, as the app does. The session lives only in this page. */
const script = (words: LegalWording['form']) => `
const words = ${JSON.stringify(words)};
const [ask, prove] = document.forms;
const notice = document.querySelector('[role=status]');
let token, accountToken;

async function call(method, path, bearer, body) {
  const headers = { authorization: 'Bearer ' + bearer, 'content-type': 'application/json' };
  const answer = await fetch('..' + path, { method, headers, body: body && JSON.stringify(body) });
  if (!answer.ok) throw await answer.json();
  return answer.status === 200 && answer.json();
}

function onSubmit(form, work) {
  form.onsubmit = async (event) => {
    event.preventDefault();
    const button = form.querySelector('button');
    [button.disabled, notice.textContent] = [true, ''];
    await work().catch(({ code, reason }) => {
      const causes = { invalid_request: 'badAddress', invalid_code: 'wrongCode', rate_limited: 'tooOften' };
      notice.textContent = words[reason === 'code_spent' ? 'spentCode' : (causes[code] ?? 'failed')];
    });
    button.disabled = false;
  };
}

onSubmit(ask, async () => {
  if (accountToken) token = accountToken = undefined;
  token ??= (await call('POST', '/auth/anonymous')).token;
  await call('POST', '/auth/magic-link', token, { email: ask.email.value, language: document.documentElement.lang });
  prove.hidden = false;
  prove.code.focus();
});

onSubmit(prove, async () => {
  accountToken ??= (await call('POST', '/auth/verify', token, { code: prove.code.value })).token;
  await call('DELETE', '/account', accountToken).catch((problem) => {
    if (problem.reason !== 'account_deleted') throw problem;
  });
  ask.hidden = prove.hidden = true;
  notice.textContent = words.done;
});`;

export const deletionForm = (words: LegalWording['form']) => ({
  script: script(words),
  // Not `type="email"`, which refuses international addresses.
  markup: `<form>
<label>${words.email}<input name="email" inputmode="email" autocomplete="email" autocapitalize="none" required></label>
<button class="button">${words.send}</button>
</form>
<form hidden>
<label>${words.code}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
<button class="button danger">${words.confirm}</button>
</form>
<p role="status"></p>`,
});
