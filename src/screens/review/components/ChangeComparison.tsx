import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FactChanges } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FACT_NAMES, type Facts } from '../../../components/form/updateForm';
import { useStyles, type Theme } from '../../../styles';
import { useFactText } from '../hooks/useFactText';
import { HighlightedText } from './HighlightedText';

export function ChangeComparison({
  facts,
  changes,
}: {
  facts: Facts;
  changes: FactChanges;
}): React.JSX.Element {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const getFactText = useFactText();
  return (
    <Card style={styles.card}>
      {FACT_NAMES.filter(name => name in changes).map(name => (
        <View key={name} style={styles.change}>
          <AppText role="heading" variant="titleMedium">
            {t(`facts.${name}`)}
          </AppText>
          <View style={name === 'description' || name === 'history' ? styles.stacked : styles.sideBySide}>
            <View accessible style={[styles.value, styles.before]}>
              <AppText variant="overline" color="foregroundSecondary">
                {t('facts.before')}
              </AppText>
              <AppText color="foregroundSecondary">{getFactText(facts, name)}</AppText>
            </View>
            <View accessible style={[styles.value, styles.after]}>
              <AppText variant="overline" color="success">
                {t('facts.after')}
              </AppText>
              <HighlightedText text={getFactText({ ...facts, ...changes }, name)} />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.space16 },
    change: { gap: spacing.space8 },
    stacked: { gap: spacing.space6 },
    sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.space6 },
    value: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '45%',
      gap: spacing.space2,
      padding: spacing.space12,
      borderRadius: radii.radius16,
    },
    before: { backgroundColor: colors.screenBackground },
    after: { backgroundColor: colors.successContainer },
  });
