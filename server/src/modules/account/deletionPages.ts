import type { FileReply } from '../../http/route.js';
import type { Language } from '../../i18n/language.js';
import { translateText } from '../../i18n/translateText.js';
import { html, type Html } from '../pages/html.js';
import { createPageReply } from '../pages/page.js';

export const DELETION_PATH = '/account/delete';
export const DELETION_CODE_PATH = `${DELETION_PATH}/code`;

export interface FormState {
  language: Language;
  email?: string;
  problem?: {
    key: 'email' | 'code' | 'rateLimited' | 'mailUnavailable';
    status: number;
    retryAfterSeconds?: number;
  };
}

function renderProblem({ language, problem }: FormState): Html | undefined {
  return (
    problem &&
    html`<p class="error" role="alert">${translateText(language, `account:problems.${problem.key}`)}</p>`
  );
}

export function createEmailPage(state: FormState): FileReply {
  const { language, email, problem } = state;
  const getText = (key: string): string => translateText(language, `account:${key}`);
  return createPageReply({
    language,
    title: getText('email.title'),
    description: getText('email.description'),
    status: problem?.status,
    retryAfterSeconds: problem?.retryAfterSeconds,
    content: html`<p class="notice">${getText('subscriptionWarning')}</p>
      <form method="post" action="${DELETION_CODE_PATH}">
        <label for="email">${getText('email.label')}</label>
        <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
        ${renderProblem(state)}
        <button>${getText('email.submit')}</button>
      </form>`,
  });
}

export function createCodePage(state: FormState): FileReply {
  const { language, email = '', problem } = state;
  const getText = (key: string): string => translateText(language, `account:${key}`, { email });
  return createPageReply({
    language,
    title: getText('code.title'),
    description: getText('code.description'),
    status: problem?.status,
    retryAfterSeconds: problem?.retryAfterSeconds,
    content: html`<form method="post" action="${DELETION_PATH}">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${getText('code.label')}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        ${renderProblem(state)}
        <button>${getText('code.submit')}</button>
      </form>
      <a href="${DELETION_PATH}">${getText('code.restart')}</a>`,
  });
}

export function createResultPage(language: Language, isDeleted: boolean): FileReply {
  const getText = (key: string): string => translateText(language, `account:${key}`);
  const result = isDeleted ? 'deleted' : 'noAccount';
  return createPageReply({
    language,
    title: getText(`${result}.title`),
    description: getText(`${result}.description`),
    content: html`<p class="notice">${getText('subscriptionWarning')}</p>`,
  });
}
