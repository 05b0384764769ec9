import React, { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TourInput } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { FormTextField } from '../../../components/form/FormTextField';

const SUGGESTED_THEME_IDS = ['industrial', 'railways', 'architecture', 'nature'] as const;

/** The theme is free text. A chip fills in a suggestion. */
export function ThemeField(): React.JSX.Element {
  const { t } = useTranslation('tours');
  const { field, fieldState } = useController<TourInput, 'theme'>({ name: 'theme' });
  const suggestions: string[] = SUGGESTED_THEME_IDS.map(themeId => t(`form.themes.${themeId}`));
  const [isCustom, setIsCustom] = useState(field.value !== '' && !suggestions.includes(field.value));

  function chooseSuggestion(theme: string): void {
    setIsCustom(false);
    field.onChange(theme);
  }

  function chooseCustomTheme(): void {
    if (!isCustom) {
      setIsCustom(true);
      field.onChange('');
    }
  }

  return (
    <>
      <Field label={t('form.theme')} error={isCustom ? undefined : fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('form.theme')} style={styles.chips}>
          {suggestions.map(theme => (
            <Chip
              key={theme}
              role="radio"
              label={theme}
              isSelected={!isCustom && theme === field.value}
              onPress={() => chooseSuggestion(theme)}
            />
          ))}
          <Chip role="radio" label={t('form.otherTheme')} isSelected={isCustom} onPress={chooseCustomTheme} />
        </View>
      </Field>
      {isCustom && (
        <FormTextField<TourInput>
          name="theme"
          label={t('form.customTheme')}
          characterLimit={limits.TourInput.theme.maxLength}
          autoFocus={field.value === ''}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
