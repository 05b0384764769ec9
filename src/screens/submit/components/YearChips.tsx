import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { TextField } from '../../../components/common/TextField';

const RECENT_YEAR_COUNT = 3;

interface YearChipsProps {
  label: string;
  /** `null` when the photos have no year, or different years. */
  year: number | null;
  error?: string;
  onChange: (year: number | null) => void;
}

export function YearChips({ label, year, error, onChange }: YearChipsProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const [isEarlierChosen, setIsEarlierChosen] = useState(false);
  const currentYear = new Date().getFullYear();
  const recentYears = Array.from({ length: RECENT_YEAR_COUNT }, (_, index) => currentYear - index);
  const isEarlier = isEarlierChosen || (year !== null && !recentYears.includes(year));

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {recentYears.map(recentYear => (
          <Chip
            key={recentYear}
            role="radio"
            label={String(recentYear)}
            isSelected={!isEarlier && year === recentYear}
            onPress={() => {
              setIsEarlierChosen(false);
              onChange(recentYear);
            }}
          />
        ))}
        <Chip
          role="radio"
          label={t('photos.earlier')}
          isSelected={isEarlier}
          onPress={() => setIsEarlierChosen(true)}
        />
      </View>
      {isEarlier && (
        <TextField
          label={label}
          isLabelHidden
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
          autoFocus={isEarlierChosen}
          value={String(year ?? '')}
          onChangeText={text => {
            setIsEarlierChosen(true);
            onChange(Number(text.replace(/\D/g, '')) || null);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
