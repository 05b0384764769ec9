import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common/Skeleton';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Screen } from '../../../components/layout/Screen';
import { useHeroHeight } from '../layout';
import { PlacePanel } from './PlacePanel';

export function PlaceSkeleton(): React.JSX.Element {
  const { t } = useTranslation('common');
  const heroHeight = useHeroHeight();
  return (
    <Screen background="cardBackground" edges={[]} style={styles.screen}>
      <HeroHeader />
      <View accessible role="progressbar" aria-busy aria-label={t('loading')}>
        <Skeleton height={heroHeight} radius={0} />
        <PlacePanel>
          <View style={styles.group}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="75%" height={28} />
            <Skeleton height={66} radius={20} />
            <Skeleton height={66} radius={16} />
          </View>
          <View style={styles.group}>
            <Skeleton width="25%" height={20} />
            <Skeleton />
            <Skeleton />
            <Skeleton width="60%" />
          </View>
        </PlacePanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { overflow: 'hidden' }, group: { gap: 12 } });
