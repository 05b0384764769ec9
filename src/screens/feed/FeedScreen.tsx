import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedItemType } from '../../api/generatedApi';
import { useSession } from '../../auth/useSession';
import { useSignInGate } from '../../auth/useSignInGate';
import { EmptyState } from '../../components/common/EmptyState';
import { TabHeader } from '../../components/layout/TabHeader';
import { Screen } from '../../components/layout/Screen';
import { FeedFilter } from './components/FeedFilter';
import { FeedList } from './components/FeedList';

export function FeedScreen(): React.JSX.Element {
  const { t } = useTranslation(['feed', 'common']);
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();
  const [type, setType] = useState<FeedItemType>();

  return (
    <Screen>
      <TabHeader title={t('title')} overline={t('overline')} />
      {user ? (
        <>
          <FeedFilter type={type} onChange={setType} />
          <FeedList key={type} type={type} onClearFilter={() => setType(undefined)} />
        </>
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('visitor.title')}
          message={t('visitor.message')}
          action={{ label: t('common:actions.signIn'), onPress: () => requireSignIn('feed') }}
        />
      )}
    </Screen>
  );
}
