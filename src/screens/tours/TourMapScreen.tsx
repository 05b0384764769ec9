import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListedPlace } from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { TourFallback } from './components/TourFallback';
import { TourMap } from './components/TourMap';
import { TourPlaceRow } from './components/TourPlaceRow';
import { useTour } from './hooks/useTour';
import { getTourLegs } from './tourLegs';

export function TourMapScreen({ route }: RootScreenProps<'TourMap'>): React.JSX.Element {
  const { t } = useTranslation('tours');
  const insets = useSafeAreaInsets();
  const { formatDistance } = useFormatters();
  const query = useTour(route.params.tourId);
  const { data: tour } = query;

  if (!tour) {
    return <TourFallback query={query} />;
  }
  const legs = getTourLegs(tour.places);
  const totalMeters = legs.reduce((sum, leg) => sum + leg.distanceMeters, 0);
  const hasAllLegs = legs.length > 0 && legs.length === tour.places.length - 1;

  function renderLeg(place: ListedPlace): React.JSX.Element | undefined {
    const leg = legs.find(({ from }) => from.id === place.id);
    return (
      leg && (
        <View style={styles.leg}>
          <Icon name="arrow-down" size={13} color="accent" />
          <AppText variant="labelSmall" color="accent" style={styles.legText}>
            {t('map.leg', { distance: formatDistance(leg.distanceMeters) })}
          </AppText>
        </View>
      )
    );
  }

  return (
    <Screen>
      <StackHeader
        title={tour.title}
        subtitle={
          hasAllLegs
            ? t('map.total', { distance: formatDistance(totalMeters) })
            : t('placeCount', { count: tour.places.length })
        }
      />
      {tour.places.length > 0 && <TourMap places={tour.places} legs={legs} />}
      <ScrollView
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
      >
        <AppText variant="caption" color="foregroundSecondary" isCentered>
          {t('map.note')}
        </AppText>
        <Card padding="none" style={styles.card}>
          {tour.places.map((place, index) => (
            <View key={place.id}>
              <TourPlaceRow place={place} position={index + 1} />
              {renderLeg(place)}
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 10 },
  card: { paddingVertical: 6 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 28, paddingLeft: 57, paddingRight: 12 },
  legText: { flexShrink: 1 },
});
