import React from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export function QuestionTag(): React.JSX.Element {
  const { t } = useTranslation('comments');
  return <Tag label={t('question')} tone="info" icon="help-circle" />;
}
