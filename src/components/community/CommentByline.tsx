import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommentKind } from '../../api/generatedApi';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { QuestionTag } from './QuestionTag';

interface CommentBylineProps {
  name: string;
  createdAt: string | number;
  kind: CommentKind;
}

export function CommentByline({ name, createdAt, kind }: CommentBylineProps): React.JSX.Element {
  const { formatRelativeTime } = useFormatters();
  return (
    <View style={styles.byline}>
      <AppText variant="labelLarge" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="foregroundSecondary">
        {formatRelativeTime(createdAt)}
      </AppText>
      {kind === 'question' && <QuestionTag />}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  name: { flexShrink: 1, fontWeight: '700' },
});
