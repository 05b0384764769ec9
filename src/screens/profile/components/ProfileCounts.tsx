import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberProfile } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';

/** Shows dashes until `profile` is known. */
export function ProfileCounts({ profile }: { profile?: MemberProfile }): React.JSX.Element {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormatters();
  const counts = [
    { key: 'places', count: profile?.placeCount },
    { key: 'photos', count: profile?.photoCount },
    { key: 'badges', count: profile?.badgeIds.length },
  ] as const;

  return (
    <View style={styles.row}>
      {counts.map(({ key, count }, index) => (
        <View key={key} accessible style={[styles.cell, index > 0 && styles.separated]}>
          <AppText variant="titleLarge">{count === undefined ? '–' : formatNumber(count)}</AppText>
          <AppText variant="caption" color="foregroundSecondary" isCentered maxFontSizeMultiplier={1.4}>
            {t(`card.${key}`, { count: count ?? 0 })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      marginTop: spacing.space4,
      paddingVertical: spacing.space10,
      borderRadius: radii.radius16,
      backgroundColor: colors.screenBackground,
    },
    cell: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.space4 },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.separator },
  });
