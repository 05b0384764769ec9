import React from 'react';
import { StyleSheet } from 'react-native';
import type { ReviewItem } from '../../../api/generatedApi';
import { Card } from '../../../components/common/Card';
import { PressableScale } from '../../../components/common/PressableScale';
import { ReportActions } from './ReportActions';
import { ReportSummary } from './ReportSummary';
import { SubmissionItem } from './SubmissionItem';

interface QueueItemProps {
  item: ReviewItem;
  onPress: () => void;
}

export function QueueItem({ item, onPress }: QueueItemProps): React.JSX.Element {
  if (!item.report) {
    return <SubmissionItem item={item} onPress={onPress} />;
  }
  return (
    <Card style={styles.card}>
      <PressableScale onPress={onPress}>
        <ReportSummary report={item.report} place={item.place} author={item.author} maxCommentLines={5} />
      </PressableScale>
      <ReportActions key={item.id} report={item.report} size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
