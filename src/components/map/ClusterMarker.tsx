import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';
import { AppText } from '../common/AppText';
import { getClusterDiameter, type Cluster } from './markers/marker';
import { getRingSegments } from './markers/ringSegments';

const RING_WIDTH = 4;
const EDGE_WIDTH = 1.5;
const SEGMENT_GAP = 2;
const MAX_FONT_SIZE = 15;
/** The width of a bold digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

interface ClusterMarkerProps {
  cluster: Cluster;
  onPress?: () => void;
}

export function ClusterMarker({ cluster, onPress }: ClusterMarkerProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { MapMarker } = useServices().map;
  const { categoryColors, colors, scheme } = useTheme();
  const countText = useFormatters().formatNumber(cluster.placeCount);
  const diameter = getClusterDiameter(cluster.placeCount);
  const center = { cx: diameter / 2, cy: diameter / 2 };
  const ringRadius = diameter / 2 - EDGE_WIDTH - RING_WIDTH / 2;
  const coreRadius = ringRadius - RING_WIDTH / 2 - EDGE_WIDTH;
  const circumference = 2 * Math.PI * ringRadius;
  const segments = getRingSegments(cluster);
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const fontSize = Math.min(MAX_FONT_SIZE, (2 * coreRadius) / (countText.length * DIGIT_WIDTH_RATIO));

  return (
    <MapMarker
      position={cluster}
      width={diameter}
      height={diameter}
      anchor="center"
      contentKey={`${scheme}/${JSON.stringify(cluster.categoryCounts)}`}
      accessibilityLabel={t('markers.cluster', { count: cluster.placeCount })}
      onPress={onPress}
    >
      <View style={[styles.cluster, { width: diameter, height: diameter }]}>
        <Svg width={diameter} height={diameter} style={styles.ring}>
          <Circle {...center} r={diameter / 2} fill={colors.cardBackground} />
          {segments.map(({ categoryId, start, share }) => (
            <Circle
              key={categoryId}
              {...center}
              r={ringRadius}
              fill="none"
              stroke={categoryColors[categoryId]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[Math.max(share * circumference - gap, 0.5), circumference]}
              transform={`rotate(${start * 360 - 90} ${center.cx} ${center.cy})`}
            />
          ))}
          <Circle {...center} r={coreRadius} fill={colors.proBackground} />
        </Svg>
        <AppText variant="titleMedium" color="onPro" allowFontScaling={false} style={{ fontSize }}>
          {countText}
        </AppText>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  cluster: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
