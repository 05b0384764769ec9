import isEqual from 'fast-deep-equal';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Notification } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNotificationText } from '../../../hooks/useNotificationText';
import { useIsLargeText, useStyles, type Theme } from '../../../styles';
import { joinTextParts } from '../../../utils/fillTemplate';
import { useTranslatedNotification } from '../hooks/useTranslatedNotification';
import { ActorAvatar } from './ActorAvatar';
import { SwipeableCard } from './SwipeableCard';
import { TargetThumbnail } from './TargetThumbnail';

export interface RowHandlers {
  onOpen(notification: Notification): void;
  onDismiss(notification: Notification): void;
  onShowActions(notification: Notification): void;
}

interface NotificationRowProps extends RowHandlers {
  notification: Notification;
  relativeTime: string;
}

// Compared by value, because each refetch creates new objects for unchanged notifications.
export const NotificationRow = memo(function MemoizedRow({
  notification,
  relativeTime,
  onOpen,
  onDismiss,
  onShowActions,
}: NotificationRowProps): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatNumber } = useFormatters();
  const { sentence, reason } = useNotificationText()(useTranslatedNotification(notification));
  const { type, actor, place, badgeId, xp, isRead } = notification;
  const details = [relativeTime, xp && t('xp', { xp: formatNumber(xp) })].filter(Boolean);

  return (
    <SwipeableCard
      label={[!isRead && t('unread'), joinTextParts(sentence), reason, ...details].filter(Boolean).join(', ')}
      isDismissed={notification.dismissed}
      onPress={() => onOpen(notification)}
      onLongPress={() => onShowActions(notification)}
      onDismiss={() => onDismiss(notification)}
    >
      <ActorAvatar type={type} actor={actor} />
      <View style={styles.text}>
        <AppText numberOfLines={type === 'reply' ? 3 : undefined}>
          {sentence.map(({ text, placeholder }, index) => (
            <Text key={index} style={placeholder !== null && placeholder !== 'excerpt' && styles.name}>
              {text}
            </Text>
          ))}
        </AppText>
        {reason !== '' && (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={3}>
            {reason}
          </AppText>
        )}
        <View style={styles.details}>
          {!isRead && <View style={styles.unreadDot} />}
          <AppText
            variant={isRead ? 'caption' : 'labelSmall'}
            color={isRead ? 'foregroundSecondary' : 'accent'}
            style={styles.detailText}
          >
            {details.join(' · ')}
          </AppText>
        </View>
      </View>
      {!isLargeText && <TargetThumbnail place={place} badgeId={badgeId} />}
    </SwipeableCard>
  );
}, isEqual);

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    text: { flex: 1, gap: spacing.space4 },
    name: { fontWeight: '700' },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.space6 },
    detailText: { flexShrink: 1 },
    unreadDot: { width: 7, height: 7, borderRadius: radii.radiusFull, backgroundColor: colors.accent },
  });
