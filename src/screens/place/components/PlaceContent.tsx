import React, { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/generatedApi';
import { HEADER_HEIGHT, HeroHeader } from '../../../components/layout/HeroHeader';
import { Screen } from '../../../components/layout/Screen';
import { HERO_OVERLAP, useHeroHeight } from '../layout';
import { PlaceFooter } from './PlaceFooter';
import { PlaceHeaderActions } from './PlaceHeaderActions';
import { PlaceSections } from './PlaceSections';

interface PlaceContentProps {
  place: Place;
  /** When `place` was cached, if the server is unreachable. */
  savedAt: number | null;
}

export function PlaceContent({ place, savedAt }: PlaceContentProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const heroHiddenOffset = useHeroHeight() - HERO_OVERLAP - HEADER_HEIGHT - insets.top;
  const isOverPhoto = !isHeroHidden && place.photos.length > 0;

  return (
    <Screen background="cardBackground" edges={[]} statusBarStyle={isOverPhoto ? 'light-content' : undefined}>
      <HeroHeader title={place.name} isOpaque={isHeroHidden}>
        {place.status === 'approved' && (
          <PlaceHeaderActions place={place} variant={isHeroHidden ? 'plain' : 'overlay'} />
        )}
      </HeroHeader>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={event => setIsHeroHidden(event.nativeEvent.contentOffset.y > heroHiddenOffset)}
      >
        <PlaceSections place={place} savedAt={savedAt} />
      </ScrollView>
      <PlaceFooter place={place} />
    </Screen>
  );
}
