import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generatedLimits';
import { Field } from '../common/Field';
import { CategoryPicker } from '../place/CategoryPicker';
import { ConditionPicker } from '../place/ConditionPicker';
import { FormTextField } from './FormTextField';
import type { FactName, UpdateFormValues } from './updateForm';

/** The input for one fact of a place. Needs a `FormProvider`. */
export function FactField({ name }: { name: FactName }): React.JSX.Element {
  const { t } = useTranslation(['submit', 'place']);
  switch (name) {
    case 'name':
      return (
        <FormTextField<UpdateFormValues>
          name={name}
          label={t('fields.name')}
          autoCapitalize="words"
          characterLimit={limits.PlaceInput.name.maxLength}
        />
      );
    case 'categoryId':
      return (
        <Controller<UpdateFormValues, 'categoryId'>
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <Field label={t('place:labels.category')} error={fieldState.error?.message}>
              <CategoryPicker selectedIds={value ? [value] : []} onPress={onChange} />
            </Field>
          )}
        />
      );
    case 'condition':
      return (
        <Controller<UpdateFormValues, 'condition'>
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <Field label={t('place:labels.condition')} error={fieldState.error?.message}>
              <ConditionPicker selectedConditions={value ? [value] : []} onPress={onChange} />
            </Field>
          )}
        />
      );
    case 'yearAbandoned':
      return (
        <FormTextField<UpdateFormValues>
          name={name}
          label={t('fields.yearAbandoned')}
          inputMode="numeric"
          maxLength={4}
          isOptional
        />
      );
    case 'description':
    case 'history':
      return (
        <FormTextField<UpdateFormValues>
          name={name}
          label={t(`fields.${name}`)}
          hint={t(`fields.${name}Hint`)}
          multiline
          isOptional={name === 'history'}
          characterLimit={limits.PlaceInput[name].maxLength}
        />
      );
  }
}
