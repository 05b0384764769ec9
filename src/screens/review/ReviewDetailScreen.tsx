import React from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyQueue } from './components/EmptyQueue';
import { ReportDetail } from './components/ReportDetail';
import { SubmissionDetail } from './components/SubmissionDetail';
import { useReviewSequence } from './hooks/useReviewSequence';

export function ReviewDetailScreen(props: RootScreenProps<'ReviewDetail'>): React.JSX.Element {
  const { t } = useTranslation('review');
  const { itemType, itemId } = props.route.params;
  const sequence = useReviewSequence(props);

  if (sequence.isFinished) {
    return (
      <Screen>
        <StackHeader />
        <EmptyQueue action={{ label: t('queue.back'), onPress: props.navigation.goBack }} />
      </Screen>
    );
  }
  return (
    <Screen>
      {itemType === 'report' ? (
        <ReportDetail key={itemId} id={itemId} sequence={sequence} />
      ) : (
        <SubmissionDetail key={itemId} id={itemId} type={itemType} sequence={sequence} />
      )}
    </Screen>
  );
}
