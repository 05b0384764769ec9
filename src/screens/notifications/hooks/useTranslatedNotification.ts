import { skipToken } from '@reduxjs/toolkit/query';
import type { Notification } from '../../../api/generatedApi';
import { useTranslateTextQuery } from '../../../api/translationApi';
import { useLanguage } from '../../../hooks/useLanguage';

/** Replaces `replyExcerpt` with the reply in the viewer's language, once that has loaded. */
export function useTranslatedNotification(notification: Notification): Notification {
  const { targetId: sourceId, replyExcerpt: original, replyLang } = notification;
  const targetLang = useLanguage();
  const { currentData: translation } = useTranslateTextQuery(
    original && replyLang !== targetLang ? { sourceId, field: 'body', targetLang, original } : skipToken,
  );
  return { ...notification, replyExcerpt: translation?.text ?? original };
}
