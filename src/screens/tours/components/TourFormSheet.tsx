import { zodResolver } from '@hookform/resolvers/zod';
import React, { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Tour, TourInput } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { Button } from '../../../components/common/Button';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { RouteSheet } from '../../../components/common/RouteSheet';
import { useDiscardGuard } from '../../../components/common/useDiscardGuard';
import { createTextRule } from '../../../components/form/formRules';
import { FormTextField } from '../../../components/form/FormTextField';
import { ThemeField } from './ThemeField';

interface TourFormSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  defaultValues: TourInput;
  /** Rejects with an API error, which the sheet shows. */
  saveTour: (input: TourInput) => Promise<Tour>;
  /** Must close the route. */
  onSaved: (tour: Tour) => void;
}

export function TourFormSheet({
  title,
  subtitle,
  submitLabel,
  defaultValues,
  saveTour,
  onSaved,
}: TourFormSheetProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const { t: translateRule } = useTranslation(['submit', 'common']);
  const [result, setResult] = useState<{ tour?: Tour; error?: unknown }>({});
  const schema = z.object({
    title: createTextRule(translateRule, limits.TourInput.title),
    theme: z
      .string()
      .trim()
      .min(1, t('form.themeRequired'))
      .pipe(createTextRule(translateRule, limits.TourInput.theme)),
  });
  const form = useForm<TourInput>({ defaultValues, resolver: zodResolver(schema) });
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(input =>
    saveTour(input).then(
      tour => setResult({ tour }),
      (error: unknown) => setResult({ error }),
    ),
  );

  useDiscardGuard(isDirty && !result.tour);
  // The route can close only after a render has lifted the guard.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (result.tour) {
      reportSaved(result.tour);
    }
  }, [result.tour]);

  return (
    <FormProvider {...form}>
      <RouteSheet
        title={title}
        subtitle={subtitle}
        canDragToClose={!isDirty}
        footer={
          <Button label={submitLabel} isLoading={isSubmitting || Boolean(result.tour)} onPress={submitForm} />
        }
      >
        <FormTextField<TourInput>
          name="title"
          label={t('form.title')}
          characterLimit={limits.TourInput.title.maxLength}
        />
        <ThemeField />
        <ErrorBanner error={result.error} />
      </RouteSheet>
    </FormProvider>
  );
}
