import React from 'react';
import type { Comment } from '../../api/generatedApi';
import type { AppTextProps } from '../common/AppText';
import { TranslatedText } from './TranslatedText';

interface CommentTextProps extends Pick<AppTextProps, 'variant' | 'numberOfLines'> {
  comment: Comment;
}

export function CommentText({
  comment: { id, body, lang },
  ...textProps
}: CommentTextProps): React.JSX.Element {
  return <TranslatedText source={{ sourceId: id, field: 'body', text: body, lang }} {...textProps} />;
}
