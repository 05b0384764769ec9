import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvatarUser } from '../../../components/common/Avatar';
import { AuthorAvatar } from '../../../components/community/AuthorAvatar';
import { useStyles, type Theme } from '../../../styles';
import {
  AVATAR_GAP,
  AVATAR_SIZE,
  CONNECTOR_WIDTH,
  REPLY_AVATAR_SIZE,
  REPLY_INDENT,
  ROW_PADDING,
  SCREEN_MARGIN,
} from '../layout';

interface CommentFrameProps {
  author: AvatarUser | null;
  isReply: boolean;
  /** Draws the line from the avatar down to the replies. */
  hasReplies?: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function CommentFrame({
  author,
  isReply,
  hasReplies,
  isHighlighted,
  children,
}: CommentFrameProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}>
      <View style={styles.avatarColumn}>
        <AuthorAvatar author={author} size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE} />
        {hasReplies && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: AVATAR_GAP,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: ROW_PADDING,
    },
    reply: { paddingLeft: SCREEN_MARGIN + REPLY_INDENT },
    highlighted: { backgroundColor: colors.accentContainer },
    avatarColumn: { alignItems: 'center' },
    connector: {
      flex: 1,
      width: CONNECTOR_WIDTH,
      marginTop: spacing.space6,
      marginBottom: -ROW_PADDING,
      backgroundColor: colors.separator,
    },
    content: { flex: 1, gap: spacing.space2 },
  });
