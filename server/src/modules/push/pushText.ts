import type { PushMessage } from '../../adapters/apns.js';
import type { Language } from '../../i18n/language.js';
import { translateText } from '../../i18n/translateText.js';
import type { Notification } from '../notifications/notifications.schemas.js';

function getPushBody(language: Language, notification: Notification): string {
  const { type, submissionType, actor, place, tourTitle, replyExcerpt, badgeId } = notification;
  if (badgeId) {
    return translateText(language, `achievements:badges.${badgeId}.name`);
  }
  const values = {
    actor: actor?.displayName ?? translateText(language, 'push:deletedMember'),
    place: place?.locked === false ? place.name : translateText(language, 'push:lockedPlace'),
    tour: tourTitle ?? '',
  };
  const sentenceKey = submissionType ? `${type}.${submissionType}` : type;
  const sentence = translateText(language, `push:sentences.${sentenceKey}`, values);
  return replyExcerpt ? `${sentence}\n${replyExcerpt}` : sentence;
}

export function getPushText(
  language: Language,
  notification: Notification,
): Pick<PushMessage, 'title' | 'body'> {
  return {
    title: translateText(language, `push:titles.${notification.type}`),
    body: getPushBody(language, notification),
  };
}
