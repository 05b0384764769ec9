import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import { idSchema } from '../../http/schemas.js';
import type { Language } from '../../i18n/language.js';
import { translateText } from '../../i18n/translateText.js';
import { VISITOR } from '../auth/viewer.js';
import { html, type Html } from '../pages/html.js';
import type { WebPage } from '../pages/page.js';
import { getListedPlaces } from '../visibility/visibility.service.js';

const CODE_PATTERNS = { tour: /^[a-z\d]{6}$/i, invite: /^[a-z\d]{8}$/i };

type PageName = 'place' | 'locked' | 'removed' | 'tour' | 'invite' | 'invalid';

function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: Config, language: Language): Html {
  const renderLink = (url: string | undefined, key: string): Html =>
    html`${url && html`<a class="button" href="${url}">${translateText(language, key)}</a>`}`;
  return html`${renderLink(APP_STORE_URL, 'links:appStore')}${renderLink(PLAY_STORE_URL, 'links:playStore')}`;
}

function createLandingPage(config: Config, language: Language, name: PageName, detail?: Html): WebPage {
  const isMissing = name === 'removed' || name === 'invalid';
  return {
    language,
    title: translateText(language, `links:${name}.title`),
    description: translateText(language, `links:${name}.description`),
    imageUrl: `${config.PUBLIC_URL}/pages/preview.jpg`,
    status: isMissing ? 404 : 200,
    content: html`${detail} ${renderStoreLinks(config, language)}
      ${!isMissing && html`<p><small>${translateText(language, 'links:openInApp')}</small></p>`}
      <p class="notice">${translateText(language, 'links:safety')}</p>`,
  };
}

/** Always decides as for a visitor, because link previews are fetched and cached by other people's servers. */
export async function getPlacePage(context: Context, language: Language, placeId: string): Promise<WebPage> {
  const validId = idSchema.safeParse(placeId).data;
  const [place] = validId ? await getListedPlaces(context, VISITOR, [validId]) : [];
  if (!place || place.locked) {
    return createLandingPage(context.config, language, place ? 'locked' : 'removed');
  }
  const page = createLandingPage(context.config, language, 'place');
  return { ...page, title: place.name, imageUrl: place.cover?.url ?? page.imageUrl };
}

/** Does not look `code` up, so the page cannot be used to guess codes. */
export function getCodePage(
  config: Config,
  language: Language,
  name: 'tour' | 'invite',
  code: string,
): WebPage {
  return CODE_PATTERNS[name].test(code)
    ? createLandingPage(config, language, name, html`<p class="code">${code.toUpperCase()}</p>`)
    : createLandingPage(config, language, 'invalid');
}
