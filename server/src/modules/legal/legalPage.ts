import type { Config } from '../../config.js';
import type { FileReply } from '../../http/route.js';
import type { Language } from '../../i18n/language.js';
import { listTextKeys, translateText } from '../../i18n/translateText.js';
import { DELETION_PATH } from '../account/deletionPages.js';
import { html } from '../pages/html.js';
import { createPageReply } from '../pages/page.js';

export const LEGAL_DOCUMENTS = ['terms', 'privacy', 'contact'] as const;

/** The text is the app's: `npm run generate:api` copies its legal.json files to locales/. */
export function createLegalPage(
  { SUPPORT_EMAIL }: Config,
  language: Language,
  document: (typeof LEGAL_DOCUMENTS)[number],
): FileReply {
  const getText = (key: string): string => translateText(language, `legal:${key}`);
  const sections = listTextKeys(`legal:${document}.sections`).map(
    id =>
      html`<section id="${id}">
        <h2>${getText(`${document}.sections.${id}.title`)}</h2>
        <p>${getText(`${document}.sections.${id}.body`)}</p>
      </section>`,
  );
  return createPageReply({
    language,
    title: getText(`${document}.title`),
    description: getText(`${document}.summary`),
    content: html`${sections}
      ${SUPPORT_EMAIL && html`<a class="button" href="mailto:${SUPPORT_EMAIL}">${SUPPORT_EMAIL}</a>`}
      <nav>
        ${LEGAL_DOCUMENTS.map(name => html`<a href="/legal/${name}">${getText(`${name}.shortTitle`)}</a>`)}
        <a href="${DELETION_PATH}">${translateText(language, 'account:email.title')}</a>
      </nav>`,
  });
}
