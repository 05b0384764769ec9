import type { Request } from 'express';
import type { FileReply } from '../../http/route.js';
import { languageSchema, type Language } from '../../i18n/language.js';
import { html, type Html } from './html.js';

export interface WebPage {
  language: Language;
  /** The heading, and the title of a link preview. */
  title: string;
  description: string;
  /** Shown above the heading and in a link preview. */
  imageUrl?: string;
  /** Follows the description. page.css styles forms, `.button`, `.code`, `.notice` and `.error`. */
  content?: Html;
  status?: number;
  retryAfterSeconds?: number;
}

export function getPageLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...languageSchema.options));
}

export function createPageReply({
  language,
  title,
  description,
  imageUrl,
  content,
  status,
  retryAfterSeconds,
}: WebPage): FileReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Vestige</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Vestige" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" /><meta name="twitter:card" content="summary_large_image" />`}
        <link rel="icon" href="/pages/logo.svg" />
        <link rel="stylesheet" href="/pages/page.css" />
      </head>
      <body>
        <header><img src="/pages/logo.svg" alt="" />Vestige</header>
        <main>
          ${imageUrl && html`<img class="photo" src="${imageUrl}" alt="" />`}
          <h1>${title}</h1>
          <p>${description}</p>
          ${content}
        </main>
      </body>
    </html>`;
  const headers = {
    'Content-Language': language,
    ...(retryAfterSeconds && { 'Retry-After': String(retryAfterSeconds) }),
  };
  return { body: page.markup, status, headers };
}
