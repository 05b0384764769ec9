import React from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../common/FieldError';
import { Radio } from '../common/Radio';
import { RowGroup } from '../common/RowGroup';
import { FormTextField } from './FormTextField';
import { NOTE_LIMITS, type ReasonFormValues } from './reasonForm';

interface ReasonFieldsProps {
  /** The accessibility label of the group. */
  label: string;
  options: { reason: string; label: string }[];
  noteLabel: string;
  noteHint?: string;
}

/** A list of preset reasons, and a note once one is chosen. Needs a `FormProvider`. */
export function ReasonFields({ label, options, noteLabel, noteHint }: ReasonFieldsProps): React.JSX.Element {
  const { field, fieldState } = useController<ReasonFormValues<string>, 'reason'>({ name: 'reason' });
  return (
    <>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(option => (
            <Radio
              key={option.reason}
              label={option.label}
              isSelected={field.value === option.reason}
              onSelect={() => field.onChange(option.reason)}
            />
          ))}
        </RowGroup>
        <FieldError message={fieldState.error?.message} />
      </View>
      {field.value !== null && (
        <FormTextField<ReasonFormValues<string>>
          name="note"
          label={noteLabel}
          hint={noteHint}
          multiline
          isOptional={field.value !== 'other'}
          characterLimit={NOTE_LIMITS.maxLength}
        />
      )}
    </>
  );
}
