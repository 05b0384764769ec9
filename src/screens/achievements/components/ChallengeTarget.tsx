import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Challenge } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { LockedCover } from '../../../components/place/LockedCover';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { themes, useStyles, type Theme } from '../../../styles';

interface ChallengeTargetProps {
  target: Challenge['targets'][number];
  width: number;
}

export function ChallengeTarget({
  target: { place, isCompleted },
  width,
}: ChallengeTargetProps): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const styles = useStyles(createStyles);
  const openPlace = useOpenPlace();
  const distanceText = useDistanceText(place);
  const name = usePlaceName()(place);

  return (
    <PressableScale
      aria-label={isCompleted ? t('challenge.completedTarget', { name }) : undefined}
      onPress={() => openPlace(place)}
      style={[styles.tile, { width }]}
    >
      {place.locked ? (
        <LockedCover blurhash={place.blurhash} style={styles.cover} />
      ) : (
        <PlaceCover
          categoryId={place.categoryId}
          uri={place.cover?.thumbnailUrl}
          blurhash={place.cover?.blurhash}
          style={styles.cover}
        >
          {isCompleted && (
            <View style={[StyleSheet.absoluteFill, styles.completed]}>
              <View style={styles.check}>
                <Icon name="checkmark" size={20} tint={themes.light.colors.success} />
              </View>
            </View>
          )}
          {!isCompleted && distanceText && (
            <Tag tone="overlay" label={distanceText} style={styles.distance} />
          )}
        </PlaceCover>
      )}
      <AppText variant="caption" numberOfLines={2}>
        {name}
      </AppText>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: { gap: spacing.space6 },
    cover: { height: 124, borderRadius: radii.radius16 },
    completed: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.modalBackdrop },
    check: {
      padding: spacing.space6,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.onOverlay,
    },
    distance: { position: 'absolute', left: spacing.space8, bottom: spacing.space8 },
  });
