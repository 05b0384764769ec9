import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { PressableScale } from '../../../components/common/PressableScale';
import { Skeleton } from '../../../components/common/Skeleton';
import { Tag } from '../../../components/common/Tag';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { MIN_TOUCH_SIZE, motion, useStyles, type Theme } from '../../../styles';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { SelectedPin } from '../hooks/useMarkerSelection';
import type { PreviewPlace } from '../hooks/usePreviewPlace';
import { PhotoCountTag, PreviewFacts } from './PreviewFacts';

const PHOTO_HEIGHT = 168;
const SHORT_PHOTO_HEIGHT = 88;
const THUMBNAIL_SIZE = 96;

interface PreviewCardProps extends PreviewPlace {
  pin: SelectedPin;
  onClose: () => void;
}

/** Shows what the pin already knows until the place has loaded. A region stores only thumbnails, so its card is compact. */
export function PreviewCard({
  pin,
  place,
  hasFailed,
  isFromRegion,
  onClose,
}: PreviewCardProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const height = useIsShortWindow() ? SHORT_PHOTO_HEIGHT : PHOTO_HEIGHT;
  const name = place?.name ?? pin.name ?? undefined;
  const categoryId = place?.categoryId ?? pin.categoryId;
  useAnnouncement(name);

  return (
    <Animated.View entering={FadeInDown.duration(motion.timing.duration)} style={styles.card}>
      <PressableScale
        aria-label={name ? t('preview.open', { name }) : t('preview.openUnnamed')}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: pin.id })}
        style={[styles.content, isFromRegion && styles.compactContent]}
      >
        {place || hasFailed ? (
          <PlaceCover
            categoryId={categoryId ?? 'other'}
            uri={place?.cover?.url}
            blurhash={place?.cover?.blurhash}
            style={isFromRegion ? styles.thumbnail : { height }}
          >
            {place && !isFromRegion && <PhotoCountTag place={place} />}
          </PlaceCover>
        ) : (
          <View style={{ height }}>
            <Skeleton height={height} radius={0} />
          </View>
        )}
        <View style={isFromRegion ? styles.compactBody : styles.body}>
          <View style={styles.text}>
            {categoryId && (
              <CategoryLabel
                categoryId={categoryId}
                detail={
                  place?.yearAbandoned && !isFromRegion
                    ? t('preview.abandoned', { year: place.yearAbandoned })
                    : null
                }
              />
            )}
            {name !== undefined && (
              <AppText variant="titleLarge" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {name}
              </AppText>
            )}
            {place && <PreviewFacts place={place} />}
            {isFromRegion && (
              <Tag tone="success" icon="checkmark-circle" label={t('preview.availableOffline')} />
            )}
            {hasFailed && <AppText color="foregroundSecondary">{t('preview.unavailable')}</AppText>}
            {!place && !hasFailed && <Skeleton width="70%" height={20} />}
          </View>
          {!isFromRegion && (
            <View style={styles.arrow}>
              <Icon name="arrow-forward" size={20} color="onAccent" />
            </View>
          )}
        </View>
      </PressableScale>
      <IconButton
        icon="close"
        label={t('preview.close')}
        variant={isFromRegion ? 'tonal' : 'overlay'}
        size={32}
        onPress={onClose}
        style={styles.close}
      />
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: { ...shadows.shadowHigh, borderRadius: radii.radius28, backgroundColor: colors.cardBackground },
    content: { overflow: 'hidden', borderRadius: radii.radius28 },
    body: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      padding: spacing.space16,
      paddingTop: spacing.space12,
    },
    compactContent: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      padding: spacing.space12,
    },
    compactBody: { flex: 1, flexDirection: 'row', marginRight: 32 },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.radius20 },
    text: { flex: 1, gap: spacing.space4 },
    arrow: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.accent,
    },
    close: { position: 'absolute', top: spacing.space12, right: spacing.space12 },
  });
