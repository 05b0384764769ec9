import React from 'react';
import { FlatList, RefreshControl, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '../../../api/generatedApi';
import { NextPageFooter } from '../../../components/common/NextPageFooter';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../styles';
import { groupByDay, type ListItem } from '../groupByDay';
import { useCurrentTime } from '../hooks/useCurrentTime';
import type { ListPaging } from '../hooks/useNotificationList';
import { DayHeading } from './DayHeading';
import { NotificationRow, type RowHandlers } from './NotificationRow';

/** Lets the last row scroll clear of the snackbar. */
const SNACKBAR_CLEARANCE = 120;

interface NotificationListProps extends RowHandlers {
  notifications: Notification[];
  paging: ListPaging;
  onMarkAllRead?: () => void;
}

/**
 * A `FlatList`, whose rows are in normal flow, so those below a collapsing row follow it on the UI thread.
 * `FlashList` positions its rows from JavaScript.
 */
export function NotificationList({
  notifications,
  paging,
  onMarkAllRead,
  ...rowHandlers
}: NotificationListProps): React.JSX.Element {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { formatRelativeTime } = useFormatters();
  const now = useCurrentTime();

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): React.JSX.Element {
    return item.type === 'row' ? (
      <NotificationRow
        notification={item.notification}
        relativeTime={formatRelativeTime(item.notification.createdAt, now)}
        {...rowHandlers}
      />
    ) : (
      <DayHeading
        dayStart={item.dayStart}
        now={now}
        isDismissed={item.isDismissed}
        onMarkAllRead={index === 0 ? onMarkAllRead : undefined}
      />
    );
  }

  return (
    <FlatList
      data={groupByDay(notifications)}
      renderItem={renderItem}
      windowSize={7}
      onEndReached={paging.loadNextPage}
      ListFooterComponent={<NextPageFooter query={paging} />}
      refreshControl={
        <RefreshControl
          refreshing={paging.isRefreshing}
          onRefresh={paging.refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.cardBackground}
        />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + SNACKBAR_CLEARANCE }}
    />
  );
}
