import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notification } from '../../api/generatedApi';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { RootScreenProps } from '../../navigation/routes';
import { NotificationActionSheet } from './components/NotificationActionSheet';
import { NotificationList } from './components/NotificationList';
import { useNotificationActions } from './hooks/useNotificationActions';
import { useNotificationList } from './hooks/useNotificationList';

const MAX_EXACT_COUNT = 99;

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const { exitingIds, dismissOne, dismissAll, markOneRead, markAllRead } = useNotificationActions();
  const query = useNotificationList(exitingIds);
  const openNotification = useOpenNotification();
  const unreadCount = useUnreadCount();
  const [selectedNotification, setSelectedNotification] = useState<Notification | null>(null);
  const notifications = query.data ?? [];
  const countText = unreadCount > MAX_EXACT_COUNT ? t('manyNew') : t('newCount', { count: unreadCount });

  return (
    <Screen>
      <StackHeader
        overline={unreadCount > 0 ? countText : t(query.data ? 'nothingNew' : 'overline')}
        largeTitle={t('title')}
        trailing={
          <>
            {notifications.length > 0 && (
              <Button
                label={t('dismissAll')}
                variant="tonal"
                size="small"
                onPress={() => dismissAll(notifications)}
              />
            )}
            <IconButton
              icon="options-outline"
              label={t('settings.title')}
              variant="card"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      {query.data && <OfflineBanner savedAt={query.savedAt} style={styles.banner} />}
      <QueryBoundary
        query={query}
        errorTitle={t('errorTitle')}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('browseFeed'),
              variant: 'tonal',
              onPress: () => navigateToTab(navigation, { screen: 'Feed' }),
            }}
            style={styles.empty}
          />
        }
      >
        {() => (
          <NotificationList
            query={query}
            onOpen={openNotification}
            onDismiss={dismissOne}
            onShowActions={setSelectedNotification}
            onMarkAllRead={unreadCount > 0 ? () => markAllRead(notifications) : undefined}
          />
        )}
      </QueryBoundary>
      {selectedNotification && (
        <NotificationActionSheet
          notification={selectedNotification}
          onMarkRead={markOneRead}
          onDismiss={dismissOne}
          onClose={() => setSelectedNotification(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginBottom: 4 },
  empty: { paddingBottom: 120 },
});
