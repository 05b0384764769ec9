import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BillingPlan } from '../../../services/billing';
import { useStyles, type Theme } from '../../../styles';
import { MONTHS_PER_YEAR } from '../planPricing';

export const PLAN_CARD_HEIGHT = 97;

interface PlanCardProps {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const { formatCurrency } = useFormatters();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <AppText variant="overline" color="onProAccent" maxFontSizeMultiplier={1.3}>
            {t('plans.saving', { percent: savingPercent })}
          </AppText>
        </View>
      )}
      <View style={styles.header}>
        <AppText variant="labelLarge" color="onPro" style={styles.name}>
          {t(`plans.${plan.period}.name`)}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={20}
          color={isSelected ? 'proAccent' : 'onProSecondary'}
        />
      </View>
      <AppText variant="headlineMedium" color="onPro">
        {plan.displayPrice}
      </AppText>
      <AppText variant="caption" color="onProSecondary">
        {plan.period === 'yearly'
          ? t('plans.yearly.detail', {
              price: formatCurrency(plan.price / MONTHS_PER_YEAR, plan.currencyCode),
            })
          : t('plans.monthly.detail')}
      </AppText>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: PLAN_CARD_HEIGHT,
      flexGrow: 1,
      minWidth: '45%',
      justifyContent: 'center',
      gap: spacing.space2,
      padding: spacing.space12,
      borderWidth: 2,
      borderColor: colors.proSeparator,
      borderRadius: radii.radius20,
    },
    selectedCard: { borderColor: colors.proAccent, backgroundColor: colors.proControlBackground },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.space4 },
    name: { flexGrow: 1, flexShrink: 1 },
    saving: {
      position: 'absolute',
      top: -spacing.space12,
      left: spacing.space12,
      paddingHorizontal: spacing.space8,
      paddingVertical: 3,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.proAccent,
    },
  });
