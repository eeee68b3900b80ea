import type { Language } from '#contract';
import type { Settings } from '../settings.ts';
import { deletionForm } from './deletion-form.ts';
import { escapeHtml, type Page } from './layout.ts';
import { de } from './wording/de.ts';
import { en } from './wording/en.ts';
import { es } from './wording/es.ts';
import { fr } from './wording/fr.ts';
import type { LegalWording } from './wording/wording.ts';

const WORDING: Record<Language, LegalWording> = { en, es, de, fr };

const paragraphs = (...texts: (string | undefined)[]) =>
  texts.flatMap((text) => (text ? `<p>${text}</p>` : [])).join('\n');

const mailLink = (address: string) => `<a href="mailto:${escapeHtml(address)}">${escapeHtml(address)}</a>`;

function contact({ contact }: LegalWording, { OPERATOR_NAME, SUPPORT_EMAIL }: Settings): string {
  const lines = paragraphs(
    OPERATOR_NAME && contact.runBy(escapeHtml(OPERATOR_NAME)),
    SUPPORT_EMAIL && contact.writeTo(mailLink(SUPPORT_EMAIL)),
  );
  return lines && `<h2>${contact.title}</h2>\n${lines}`;
}

const whatDeletionDoes = ({ deletion }: LegalWording, { DATABASE_URL }: Settings) =>
  paragraphs(deletion.removes, deletion.traces[DATABASE_URL ? 'postgres' : 'embedded']);

function terms(language: Language, settings: Settings): Page {
  const words = WORDING[language];
  const parts = [words.terms.body, paragraphs(words.deletion.billingGoesOn), contact(words, settings)];
  return { language, title: words.terms.title, body: parts.join('\n') };
}

function privacy(language: Language, settings: Settings): Page {
  const words = WORDING[language];
  const parts = [
    words.privacy.body,
    `<h2>${words.privacy.deletion}</h2>`,
    whatDeletionDoes(words, settings),
    paragraphs(`<a href="delete-account?lang=${language}">${words.deletion.title}</a>`),
    contact(words, settings),
  ];
  return { language, title: words.privacy.title, body: parts.join('\n') };
}

function deleteAccount(language: Language, settings: Settings): Page {
  const { SMTP_URL, MAIL_DIR, SUPPORT_EMAIL } = settings;
  const words = WORDING[language];
  const { title, inApp, withoutApp, byMail, billingGoesOn } = words.deletion;
  const form = SMTP_URL || MAIL_DIR ? deletionForm(words.form) : undefined;
  const parts = [
    paragraphs(billingGoesOn, inApp, form && withoutApp),
    form?.markup ?? '',
    paragraphs(SUPPORT_EMAIL && byMail(mailLink(SUPPORT_EMAIL))),
    whatDeletionDoes(words, settings),
  ];
  return { language, title, body: parts.join('\n'), script: form?.script };
}

export const LEGAL_PAGES = { terms, privacy, 'delete-account': deleteAccount };
