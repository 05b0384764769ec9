import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import type { MapViewProps } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectAnonymousProToken } from '../../store/sessionSlice';
import { useStyles, useTheme, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import {
  BUNDLED_NATIVE_ZOOM,
  createTileLayer,
  getSatelliteLayers,
  getStandardLayers,
  MAX_ZOOM,
  MIN_ZOOM,
} from './tileLayers';
import { useBundledTiles } from './useBundledTiles';
import { useRegionLayers } from './useRegionLayers';
import { useTileStyles } from './useTileStyles';

type ForwardedProps = Pick<
  MapViewProps,
  'ref' | 'initialCamera' | 'onViewportChange' | 'onPress' | 'children'
>;

interface BaseMapProps extends ForwardedProps {
  maxZoom?: number;
  isInteractive?: boolean;
  /** Has no effect without Pro. */
  isSatellite?: boolean;
  /** Lifts the attribution above a panel that covers the bottom of the map. */
  attributionInset?: number;
  onLayout?: ViewProps['onLayout'];
  style?: StyleProp<ViewStyle>;
}

/** A map in the current colour scheme. It fills its parent unless `style` gives it a size. */
export function BaseMap({
  maxZoom = MAX_ZOOM,
  isInteractive = true,
  isSatellite = false,
  attributionInset = 0,
  onLayout,
  style,
  ...mapViewProps
}: BaseMapProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { apiUrl, map } = useServices();
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const tileStyles = useTileStyles();
  const bundledSource = useBundledTiles()?.[scheme];
  const regionLayers = useRegionLayers(scheme);
  const satelliteToken = useAppSelector(state => (isSatellite ? selectAnonymousProToken(state) : null));

  const tileLayers = useMemo(
    () => [
      ...(bundledSource ? [createTileLayer(`bundled-${scheme}`, bundledSource, 0, BUNDLED_NATIVE_ZOOM)] : []),
      ...regionLayers,
      ...(satelliteToken ? getSatelliteLayers(apiUrl, satelliteToken) : getStandardLayers(apiUrl, scheme)),
    ],
    [apiUrl, bundledSource, regionLayers, satelliteToken, scheme],
  );

  return (
    <View style={[styles.container, style]} onLayout={onLayout}>
      <map.MapView
        {...mapViewProps}
        minZoom={MIN_ZOOM}
        maxZoom={maxZoom}
        tileLayers={tileLayers}
        backgroundColor={colors.controlBackground}
        isInteractive={isInteractive}
      />
      <View style={[styles.attribution, { bottom: attributionInset }]}>
        <AppText allowFontScaling={false} style={styles.attributionText}>
          {tileStyles?.[satelliteToken ? 'satellite' : scheme].attribution ?? t('attribution')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1, overflow: 'hidden' },
    attribution: {
      position: 'absolute',
      left: 0,
      maxWidth: '100%',
      paddingHorizontal: spacing.space4,
      borderTopRightRadius: radii.radius8,
      backgroundColor: colors.cardBackground,
      opacity: 0.75,
      pointerEvents: 'none',
    },
    attributionText: { fontSize: 10, lineHeight: 14 },
  });
