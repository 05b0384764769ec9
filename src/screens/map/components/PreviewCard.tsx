import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { IconButton } from '../../../components/common/IconButton';
import { PressableScale } from '../../../components/common/PressableScale';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { motion, useStyles, type Theme } from '../../../styles';
import type { SelectedPin } from '../hooks/useMarkerSelection';
import type { PreviewPlace } from '../hooks/usePreviewPlace';
import { PreviewContent } from './PreviewContent';
import { RegionPreviewContent } from './RegionPreviewContent';

interface PreviewCardProps extends PreviewPlace {
  pin: SelectedPin;
  onClose: () => void;
}

/** Shows what the pin already knows until the place has loaded. */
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
  const name = place?.name ?? pin.name ?? undefined;
  useAnnouncement(name);

  return (
    <Animated.View entering={FadeInDown.duration(motion.timing.duration)} style={styles.card}>
      <PressableScale
        aria-label={name ? t('preview.open', { name }) : t('preview.openUnnamed')}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: pin.id })}
        style={styles.content}
      >
        {place && isFromRegion ? (
          <RegionPreviewContent place={place} />
        ) : (
          <PreviewContent
            name={name}
            categoryId={place?.categoryId ?? pin.categoryId}
            place={place}
            hasFailed={hasFailed}
          />
        )}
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
    close: { position: 'absolute', top: spacing.space12, right: spacing.space12 },
  });
