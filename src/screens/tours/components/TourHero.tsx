import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tour } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { ArcadeArtwork } from '../../../components/common/ArcadeArtwork';
import { PressableScale } from '../../../components/common/PressableScale';
import { Scrim } from '../../../components/common/Scrim';
import { HEADER_HEIGHT } from '../../../components/layout/HeroHeader';
import { AvatarStack } from './AvatarStack';
import { MemberSheet } from './MemberSheet';
import { TourCover } from './TourCover';

/** How far the content's rounded top edge covers the hero. */
export const PANEL_OVERLAP = 28;
const HEIGHT_BELOW_STATUS_BAR = 264;

interface TourHeroProps {
  tour: Tour;
}

export function TourHero({ tour }: TourHeroProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const insets = useSafeAreaInsets();
  const [isMemberSheetOpen, setIsMemberSheetOpen] = useState(false);
  const coverPlace = tour.places.find(place => !place.locked);

  return (
    <View
      style={[
        styles.hero,
        { minHeight: insets.top + HEIGHT_BELOW_STATUS_BAR, paddingTop: insets.top + HEADER_HEIGHT },
      ]}
    >
      {coverPlace ? (
        <TourCover isLarge place={coverPlace} style={StyleSheet.absoluteFill} />
      ) : (
        <ArcadeArtwork />
      )}
      <Scrim edge="top" height={insets.top + HEADER_HEIGHT} />
      <Scrim height={230} />
      <View style={styles.titles}>
        <AppText variant="overline" color="onOverlay">
          {tour.theme}
        </AppText>
        <AppText role="heading" variant="headlineLarge" color="onOverlay" maxFontSizeMultiplier={1.4}>
          {tour.title}
        </AppText>
      </View>
      <PressableScale
        aria-label={t('memberCount', { count: tour.members.length })}
        hitSlop={8}
        onPress={() => setIsMemberSheetOpen(true)}
      >
        <AvatarStack members={tour.members} />
      </PressableScale>
      <MemberSheet tour={tour} isOpen={isMemberSheetOpen} onClose={() => setIsMemberSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    paddingHorizontal: 20,
    paddingBottom: PANEL_OVERLAP + 16,
  },
  titles: { flex: 1, gap: 2 },
});
