import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../api/generatedApi';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { useNotificationText } from '../../../hooks/useNotificationText';
import { joinTextParts } from '../../../utils/fillTemplate';

interface NotificationActionSheetProps {
  notification: Notification;
  onMarkRead(notification: Notification): void;
  onDismiss(notification: Notification): void;
  onClose(): void;
}

/** The way to dismiss a row without a swipe. */
export function NotificationActionSheet({
  notification,
  onMarkRead,
  onDismiss,
  onClose,
}: NotificationActionSheetProps): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const { sentence } = useNotificationText()(notification);
  const markRead: SheetAction = {
    label: t('markRead'),
    icon: 'checkmark-done-outline',
    onPress: () => onMarkRead(notification),
  };
  const dismiss: SheetAction = {
    label: t('dismiss'),
    icon: 'trash-outline',
    onPress: () => onDismiss(notification),
  };
  return (
    <ActionSheet
      title={t(`types.${notification.type}.alertTitle`)}
      subtitle={joinTextParts(sentence)}
      actions={notification.isRead ? [dismiss] : [markRead, dismiss]}
      onClose={onClose}
    />
  );
}
