import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProTag } from '../../../components/common/ProTag';
import { Scrim } from '../../../components/common/Scrim';
import { PlaceCover } from '../../../components/place/PlaceCover';

interface FoundPlaceProps {
  place: PlaceSummary;
  onPress(): void;
}

export function FoundPlace({ place, onPress }: FoundPlaceProps): React.JSX.Element {
  const { t } = useTranslation(['feed', 'place']);
  const facts = {
    category: t(`place:categories.${place.categoryId}`),
    condition: t(`place:conditions.${place.condition}`),
    year: place.yearAbandoned,
  };
  return (
    <PressableScale onPress={() => onPress()}>
      <PlaceCover
        categoryId={place.categoryId}
        uri={place.cover?.url}
        blurhash={place.cover?.blurhash}
        style={styles.cover}
      >
        <View>
          <Scrim height="100%" />
          <View style={styles.caption}>
            {place.proOnly && <ProTag />}
            <AppText variant="titleLarge" color="onOverlay">
              {place.name}
            </AppText>
            <AppText variant="caption" color="onOverlay">
              {t(place.yearAbandoned ? 'placeFactsWithYear' : 'placeFacts', facts)}
            </AppText>
          </View>
        </View>
      </PlaceCover>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 196, justifyContent: 'flex-end', borderRadius: 16 },
  caption: { alignItems: 'flex-start', gap: 2, padding: 14, paddingTop: 56 },
});
