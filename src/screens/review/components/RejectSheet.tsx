import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Rejection, RejectPreset, SubmissionType } from '../../../api/generatedApi';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { ReasonFields } from '../../../components/form/ReasonFields';
import { createReasonFormSchema } from '../../../components/form/reasonForm';

const PRESETS_BY_TYPE: Record<SubmissionType, RejectPreset[]> = {
  place: ['duplicate', 'entry_instructions', 'not_abandoned', 'unusable_photos', 'wrong_place', 'other'],
  photos: ['unusable_photos', 'wrong_place', 'entry_instructions', 'duplicate', 'other'],
  update: ['unverified', 'entry_instructions', 'other'],
};

interface RejectSheetProps {
  isOpen: boolean;
  submissionType: SubmissionType;
  /** Above 0, only that many photos are rejected and the others are approved. */
  rejectedPhotoCount: number;
  onConfirm: (rejection: Rejection) => void;
  onClose: () => void;
}

/** The form outlives the sheet, so the message is still there after a failed request. */
export function RejectSheet({
  isOpen,
  submissionType,
  rejectedPhotoCount,
  onConfirm,
  onClose,
}: RejectSheetProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { t: translateRules } = useTranslation(['submit', 'common']);
  const form = useForm({
    defaultValues: { reason: null, note: '' },
    resolver: zodResolver(createReasonFormSchema<RejectPreset>(translateRules)),
  });
  const isPartial = rejectedPhotoCount > 0;
  const title = isPartial ? t('rejection.photosTitle', { count: rejectedPhotoCount }) : t('rejection.title');

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={t('rejection.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t(isPartial ? 'rejection.confirmPartial' : 'rejection.confirm')}
          variant={isPartial ? 'success' : 'danger'}
          onPress={form.handleSubmit(rejection => onConfirm(rejection))}
        />
      }
    >
      <FormProvider {...form}>
        <ReasonFields
          label={title}
          options={PRESETS_BY_TYPE[submissionType].map(reason => ({
            reason,
            label: t(`rejection.presets.${reason}`),
          }))}
          noteLabel={t('rejection.note')}
          noteHint={t('rejection.noteHint')}
        />
      </FormProvider>
    </Sheet>
  );
}
