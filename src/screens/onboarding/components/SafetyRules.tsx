import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ArchIllustration } from '../../../components/common/ArchIllustration';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { useTheme } from '../../../styles';
import { useHasIllustration } from '../useHasIllustration';
import { StepTitle } from './StepTitle';

const RULES = [
  { id: 'publicGround', icon: 'eye-outline' },
  { id: 'property', icon: 'hand-left-outline' },
  { id: 'noAccessAdvice', icon: 'lock-closed-outline' },
] as const;

export function SafetyRules(): React.JSX.Element {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const hasIllustration = useHasIllustration();
  return (
    <>
      {hasIllustration && (
        <View style={styles.illustration}>
          <ArchIllustration
            icon="camera-outline"
            color={colors.accent}
            containerColor={colors.accentContainer}
          />
        </View>
      )}
      <StepTitle overline={t('safety.overline')} title={t('safety.title')} />
      <Card style={styles.card}>
        {RULES.map(({ id, icon }) => (
          <View key={id} style={styles.rule}>
            <IconTile icon={icon} size={40} />
            <View style={styles.ruleText}>
              <AppText variant="titleMedium">{t(`safety.rules.${id}.title`)}</AppText>
              <AppText color="foregroundSecondary">{t(`safety.rules.${id}.message`)}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  card: { gap: 16, paddingVertical: 20 },
  rule: { flexDirection: 'row', gap: 12 },
  ruleText: { flex: 1, gap: 2 },
});
