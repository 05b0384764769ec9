import isEqual from 'fast-deep-equal';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { TextLink } from '../../../components/common/TextLink';
import { CommentByline } from '../../../components/community/CommentByline';
import { CommentText } from '../../../components/community/CommentText';
import { CommentFrame } from './CommentFrame';

export interface CommentHandlers {
  highlightedId: string | undefined;
  onReply(comment: Comment): void;
  onOpenMenu(comment: Comment): void;
}

interface CommentRowProps extends CommentHandlers {
  comment: Comment;
  hasReplies?: boolean;
}

// Each keystroke in the composer renders the screen, which creates new objects for unchanged comments.
export const CommentRow = memo(function MemoizedRow({
  comment,
  hasReplies,
  highlightedId,
  onReply,
  onOpenMenu,
}: CommentRowProps): React.JSX.Element {
  const { t } = useTranslation('comments');
  const { author } = comment;
  const isReply = comment.parentId !== null;
  const frameProps = { author, isReply, hasReplies, isHighlighted: comment.id === highlightedId };

  if (!author) {
    return (
      <CommentFrame {...frameProps}>
        <AppText color="foregroundSecondary" style={styles.placeholder}>
          {t(comment.isDeleted ? 'placeholder.deleted' : 'placeholder.hidden')}
        </AppText>
      </CommentFrame>
    );
  }
  const name = author.displayName;
  return (
    <CommentFrame {...frameProps}>
      <View style={styles.header}>
        <View style={styles.byline}>
          <CommentByline name={name} createdAt={comment.createdAt} kind={comment.kind} />
        </View>
        <PressableScale
          aria-label={t('menu.open', { name })}
          hitSlop={13}
          onPress={() => onOpenMenu(comment)}
        >
          <Icon name="ellipsis-horizontal" size={18} color="foregroundSecondary" />
        </PressableScale>
      </View>
      <CommentText comment={comment} />
      {!isReply && (
        <TextLink
          label={t('reply')}
          accessibilityLabel={t('replyTo', { name })}
          color="foregroundSecondary"
          onPress={() => onReply(comment)}
          style={styles.replyLink}
        />
      )}
    </CommentFrame>
  );
}, isEqual);

const styles = StyleSheet.create({
  placeholder: { paddingVertical: 7, fontStyle: 'italic' },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  byline: { flex: 1 },
  replyLink: { alignSelf: 'flex-start', marginTop: 10 },
});
