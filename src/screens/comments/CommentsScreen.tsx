import React, { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorCode } from '../../api/apiError';
import type { Comment, CommentThread } from '../../api/generatedApi';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useTheme } from '../../styles';
import { CommentMenu } from './components/CommentMenu';
import { CommentsHeader } from './components/CommentsHeader';
import { Composer } from './components/Composer';
import { ThreadList } from './components/ThreadList';
import { useComposer } from './hooks/useComposer';
import { useThreads } from './hooks/useThreads';
import { listThreadComments, type CommentEntry } from './threads';

export function CommentsScreen({ route }: RootScreenProps<'Comments'>): React.JSX.Element {
  const { placeId, commentId, isComposing } = route.params;
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<CommentThread>>(null);
  const threads = useThreads(placeId, commentId);
  const composer = useComposer(placeId, () => listRef.current?.scrollToOffset({ offset: 0 }));
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const errorCode = getErrorCode(threads.query.error);
  const isPlaceAvailable = errorCode !== 'not_found' && errorCode !== 'pro_required';

  function editEntry({ write }: CommentEntry): void {
    const parent = listThreadComments(threads.query.data ?? []).find(
      ({ id, author }) => id === write.parentId && author,
    );
    composer.restoreWrite(write, parent ?? null);
  }

  return (
    <Screen background="cardBackground">
      <CommentsHeader placeId={placeId} />
      {/* The offset lets the keyboard cover the composer's safe-area padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(0, spacing.space12 - insets.bottom)}
        style={styles.body}
      >
        <ThreadList
          ref={listRef}
          threads={threads}
          highlightedId={commentId}
          onReply={composer.startReply}
          onOpenMenu={setMenuComment}
          onEditEntry={editEntry}
        />
        {(isPlaceAvailable || composer.text !== '') && (
          <Composer composer={composer} isAutoFocused={isComposing} />
        )}
      </KeyboardAvoidingView>
      <CommentMenu comment={menuComment} onReply={composer.startReply} onClose={() => setMenuComment(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
