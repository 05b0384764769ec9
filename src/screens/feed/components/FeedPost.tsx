import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedItem } from '../../../api/generatedApi';
import { Tag } from '../../../components/common/Tag';
import { CommentText } from '../../../components/community/CommentText';
import { QuestionTag } from '../../../components/community/QuestionTag';
import { useFormatters } from '../../../hooks/useFormatters';
import { FoundPlace } from './FoundPlace';
import { PhotoStrip } from './PhotoStrip';
import { PlaceLink } from './PlaceLink';
import { PostFrame } from './PostFrame';

const COMMENT_LINE_COUNT = 6;

interface FeedPostProps {
  item: FeedItem;
}

export function FeedPost({ item }: FeedPostProps): React.JSX.Element {
  const { id, type, author, place, comment, photos, photoCount } = item;
  const { t } = useTranslation(['feed', 'comments']);
  const { navigate } = useNavigation();
  const time = useFormatters().formatRelativeTime(item.createdAt);
  const placeId = place.id;
  const openPlace = (): void => navigate('PlaceDetail', { placeId });
  const openPhoto = (photoId: string): void => navigate('PhotoViewer', { placeId, photoId });
  const openComment = (): void => navigate('Comments', { placeId, commentId: id });
  const authorProps = { author, name: author.displayName };

  if (type === 'place') {
    const tag = <Tag label={t('newFind')} tone="accent" icon="sparkles" />;
    return (
      <PostFrame {...authorProps} activity={t('activity.place', { time })} tag={tag} onPress={openPlace}>
        <FoundPlace place={place} onPress={openPlace} />
      </PostFrame>
    );
  }
  if (type === 'photos') {
    return (
      <PostFrame
        {...authorProps}
        activity={t('activity.photos', { count: photoCount, time })}
        onPress={() => openPhoto(photos[0].id)}
      >
        <PhotoStrip item={item} onPhotoPress={openPhoto} />
        <PlaceLink place={place} label={t('comments:openPlace', { name: place.name })} onPress={openPlace} />
      </PostFrame>
    );
  }
  return (
    <PostFrame
      {...authorProps}
      activity={t(`activity.${type}`, { time })}
      tag={type === 'question' && <QuestionTag />}
      onPress={openComment}
    >
      {comment && <CommentText comment={comment} numberOfLines={COMMENT_LINE_COUNT} />}
      <PlaceLink
        place={place}
        label={t('openComments', { name: place.name })}
        hasCommentCount
        onPress={openComment}
      />
    </PostFrame>
  );
}
