import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FactChanges } from '../../../api/generatedApi';
import { FactField } from '../../../components/form/FactField';
import {
  createUpdateFormSchema,
  toUpdateFormValues,
  type FactName,
  type Facts,
} from '../../../components/form/updateForm';
import { EditSheet } from './EditSheet';

interface FactSheetProps {
  facts: Facts;
  name: FactName;
  onSave: (changes: FactChanges) => void;
  onClose: () => void;
}

export function FactSheet({ facts, name, onSave, onClose }: FactSheetProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const form = useForm({
    defaultValues: toUpdateFormValues(facts),
    resolver: zodResolver(createUpdateFormSchema(t)),
  });
  return (
    <EditSheet
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit(({ changes }) => onSave(changes))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FactField name={name} />
      </FormProvider>
    </EditSheet>
  );
}
