import type { PushMessage } from '../../adapters/apns.js';
import type { Language } from '../../i18n/language.js';
import { translateText } from '../../i18n/translateText.js';
import type { Notification } from '../notifications/notifications.schemas.js';

export function getPushText(
  language: Language,
  notification: Notification,
): Pick<PushMessage, 'title' | 'body'> {
  const { type, submissionType, actor, place, tourTitle, replyExcerpt } = notification;
  const values = {
    actor: actor?.displayName ?? translateText(language, 'push:deletedMember'),
    place: place?.locked === false ? place.name : translateText(language, 'push:lockedPlace'),
    tour: tourTitle ?? '',
  };
  const sentenceKey = submissionType ? `${type}.${submissionType}` : type;
  const sentence = translateText(language, `push:sentences.${sentenceKey}`, values);
  return {
    title: translateText(language, `push:titles.${type}`),
    body: replyExcerpt ? `${sentence}\n${replyExcerpt}` : sentence,
  };
}
