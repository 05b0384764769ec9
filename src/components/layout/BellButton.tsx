import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignInGate } from '../../auth/useSignInGate';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';

interface BellButtonProps {
  /** Uses the size and shadow of the map controls. */
  isFloating?: boolean;
}

export function BellButton({ isFloating }: BellButtonProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  const unreadCount = useUnreadCount();
  const label =
    unreadCount > 0 ? t('header.unreadNotifications', { count: unreadCount }) : t('header.notifications');
  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      variant={isFloating ? 'floating' : 'card'}
      size={isFloating ? 52 : undefined}
      onPress={() => requireSignIn('notifications', () => navigation.navigate('Notifications'))}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -3, right: -3 } });
