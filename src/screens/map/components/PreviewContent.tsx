import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CategoryId, PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Skeleton } from '../../../components/common/Skeleton';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { MIN_TOUCH_SIZE, useIsNarrowWindow, useStyles, type Theme } from '../../../styles';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { PhotoCountTag } from './PhotoCountTag';
import { PreviewFacts } from './PreviewFacts';

const PHOTO_HEIGHT = 168;
const SHORT_PHOTO_HEIGHT = 88;

interface PreviewContentProps {
  name: string | undefined;
  categoryId: CategoryId | undefined;
  place: PlaceSummary | undefined;
  hasFailed: boolean;
}

export function PreviewContent({
  name,
  categoryId,
  place,
  hasFailed,
}: PreviewContentProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const height = useIsShortWindow() ? SHORT_PHOTO_HEIGHT : PHOTO_HEIGHT;
  const isLoading = !place && !hasFailed;

  return (
    <>
      {isLoading ? (
        <Skeleton height={height} radius={0} />
      ) : (
        <PlaceCover
          categoryId={categoryId ?? 'other'}
          uri={place?.cover?.url}
          blurhash={place?.cover?.blurhash}
          style={{ height }}
        >
          {place && <PhotoCountTag place={place} />}
        </PlaceCover>
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          {categoryId && (
            <CategoryLabel
              categoryId={categoryId}
              detail={place?.yearAbandoned ? t('preview.abandoned', { year: place.yearAbandoned }) : null}
            />
          )}
          {name !== undefined && (
            <AppText variant="titleLarge" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
          )}
          {place && <PreviewFacts place={place} />}
          {hasFailed && <AppText color="foregroundSecondary">{t('preview.unavailable')}</AppText>}
          {isLoading && <Skeleton width="70%" height={20} />}
        </View>
        {isNarrowWindow ? (
          <Icon name="chevron-forward" size={18} color="accent" />
        ) : (
          <View style={styles.arrow}>
            <Icon name="arrow-forward" size={20} color="onAccent" />
          </View>
        )}
      </View>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    body: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      padding: spacing.space16,
      paddingTop: spacing.space12,
    },
    text: { flex: 1, gap: spacing.space4 },
    arrow: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.accent,
    },
  });
