import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { BaseMap } from '../../../components/map/BaseMap';
import { PlacePin } from '../../../components/map/PlacePin';
import { useStyles, type Theme } from '../../../styles';
import { FrameMask } from './FrameMask';

/** The Alps, at a zoom of the tiles that ship with the app. */
const CAMERA = { lat: 47.3, lng: 12, zoom: 5 };
const MAP_HEIGHT = 360;
const FRAME_INSET = { x: 54, top: 64, bottom: 76 };
const BADGE_SIZE = 46;
/** Clears the rounded corner. */
const ATTRIBUTION_INSET = 20;
const PINS = [
  { categoryId: 'transport', left: '50%', top: '28%' },
  { categoryId: 'religious', left: '31%', top: '43%' },
  { categoryId: 'industrial', left: '68%', top: '47%' },
] as const;

export function RegionsIntro({ isLocked }: { isLocked: boolean }): React.JSX.Element {
  const { t } = useTranslation('regions');
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const frame = {
    left: FRAME_INSET.x,
    top: FRAME_INSET.top,
    right: width - FRAME_INSET.x,
    bottom: MAP_HEIGHT - FRAME_INSET.bottom,
  };

  return (
    <View style={styles.intro}>
      <View
        aria-hidden
        style={styles.illustration}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <BaseMap initialCamera={CAMERA} isInteractive={false} attributionInset={ATTRIBUTION_INSET} />
        {width > 0 && <FrameMask frame={frame} />}
        {PINS.map(({ categoryId, ...position }) => (
          <View key={categoryId} style={[styles.pin, position]}>
            <PlacePin categoryId={categoryId} />
          </View>
        ))}
        <View style={styles.badge}>
          <Icon name={isLocked ? 'lock-closed' : 'cloud-download'} color="onProAccent" />
        </View>
      </View>
      <AppText role="heading" variant="headlineMedium" isCentered>
        {t('intro.title')}
      </AppText>
      <AppText variant="bodyLarge" color="foregroundSecondary" isCentered style={styles.message}>
        {t('intro.message')}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    intro: { gap: spacing.space8 },
    illustration: {
      height: MAP_HEIGHT,
      marginBottom: spacing.space20,
      overflow: 'hidden',
      borderRadius: radii.radius28,
    },
    pin: { position: 'absolute' },
    badge: {
      position: 'absolute',
      bottom: FRAME_INSET.bottom - BADGE_SIZE / 2,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 3,
      borderRadius: radii.radiusFull,
      borderColor: colors.onOverlay,
      backgroundColor: colors.proAccent,
    },
    message: { paddingHorizontal: spacing.space20 },
  });
