import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TourSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { useIsLargeText } from '../../../styles';
import { AvatarStack } from './AvatarStack';
import { TourCover } from './TourCover';

interface TourCardProps {
  tour: TourSummary;
}

export function TourCard({ tour }: TourCardProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [firstPlace, ...otherPlaces] = tour.firstPlaces;
  const summary = `${t('placeCount', { count: tour.placeIds.length })} · ${t('memberCount', { count: tour.memberCount })}`;

  return (
    <Card
      padding="none"
      accessibilityLabel={`${tour.title}, ${tour.theme}, ${summary}`}
      onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
      style={styles.card}
    >
      <View style={styles.mosaic}>
        <TourCover isLarge place={firstPlace} style={styles.mainCover} />
        {otherPlaces.length > 0 && (
          <View style={styles.sideCovers}>
            {otherPlaces.map(place => (
              <TourCover key={place.id} place={place} style={styles.sideCover} />
            ))}
          </View>
        )}
        <View style={styles.theme}>
          <Tag label={tour.theme} tone="overlay" />
        </View>
      </View>
      <View style={styles.caption}>
        <View style={styles.text}>
          <AppText variant="titleMedium">{tour.title}</AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {summary}
          </AppText>
        </View>
        {!isLargeText && <AvatarStack members={tour.firstMembers} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginBottom: 10, padding: 6 },
  mosaic: { height: 148, flexDirection: 'row', gap: 2, borderRadius: 18, overflow: 'hidden' },
  mainCover: { flex: 2 },
  sideCovers: { flex: 1, gap: 2 },
  sideCover: { flex: 1 },
  theme: { position: 'absolute', top: 8, left: 8, right: 8, alignItems: 'flex-start' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingBottom: 8 },
  text: { flex: 1 },
});
