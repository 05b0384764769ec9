import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommentThread } from '../../../api/generatedApi';
import { TextLink } from '../../../components/common/TextLink';
import { useStyles, type Theme } from '../../../styles';
import { useReplies } from '../hooks/useReplies';
import {
  AVATAR_SIZE,
  CONNECTOR_WIDTH,
  REPLY_AVATAR_SIZE,
  REPLY_INDENT,
  ROW_PADDING,
  SCREEN_MARGIN,
} from '../layout';
import { CommentRow, type CommentHandlers } from './CommentRow';

interface ThreadProps extends CommentHandlers {
  thread: CommentThread;
  queuedReplies: ReactNode[];
}

export function Thread({ thread, queuedReplies, ...handlers }: ThreadProps): React.JSX.Element {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const { replies, earlierReplyCount, isFetching, isError, loadEarlierReplies } = useReplies(thread);
  const hasReplies = thread.replyCount + queuedReplies.length > 0;
  const idleLabel = isError ? t('repliesFailed') : t('earlierReplies', { count: earlierReplyCount });

  return (
    <View style={styles.thread}>
      <CommentRow comment={thread} hasReplies={hasReplies} {...handlers} />
      {hasReplies && (
        <View>
          {earlierReplyCount > 0 && (
            <TextLink
              label={isFetching ? t('loadingReplies') : idleLabel}
              onPress={loadEarlierReplies}
              style={styles.earlierReplies}
            />
          )}
          {replies.map(reply => (
            <CommentRow key={reply.id} comment={reply} {...handlers} />
          ))}
          {queuedReplies}
          <View style={styles.elbow} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    thread: { paddingVertical: spacing.space8 },
    earlierReplies: {
      alignSelf: 'flex-start',
      marginLeft: SCREEN_MARGIN + REPLY_INDENT,
      marginRight: SCREEN_MARGIN,
      paddingTop: spacing.space12,
      paddingBottom: spacing.space6,
    },
    elbow: {
      position: 'absolute',
      top: 0,
      left: SCREEN_MARGIN + (AVATAR_SIZE - CONNECTOR_WIDTH) / 2,
      width: spacing.space20,
      height: ROW_PADDING + (REPLY_AVATAR_SIZE + CONNECTOR_WIDTH) / 2,
      borderLeftWidth: CONNECTOR_WIDTH,
      borderBottomWidth: CONNECTOR_WIDTH,
      borderBottomLeftRadius: radii.radius12,
      borderColor: colors.separator,
    },
  });
