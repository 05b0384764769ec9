import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '../../../components/layout/StackHeader';
import { type Theme, useStyles } from '../../../styles';

interface StepHeaderProps {
  title: string;
  step: 'location' | 'details';
  onBack?: () => void;
}

export function StepHeader({ step, ...headerProps }: StepHeaderProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const styles = useStyles(createStyles);
  return (
    <View>
      <StackHeader
        {...headerProps}
        subtitle={t(`steps.${step}`)}
        backIcon={step === 'location' ? 'close' : 'back'}
        buttonVariant="tonal"
      />
      <View aria-hidden style={styles.segments}>
        <View style={[styles.segment, styles.reached]} />
        <View style={[styles.segment, step === 'details' && styles.reached]} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    segments: {
      flexDirection: 'row',
      gap: spacing.space4,
      paddingHorizontal: spacing.space16,
      paddingTop: spacing.space4,
      paddingBottom: spacing.space10,
    },
    segment: {
      flex: 1,
      height: 4,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.controlBackground,
    },
    reached: { backgroundColor: colors.accent },
  });
