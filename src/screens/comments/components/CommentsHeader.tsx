import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../../components/common/PressableScale';
import { Separator } from '../../../components/common/Separator';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { usePlace } from '../../../hooks/usePlace';

interface CommentsHeaderProps {
  placeId: string;
}

export function CommentsHeader({ placeId }: CommentsHeaderProps): React.JSX.Element {
  const { t } = useTranslation('comments');
  const { navigate } = useNavigation();
  const { data: place } = usePlace(placeId);
  return (
    <>
      <StackHeader
        title={place?.commentCount ? t('count', { count: place.commentCount }) : t('title')}
        subtitle={place?.name}
        buttonVariant="plain"
        trailing={
          place && (
            <PressableScale
              aria-label={t('openPlace', { name: place.name })}
              hitSlop={2}
              onPress={() => navigate('PlaceDetail', { placeId })}
            >
              <PlaceCover
                categoryId={place.categoryId}
                uri={place.cover?.thumbnailUrl}
                blurhash={place.cover?.blurhash}
                style={styles.cover}
              />
            </PressableScale>
          )
        }
      />
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({ cover: { width: 40, height: 40, borderRadius: 12 } });
