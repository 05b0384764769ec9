import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE } from '../../styles';
import { Avatar, type AvatarUser } from '../common/Avatar';
import { PressableScale } from '../common/PressableScale';

interface AuthorAvatarProps {
  author: AvatarUser | null;
  size: number;
}

/** Opens the author's profile. */
export function AuthorAvatar({ author, size }: AuthorAvatarProps): React.JSX.Element {
  const { t } = useTranslation('comments');
  const { navigate } = useNavigation();
  if (!author) {
    return <Avatar user={null} size={size} />;
  }
  return (
    <PressableScale
      aria-label={t('openProfile', { name: author.displayName })}
      hitSlop={(MIN_TOUCH_SIZE - size) / 2}
      onPress={() => navigate('MemberProfile', { userId: author.id })}
    >
      <Avatar user={author} size={size} />
    </PressableScale>
  );
}
