import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generatedLimits';
import { Field } from '../../../components/common/Field';
import { CategoryPicker } from '../../../components/place/CategoryPicker';
import { ConditionPicker } from '../../../components/place/ConditionPicker';
import type { PlaceFormValues } from '../placeForm';
import { FormTextField } from './FormTextField';

/** The fields that a submission and a suggested update share. Needs a `FormProvider`. */
export function FactFields(): React.JSX.Element {
  const { t } = useTranslation(['submit', 'place']);
  return (
    <>
      <FormTextField<PlaceFormValues>
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        characterLimit={limits.PlaceInput.name.maxLength}
      />
      <Controller<PlaceFormValues, 'categoryId'>
        name="categoryId"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field label={t('place:labels.category')} error={fieldState.error?.message}>
            <CategoryPicker selectedIds={value ? [value] : []} onPress={onChange} />
          </Field>
        )}
      />
      <Controller<PlaceFormValues, 'condition'>
        name="condition"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field label={t('place:labels.condition')} error={fieldState.error?.message}>
            <ConditionPicker selectedConditions={value ? [value] : []} onPress={onChange} />
          </Field>
        )}
      />
      <FormTextField<PlaceFormValues>
        name="yearAbandoned"
        label={t('fields.yearAbandoned')}
        inputMode="numeric"
        maxLength={4}
        isOptional
      />
      <FormTextField<PlaceFormValues>
        name="description"
        label={t('fields.description')}
        hint={t('fields.descriptionHint')}
        multiline
        characterLimit={limits.PlaceInput.description.maxLength}
      />
      <FormTextField<PlaceFormValues>
        name="history"
        label={t('fields.history')}
        hint={t('fields.historyHint')}
        multiline
        isOptional
        characterLimit={limits.PlaceInput.history.maxLength}
      />
    </>
  );
}
