import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { Button } from '../../../components/common/Button';
import { Scrim } from '../../../components/common/Scrim';
import { Tag } from '../../../components/common/Tag';
import { CategoryIllustration } from '../../../components/place/CategoryIllustration';
import { ThemeProvider } from '../../../styles';
import { clamp } from '../../../utils/clamp';
import { canCompareYears } from '../../../api/groupPhotosByYear';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';
import { HERO_OVERLAP, useHeroHeight } from '../layout';
import { PhotoButton } from './PhotoButton';

interface PlaceHeroProps {
  place: Place;
}

export function PlaceHero({ place: { id, photos, categoryId } }: PlaceHeroProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const { width } = useWindowDimensions();
  const height = useHeroHeight();
  const { openThenAndNow } = usePlaceNavigation(id);
  const [pageIndex, setPageIndex] = useState(0);
  const total = photos.length;

  if (total === 0) {
    return <CategoryIllustration categoryId={categoryId} style={{ height }} />;
  }
  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={1}
        windowSize={3}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo, index }) => (
          <PhotoButton
            placeId={id}
            photo={photo}
            uri={photo.url}
            label={t('hero.photo', { position: index + 1, total, year: photo.takenYear })}
            style={{ width, height }}
          />
        )}
        showsHorizontalScrollIndicator={false}
      />
      <Scrim edge="top" height={130} />
      {canCompareYears(photos) && (
        <ThemeProvider scheme="light">
          <Button
            label={t('hero.thenAndNow')}
            icon="swap-horizontal"
            variant="floating"
            size="small"
            onPress={openThenAndNow}
            style={styles.compare}
          />
        </ThemeProvider>
      )}
      {total > 1 && (
        <Tag
          label={t('hero.position', { position: clamp(pageIndex + 1, 1, total), total })}
          tone="overlay"
          style={styles.position}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compare: { position: 'absolute', left: 16, bottom: HERO_OVERLAP + 14, maxWidth: '65%' },
  position: { position: 'absolute', right: 16, bottom: HERO_OVERLAP + 20 },
});
