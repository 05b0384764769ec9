import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { useTheme } from '../../../styles';
import type { Contributions, ContributionType } from '../hooks/useContributions';
import { ITEM_MARGIN } from './ContributionItem';

interface ContributionStatusProps {
  contributions: Contributions;
  type: ContributionType;
}

/** The loading, error and empty states at the end of the list. */
export function ContributionStatus({
  contributions,
  type,
}: ContributionStatusProps): React.JSX.Element | null {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const { items, error, isFetching, refetch } = contributions;

  if (isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.foregroundSecondary}
        style={styles.padded}
      />
    );
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={refetch} style={styles.banner} />;
  }
  return items.length > 0 ? null : (
    <View style={styles.padded}>
      <AppText color="foregroundSecondary" isCentered>
        {t(`member.empty.${type}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ padded: { padding: 32 }, banner: { margin: ITEM_MARGIN } });
