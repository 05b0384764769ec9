import React from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoProblem } from '../../offline/photos/usePhotoPicker';
import { useServices } from '../../services/ServicesContext';
import { Banner } from './Banner';
import { FieldError } from './FieldError';

interface PhotoProblemsProps {
  problems: PhotoProblem[];
  maxCount: number;
}

/** Explains the `problems` of `usePhotoPicker`, each kind once. */
export function PhotoProblems({ problems, maxCount }: PhotoProblemsProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const { links } = useServices();
  const settingsAction = { label: t('common:actions.openSettings'), onPress: () => links.openSettings() };
  return (
    <>
      {[...new Set(problems)].map(problem =>
        problem === 'limit' ? (
          <FieldError key={problem} message={t('photos.limit', { count: maxCount })} />
        ) : (
          <Banner
            key={problem}
            tone="error"
            title={t(`photoProblems.${problem}.title`, {
              count: problems.filter(other => other === problem).length,
            })}
            message={t(`photoProblems.${problem}.message`)}
            action={problem === 'permissionDenied' ? settingsAction : undefined}
          />
        ),
      )}
    </>
  );
}
