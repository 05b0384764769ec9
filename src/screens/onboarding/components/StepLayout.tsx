import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useBackButton } from '../../../components/common/useBackButton';
import { Screen } from '../../../components/layout/Screen';
import { MIN_TOUCH_SIZE, type Theme, useStyles } from '../../../styles';

const STEP_NUMBERS = [1, 2, 3];

interface StepLayoutProps {
  stepNumber: number;
  onBack(): void;
  actions: ReactNode;
  children: ReactNode;
}

/** The actions scroll with the content, so on a small phone the notice is passed before it is confirmed. */
export function StepLayout({ stepNumber, onBack, actions, children }: StepLayoutProps): React.JSX.Element {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles(createStyles);
  useBackButton(true, onBack);
  return (
    <Screen edges={['top', 'bottom']}>
      <View style={styles.bar}>
        <IconButton icon="chevron-back" label={t('common:actions.back')} variant="card" onPress={onBack} />
        <View
          accessible
          role="img"
          aria-label={t('step', { number: stepNumber, total: STEP_NUMBERS.length })}
          style={styles.dots}
        >
          {STEP_NUMBERS.map(number => (
            <View key={number} style={[styles.dot, number === stepNumber && styles.activeDot]} />
          ))}
        </View>
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.space16 },
    dots: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.space6,
      marginRight: MIN_TOUCH_SIZE,
    },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outline, opacity: 0.5 },
    activeDot: { width: 22, backgroundColor: colors.accent, opacity: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.space16,
      paddingHorizontal: spacing.space20,
      paddingVertical: spacing.space10,
    },
    actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.space10 },
  });
