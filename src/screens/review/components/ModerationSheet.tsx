import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Removal, ReportTargetType } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { createTextRule } from '../../../components/form/formRules';
import { FormTextField } from '../../../components/form/FormTextField';

interface ModerationSheetProps {
  isOpen: boolean;
  targetType: Exclude<ReportTargetType, 'comment'>;
  onConfirm: (removal: Removal) => void;
  onClose: () => void;
}

/** Confirms a removal or a suspension. The form outlives the sheet, so a failed request keeps the note. */
export function ModerationSheet({
  isOpen,
  targetType,
  onConfirm,
  onClose,
}: ModerationSheetProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { t: translateRules } = useTranslation(['submit', 'common']);
  const form = useForm({
    defaultValues: { note: '' },
    resolver: zodResolver(z.object({ note: createTextRule(translateRules, limits.Removal.note) })),
  });

  const submitNote = form.handleSubmit(({ note }) => {
    onClose();
    onConfirm({ note: note || null });
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`report.confirmTitles.${targetType}`)}
      subtitle={t(`report.confirmMessages.${targetType}`)}
      onClose={onClose}
      footer={<Button label={t(`report.uphold.${targetType}`)} variant="danger" onPress={submitNote} />}
    >
      <FormProvider {...form}>
        <FormTextField<{ note: string }>
          name="note"
          label={t('report.note')}
          multiline
          isOptional
          characterLimit={limits.Removal.note.maxLength}
        />
      </FormProvider>
    </Sheet>
  );
}
