import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subscription } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Logo } from '../../../components/common/Logo';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';
import { BenefitList } from './BenefitList';

export function SubscriptionDetails({ subscription }: { subscription: Subscription }): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const { status, period, store } = subscription;
  const date = useFormatters().formatDate(subscription.periodEndsAt);
  return (
    <>
      {status !== 'renewing' && (
        <Banner
          tone={status === 'grace' || status === 'onHold' ? 'warning' : 'info'}
          title={t(`notice.${status}.title`, { date })}
          message={t(`notice.${status}.message`, { date })}
        />
      )}
      <View style={styles.card}>
        <View style={styles.header}>
          <Logo size={44} color="proAccent" />
          <View style={styles.title}>
            <AppText variant="overline" color="proAccent">
              {t('name')}
            </AppText>
            <AppText role="heading" variant="headlineMedium" color="onPro">
              {t(`plans.${period ?? 'granted'}.title`)}
            </AppText>
          </View>
        </View>
        <BenefitList trigger="general" />
      </View>
      <Card padding="rows">
        <RowGroup>
          <ListRow icon="calendar-outline" title={t(`subscription.dateLabels.${status}`)} value={date} />
          {store !== 'manual' && (
            <ListRow
              icon="card-outline"
              title={t('subscription.billedThrough')}
              value={t(`stores.${store}`)}
            />
          )}
        </RowGroup>
      </Card>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.space12,
      padding: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.space10 },
    title: { flex: 1, gap: spacing.space2 },
  });
