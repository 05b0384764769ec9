import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useProGate } from '../../auth/useProGate';
import { useSession } from '../../auth/useSession';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ProNotice } from '../../components/pro/ProNotice';
import type { RootScreenProps } from '../../navigation/routes';
import { selectRegions } from '../../offline/regions/regionsSlice';
import { useAppSelector } from '../../store/hooks';
import { RegionRow } from './components/RegionRow';
import { RegionsIntro } from './components/RegionsIntro';
import { StorageCard } from './components/StorageCard';

export function OfflineRegionsScreen({ navigation }: RootScreenProps<'OfflineRegions'>): React.JSX.Element {
  const { t } = useTranslation('regions');
  const { isPro } = useSession();
  const { requirePro } = useProGate();
  const regions = useAppSelector(selectRegions);

  return (
    <Screen>
      <StackHeader largeTitle={t('title')} overline={t('overline')} />
      <ScrollView contentContainerStyle={styles.content}>
        <ProNotice />
        {regions.length === 0 ? (
          <RegionsIntro isLocked={!isPro} />
        ) : (
          <StorageCard versions={regions.flatMap(region => region.version ?? [])} />
        )}
        {[...regions].reverse().map(region => (
          <RegionRow key={region.id} region={region} />
        ))}
      </ScrollView>
      <Footer>
        <Button
          label={t(isPro ? 'newRegion' : 'intro.unlock')}
          icon={isPro ? 'add' : 'lock-open-outline'}
          variant={isPro ? 'primary' : 'proInverse'}
          onPress={() => requirePro('offlineRegions', () => navigation.navigate('DrawRegion'))}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: 16, paddingBottom: 24 } });
