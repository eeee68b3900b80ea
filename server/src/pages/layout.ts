import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Language } from '#contract';

export interface Page {
  title: string;
  /** Markup; anything from outside goes through `escapeHtml` first. */
  body: string;
  language: Language;
  script?: string;
}

const STYLE = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
body { max-width: 40rem; margin: 0 auto; padding: 24px 16px 48px; overflow-wrap: break-word; }
h1 { line-height: 1.2; }
input, .button { display: block; box-sizing: border-box; width: 100%; padding: 12px; border-radius: 14px; font: inherit; }
input { margin-top: 4px; border: 1px solid gray; }
.button { margin: 16px 0; border: 0; background: #2563eb; color: #fff; font-weight: 600; text-align: center;
  text-decoration: none; }
.button:disabled { opacity: 0.6; }
.danger { background: #b91c1c; }
[role='status'] { font-weight: 600; }`;

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const allow = (inline: string) => `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;

export function sendPage(reply: FastifyReply, { title, body, language, script = '' }: Page): FastifyReply {
  const policy = `default-src 'none'; connect-src 'self'; form-action 'none'; style-src ${allow(STYLE)}; script-src ${allow(script)}`;
  return reply.type('text/html; charset=utf-8').header('content-security-policy', policy)
    .send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Trust Check</title>
<style>${STYLE}</style>
<main>
<h1>${title}</h1>
${body}
</main>
<script>${script}</script>
</html>
`);
}
