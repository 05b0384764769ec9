import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Checkbox } from '../../../components/common/Checkbox';
import { type Theme, useStyles } from '../../../styles';
import { SafetyRules } from './SafetyRules';
import { StepLayout } from './StepLayout';

interface SafetyStepProps {
  isUnderstood: boolean;
  onUnderstoodChange(isUnderstood: boolean): void;
  onBack(): void;
  onContinue(): void;
}

export function SafetyStep({
  isUnderstood,
  onUnderstoodChange,
  onBack,
  onContinue,
}: SafetyStepProps): React.JSX.Element {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles(createStyles);
  const actions = (
    <>
      <Checkbox
        label={t('safety.understand')}
        labelVariant="titleMedium"
        isChecked={isUnderstood}
        onChange={onUnderstoodChange}
        style={[styles.checkbox, isUnderstood && styles.checked]}
      />
      <Button label={t('common:actions.continue')} isDisabled={!isUnderstood} onPress={onContinue} />
    </>
  );
  return (
    <StepLayout stepNumber={2} onBack={onBack} actions={actions}>
      <SafetyRules />
    </StepLayout>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    checkbox: {
      minHeight: 52,
      paddingHorizontal: spacing.space16,
      borderRadius: radii.radius16,
      backgroundColor: colors.cardBackground,
    },
    checked: { backgroundColor: colors.accentContainer },
  });
