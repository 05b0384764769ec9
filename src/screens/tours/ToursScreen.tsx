import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/useSession';
import { useSignInGate } from '../../auth/useSignInGate';
import { EmptyState } from '../../components/common/EmptyState';
import { TabHeader } from '../../components/layout/TabHeader';
import { Screen } from '../../components/layout/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { TourList } from './components/TourList';

export function ToursScreen({ navigation, route }: TabScreenProps<'Tours'>): React.JSX.Element {
  const { t } = useTranslation(['tours', 'common']);
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();

  return (
    <Screen>
      <TabHeader overline={t('overline')} title={t('title')} />
      {user ? (
        <TourList
          role={route.params?.role ?? 'owner'}
          onRoleChange={role => navigation.setParams({ role })}
        />
      ) : (
        <EmptyState
          icon="trail-sign-outline"
          title={t('visitor.title')}
          message={t('visitor.message')}
          action={{ label: t('common:actions.signIn'), onPress: () => requireSignIn('tour') }}
          secondaryAction={{
            label: t('enterCode'),
            onPress: () => requireSignIn('tour', () => navigation.navigate('JoinTour')),
          }}
        />
      )}
    </Screen>
  );
}
