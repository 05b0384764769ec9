import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { QueueStatusTag } from '../../../components/community/QueueStatusTag';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import type { CommentWrite } from '../../../offline/queue/writes/comment';
import { PostFrame } from './PostFrame';

interface QueuedPostProps {
  entry: QueueEntry<CommentWrite>;
}

export function QueuedPost({ entry }: QueuedPostProps): React.JSX.Element {
  const { t } = useTranslation(['feed', 'comments']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  const { placeId, kind, body } = entry.write;
  const openComments = (): void => navigate('Comments', { placeId });
  return (
    <PostFrame
      author={user}
      name={t('comments:you')}
      activity={t(`queued.${kind}`)}
      tag={<QueueStatusTag entry={entry} />}
      onPress={openComments}
    >
      <PressableScale hitSlop={10} onPress={openComments}>
        <AppText variant="bodyLarge" numberOfLines={3}>
          {body}
        </AppText>
      </PressableScale>
    </PostFrame>
  );
}
