import React from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '../../../api/generatedApi';
import { NextPageFooter } from '../../../components/common/NextPageFooter';
import type { PagedListQuery } from '../../../components/common/pagedListQuery';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { useFormatters } from '../../../hooks/useFormatters';
import { groupByDay, type ListItem } from '../groupByDay';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { DayHeading } from './DayHeading';
import { NotificationRow, type RowHandlers } from './NotificationRow';

/** Lets the last row scroll clear of the snackbar. */
const SNACKBAR_CLEARANCE = 68;

interface NotificationListProps extends RowHandlers {
  query: PagedListQuery<Notification>;
  onMarkAllRead?: () => void;
}

/**
 * A `FlatList`, whose rows are in normal flow, so those below a collapsing row follow it on the UI thread.
 * `FlashList` positions its rows from JavaScript.
 */
export function NotificationList({
  query,
  onMarkAllRead,
  ...rowHandlers
}: NotificationListProps): React.JSX.Element {
  const refreshControl = useRefreshControl(query.refetch);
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
      data={groupByDay(query.data ?? [])}
      renderItem={renderItem}
      windowSize={7}
      onEndReached={query.loadNextPage}
      ListFooterComponent={<NextPageFooter query={query} />}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom + SNACKBAR_CLEARANCE }}
    />
  );
}
