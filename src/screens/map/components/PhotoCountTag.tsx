import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { Tag } from '../../../components/common/Tag';

export function PhotoCountTag({ place }: { place: PlaceSummary }): React.JSX.Element | null {
  const { t } = useTranslation('map');
  const { photoCount: count, firstPhotoYear: firstYear, lastPhotoYear: lastYear } = place;
  if (count === 0) {
    return null;
  }
  const label =
    firstYear === lastYear
      ? t('preview.photosInYear', { count, year: firstYear })
      : t('preview.photosInYears', { count, firstYear, lastYear });
  return <Tag tone="overlay" icon="images-outline" label={label} style={styles.tag} />;
}

const styles = StyleSheet.create({ tag: { position: 'absolute', top: 12, left: 12, maxWidth: '75%' } });
