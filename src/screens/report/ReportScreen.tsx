import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportReason, ReportTargetType } from '../../api/generatedApi';
import { Button } from '../../components/common/Button';
import { RouteSheet } from '../../components/common/RouteSheet';
import { useGuardedClose } from '../../components/common/useGuardedClose';
import { ReasonFields } from '../../components/form/ReasonFields';
import { createReasonFormSchema, type ReasonWithNote } from '../../components/form/reasonForm';
import { useEnqueueWrite } from '../../hooks/useEnqueueWrite';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';

const REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  place: ['entry_instructions', 'not_abandoned', 'wrong_facts', 'owner_request', 'other'],
  photo: ['entry_instructions', 'wrong_place', 'copyright', 'offensive', 'owner_request', 'other'],
  comment: ['entry_instructions', 'spam', 'offensive', 'other'],
  member: ['entry_instructions', 'spam', 'offensive', 'other'],
};

export function ReportScreen({ route }: RootScreenProps<'Report'>): React.JSX.Element {
  const { t } = useTranslation('report');
  const { t: translateRules } = useTranslation(['submit', 'common']);
  const { targetType, targetId } = route.params;
  const isOnline = useIsOnline();
  const enqueueWrite = useEnqueueWrite();
  const form = useForm({
    defaultValues: { reason: null, note: '' },
    resolver: zodResolver(createReasonFormSchema<ReportReason>(translateRules)),
  });
  const { reason, note } = useWatch({ control: form.control });
  const title = t(`titles.${targetType}`);
  const closeSheet = useGuardedClose(Boolean(note));

  async function sendReport(values: ReasonWithNote<ReportReason>): Promise<void> {
    const message = t(isOnline ? 'sent' : 'queued');
    if (await enqueueWrite({ type: 'report', targetType, targetId, ...values }, message)) {
      closeSheet();
    }
  }

  return (
    <RouteSheet
      title={title}
      subtitle={t('subtitle')}
      canDragToClose={!note}
      footer={
        <Button
          label={t('send')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(sendReport)}
        />
      }
    >
      <FormProvider {...form}>
        <ReasonFields
          label={title}
          options={REASONS_BY_TARGET[targetType].map(option => ({
            reason: option,
            label: t(`reasons.${option}`),
          }))}
          noteLabel={t('note')}
          noteHint={reason === 'owner_request' ? t('ownerHint') : undefined}
        />
      </FormProvider>
    </RouteSheet>
  );
}
