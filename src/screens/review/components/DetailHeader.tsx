import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewItemType } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { StackHeader } from '../../../components/layout/StackHeader';
import type { ReviewSequence } from '../hooks/useReviewSequence';

interface DetailHeaderProps {
  itemType: ReviewItemType;
  subtitle?: string;
  sequence: ReviewSequence;
}

export function DetailHeader({ itemType, subtitle, sequence }: DetailHeaderProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { position, itemCount } = sequence;
  return (
    <StackHeader
      title={t(`detail.titles.${itemType}`)}
      subtitle={subtitle}
      trailing={
        position > 0 && (
          <AppText variant="labelLarge" color="foregroundSecondary" maxFontSizeMultiplier={1.4}>
            {t('detail.position', { position, total: Math.max(position, itemCount) })}
          </AppText>
        )
      }
    />
  );
}
