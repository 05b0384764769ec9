import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Tag } from '../../../components/common/Tag';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { PreviewFacts } from './PreviewFacts';

/** A downloaded region stores only thumbnails, so its preview has a small photo. */
export function RegionPreviewContent({ place }: { place: PlaceSummary }): React.JSX.Element {
  const { t } = useTranslation('map');
  return (
    <View style={styles.row}>
      <PlaceCover
        categoryId={place.categoryId}
        uri={place.cover?.url}
        blurhash={place.cover?.blurhash}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <CategoryLabel categoryId={place.categoryId} />
        <AppText variant="titleLarge" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {place.name}
        </AppText>
        <PreviewFacts place={place} />
        <Tag tone="success" icon="checkmark-circle" label={t('preview.availableOffline')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  thumbnail: { width: 96, height: 96, borderRadius: 20 },
  // The margin keeps the text clear of the close button.
  text: { flex: 1, gap: 4, marginRight: 32 },
});
