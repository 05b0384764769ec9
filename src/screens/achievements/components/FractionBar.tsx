import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';

export function FractionBar({
  value,
  total,
  label,
}: {
  value: number;
  total: number;
  label: string;
}): React.JSX.Element {
  const { t } = useTranslation('achievements');
  return (
    <View style={styles.row}>
      <ProgressBar progress={value / total} label={label} color="success" style={styles.bar} />
      <AppText variant="caption" color="foregroundSecondary">
        {t('fraction', { value, total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { flex: 1 },
});
