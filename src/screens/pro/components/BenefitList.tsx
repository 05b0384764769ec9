import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import type { PaywallTrigger } from '../../../navigation/routes';
import { useStyles, type Theme } from '../../../styles';
import { BENEFIT_ICONS, listBenefits } from '../benefits';

export function BenefitList({ trigger }: { trigger: PaywallTrigger }): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  return (
    <View role="list">
      {listBenefits(trigger).map(benefit => (
        <View
          key={benefit}
          accessible
          role="listitem"
          style={[styles.row, benefit === trigger && styles.triggerRow]}
        >
          <Icon name={BENEFIT_ICONS[benefit]} size={20} color="proAccent" />
          <View style={styles.text}>
            <AppText variant="labelLarge" color={benefit === trigger ? 'proAccent' : 'onPro'}>
              {t(`benefits.${benefit}.title`)}
            </AppText>
            <AppText variant="caption" color="onProSecondary">
              {t(`benefits.${benefit}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      marginHorizontal: -spacing.space10,
      paddingHorizontal: spacing.space10,
      paddingVertical: spacing.space4,
    },
    triggerRow: {
      minHeight: 40,
      marginBottom: spacing.space2,
      borderRadius: radii.radius12,
      backgroundColor: colors.proControlBackground,
    },
    text: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.space12,
    },
  });
