import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProGate } from '../../auth/useProGate';
import { useSession } from '../../auth/useSession';
import { useStyles, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Logo } from '../common/Logo';
import { useSubscription, useSubscriptionSummary } from './useSubscription';

/** The member's plan with a way to manage it, or an invitation to subscribe. */
export function SubscriptionCard(): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isPro } = useSession();
  const { requirePro } = useProGate();
  const subscription = useSubscription().data?.subscription;
  const summary = useSubscriptionSummary(subscription);
  const canManage = isPro || subscription?.status === 'onHold';

  return (
    <View style={styles.card}>
      <Logo size={36} color="proAccent" />
      <View style={styles.text}>
        <AppText variant="titleMedium" color="onPro">
          {t('name')}
        </AppText>
        <AppText variant="caption" color="onProSecondary">
          {summary ?? (isPro ? t('summary.active') : t('headlines.general'))}
        </AppText>
      </View>
      {canManage ? (
        <Button
          label={t('card.manage')}
          accessibilityLabel={t('manage')}
          variant="proTonal"
          size="small"
          onPress={() => navigation.navigate('Subscription')}
        />
      ) : (
        <Button label={t('seePlans')} variant="pro" size="small" onPress={() => requirePro('general')} />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: 68,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.space12,
      padding: spacing.space12,
      paddingLeft: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: spacing.space2 },
  });
