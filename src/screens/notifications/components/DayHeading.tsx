import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { Collapsible } from './Collapsible';

interface DayHeadingProps {
  dayStart: number;
  now: number;
  isDismissed: boolean;
  /** Adds the "Mark all read" link. */
  onMarkAllRead?: () => void;
}

export function DayHeading({
  dayStart,
  now,
  isDismissed,
  onMarkAllRead,
}: DayHeadingProps): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormatters();
  const ageDays = Math.max(0, differenceInCalendarDays(now, dayStart));
  return (
    <Collapsible isCollapsed={isDismissed}>
      <SectionHeader
        variant="overline"
        title={[t('today'), t('yesterday')][ageDays] ?? formatDate(dayStart)}
        action={onMarkAllRead && { label: t('markAllRead'), onPress: onMarkAllRead }}
        style={styles.heading}
      />
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 34, alignContent: 'center', paddingHorizontal: 20, paddingVertical: 8 },
});
