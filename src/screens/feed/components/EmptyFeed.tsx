import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { navigateToTab } from '../../../navigation/navigateToTab';

interface EmptyFeedProps {
  /** Set while a filter is active. */
  onClearFilter?: () => void;
}

export function EmptyFeed({ onClearFilter }: EmptyFeedProps): React.JSX.Element {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.explore'),
        icon: 'map-outline',
        onPress: () => navigateToTab(navigation, { screen: 'Map' }),
      }}
      secondaryAction={onClearFilter && { label: t('empty.showAll'), onPress: onClearFilter }}
    />
  );
}
