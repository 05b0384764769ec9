import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProGate } from '../../../auth/useProGate';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProTag } from '../../../components/common/ProTag';
import { MIN_TOUCH_SIZE, useColumnCount, useStyles, type Theme } from '../../../styles';

const PRO_FILTERS = [
  { icon: 'calendar-outline', labelKey: 'filters.year' },
  { icon: 'images-outline', labelKey: 'filters.photoCount' },
  { icon: 'radio-outline', labelKey: 'filters.distance' },
  { icon: 'eye-off-outline', labelKey: 'filters.notVisited' },
] as const;
const GRID = { columnCounts: [2], fontSize: 14, columnPadding: 46, margin: 72 };

export function LockedProFilters(): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const columnCount = useColumnCount(
    PRO_FILTERS.map(({ labelKey }) => t(labelKey)),
    GRID,
  );
  const { requirePro } = useProGate();
  return (
    <PressableScale
      aria-label={t('filters.unlockLabel')}
      onPress={() => requirePro('filters')}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="titleMedium" color="onPro">
          {t('filters.more')}
        </AppText>
        <ProTag isLocked isOnDark />
        <View style={styles.action}>
          <AppText variant="labelLarge" color="proAccent">
            {t('filters.unlock')}
          </AppText>
          <Icon name="chevron-forward" size={14} color="proAccent" />
        </View>
      </View>
      <View style={styles.row}>
        {PRO_FILTERS.map(({ icon, labelKey }) => (
          <View key={labelKey} style={[styles.filter, columnCount === 1 && styles.fullWidth]}>
            <Icon name={icon} size={16} color="onProSecondary" />
            <AppText color="onProSecondary" style={styles.filterLabel}>
              {t(labelKey)}
            </AppText>
          </View>
        ))}
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.space12,
      marginTop: spacing.space4,
      padding: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.space8 },
    action: { flexDirection: 'row', alignItems: 'center', gap: spacing.space2, marginLeft: 'auto' },
    filter: {
      minHeight: MIN_TOUCH_SIZE,
      flexBasis: '40%',
      flexGrow: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space6,
      paddingHorizontal: spacing.space10,
      borderRadius: radii.radius12,
      backgroundColor: colors.proControlBackground,
    },
    fullWidth: { flexBasis: '100%' },
    filterLabel: { flexShrink: 1 },
  });
