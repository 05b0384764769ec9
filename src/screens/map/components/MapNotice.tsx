import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { TextLink } from '../../../components/common/TextLink';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import type { MapMarkersResult } from '../../../components/map/markers/useMapMarkers';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppDispatch } from '../../../store/hooks';
import { filtersChanged, NO_FILTERS } from '../../../store/mapSlice';
import { useStyles, useTheme, type Theme } from '../../../styles';

interface Notice {
  message: string;
  /** Without one, a spinner is shown. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface MapNoticeProps {
  source: MapMarkersResult;
  isEmpty: boolean;
  hasFilters: boolean;
  onZoomOut: () => void;
}

function useNotice({ source, isEmpty, hasFilters, onZoomOut }: MapNoticeProps): Notice | null {
  const { t } = useTranslation(['map', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  // The delay keeps a fast response from flashing the spinner.
  const isSlow = useDebouncedValue(source.status) === 'loading';

  const retryAction = { label: t('common:actions.retry'), onPress: source.retry };
  if (source.offlineRegions.length > 0) {
    const name = source.offlineRegions.map(region => region.name).join(', ');
    return {
      icon: 'cloud-offline-outline',
      message: t('notices.offlineRegion', { name }),
      action: isOnline ? retryAction : undefined,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      message: t(isEmpty ? 'notices.offlineEmpty' : 'notices.offline'),
    };
  }
  if (source.status === 'failed') {
    return { icon: 'alert-circle-outline', message: t('notices.error'), action: retryAction };
  }
  if (source.status === 'loading') {
    return isSlow ? { message: t('notices.loading') } : null;
  }
  if (isEmpty && hasFilters) {
    const action = { label: t('filters.reset'), onPress: () => dispatch(filtersChanged(NO_FILTERS)) };
    return { icon: 'options-outline', message: t('notices.noMatches'), action };
  }
  const action = { label: t('controls.zoomOut'), onPress: onZoomOut };
  return isEmpty ? { icon: 'map-outline', message: t('notices.empty'), action } : null;
}

export function MapNotice(props: MapNoticeProps): React.JSX.Element | null {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const notice = useNotice(props);
  useAnnouncement(notice?.icon && notice.message);
  if (!notice) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {notice.icon ? (
        <Icon name={notice.icon} size={16} color="onForeground" />
      ) : (
        <ActivityIndicator aria-label={notice.message} color={colors.onForeground} />
      )}
      <AppText variant="labelLarge" color="onForeground" maxFontSizeMultiplier={1.4} style={styles.message}>
        {notice.message}
      </AppText>
      {notice.action && <TextLink {...notice.action} color="inverseAccent" />}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      ...shadows.shadowMedium,
      minHeight: 36,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      marginHorizontal: spacing.space16,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
      borderRadius: radii.radius20,
      backgroundColor: colors.foreground,
    },
    message: { flexShrink: 1 },
  });
