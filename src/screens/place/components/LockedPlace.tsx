import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGetPlaceSummaryQuery } from '../../../api/generatedApi';
import { useProGate } from '../../../auth/useProGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ProTag } from '../../../components/common/ProTag';
import { Footer } from '../../../components/layout/Footer';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Screen } from '../../../components/layout/Screen';
import { LockedCover } from '../../../components/place/LockedCover';
import { SafetyBanner } from '../../../components/place/SafetyBanner';
import { useHeroHeight } from '../layout';
import { PlacePanel } from './PlacePanel';

interface LockedPlaceProps {
  placeId: string;
  onUnlocked: () => void;
}

export function LockedPlace({ placeId, onUnlocked }: LockedPlaceProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const height = useHeroHeight();
  const { requirePro } = useProGate();
  const { data: summary } = useGetPlaceSummaryQuery({ id: placeId });

  return (
    <Screen background="cardBackground" edges={[]} statusBarStyle="light-content">
      <HeroHeader />
      <ScrollView>
        <LockedCover blurhash={summary && 'blurhash' in summary ? summary.blurhash : null} style={{ height }}>
          <Icon name="lock-closed" size={48} color="proAccent" />
        </LockedCover>
        <PlacePanel>
          <View style={styles.text}>
            <ProTag isLocked />
            <AppText role="heading" variant="headlineLarge">
              {t('locked.title')}
            </AppText>
            <AppText variant="bodyLarge" color="foregroundSecondary">
              {t('locked.message')}
            </AppText>
          </View>
          <SafetyBanner />
        </PlacePanel>
      </ScrollView>
      <Footer>
        <Button
          label={t('locked.unlock')}
          variant="proInverse"
          icon="lock-open-outline"
          onPress={() => requirePro('lockedPlace', onUnlocked)}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-start', gap: 8 },
});
