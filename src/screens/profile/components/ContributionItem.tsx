import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { ListedPlaceRow } from '../../../components/place/ListedPlaceRow';
import type { Contribution } from '../hooks/useContributions';

/** Half of the gap between two items. */
export const ITEM_MARGIN = 3;

export function ContributionItem({ item }: { item: Contribution }): React.JSX.Element {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  if ('locked' in item) {
    return (
      <Card padding="rows" style={styles.item}>
        <ListedPlaceRow
          place={item}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: item.id })}
        />
      </Card>
    );
  }
  return (
    <PressableScale
      aria-label={t('member.photoLabel', { name: item.placeName, year: item.takenYear })}
      onPress={() => navigation.navigate('PhotoViewer', { placeId: item.placeId, photoId: item.id })}
      style={styles.item}
    >
      <Photo uri={item.thumbnailUrl} blurhash={item.blurhash} style={styles.photo}>
        <Tag label={String(item.takenYear)} tone="overlay" style={styles.year} />
      </Photo>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: { margin: ITEM_MARGIN },
  photo: { aspectRatio: 1, borderRadius: 14 },
  year: { position: 'absolute', left: 6, bottom: 6 },
});
