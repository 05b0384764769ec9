import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useListCommentsQuery } from '../../../api/generatedApi';
import { AuthorAvatar } from '../../../components/community/AuthorAvatar';
import { CommentByline } from '../../../components/community/CommentByline';
import { CommentText } from '../../../components/community/CommentText';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

const COMMENT_COUNT = 2;

interface LatestCommentsProps {
  placeId: string;
}

/** A preview. Loading and errors show nothing here, because the Comments screen reports them. */
export function LatestComments({ placeId }: LatestCommentsProps): React.JSX.Element {
  const { navigate } = useNavigation();
  const blockedUserIds = useBlockedUserIds();
  const { data } = useCachedQuery(
    `latestComments/${placeId}`,
    useListCommentsQuery({ id: placeId, limit: COMMENT_COUNT }, { refetchOnMountOrArgChange: true }),
  );
  return (
    <>
      {data?.items.map(
        comment =>
          comment.author &&
          !blockedUserIds.has(comment.author.id) && (
            <Pressable
              key={comment.id}
              accessible={false}
              tabIndex={-1}
              onPress={() => navigate('Comments', { placeId, commentId: comment.id })}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <AuthorAvatar author={comment.author} size={36} />
              <View style={styles.content}>
                <CommentByline
                  name={comment.author.displayName}
                  createdAt={comment.createdAt}
                  kind={comment.kind}
                />
                <CommentText comment={comment} variant="bodyMedium" numberOfLines={3} />
              </View>
            </Pressable>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  pressed: { opacity: 0.7 },
  content: { flex: 1, gap: 2 },
});
