import React, { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { BadgeId, CategoryId } from '../../api/generatedApi';
import { useTheme } from '../../styles';
import { Icon, type IconName } from '../common/Icon';

const VIEW_BOX = { width: 60, height: 70 };
const OUTER_ARCH = 'M0 30a30 30 0 0 1 60 0v27a13 13 0 0 1-13 13H13A13 13 0 0 1 0 57Z';
const INNER_ARCH = 'M4.5 30a25.5 25.5 0 0 1 51 0v26.5a9 9 0 0 1-9 9h-33a9 9 0 0 1-9-9Z';

/** `palette` names the category whose colour the badge borrows. */
const ARTWORK: Record<BadgeId, { icon: IconName; palette: CategoryId }> = {
  firstFind: { icon: 'flag', palette: 'residential' },
  timeKeeper: { icon: 'hourglass', palette: 'industrial' },
  chronicler: { icon: 'camera', palette: 'transport' },
  farAfield: { icon: 'earth', palette: 'civic' },
  firstLight: { icon: 'sunny', palette: 'medical' },
  surveyor: { icon: 'compass', palette: 'military' },
  cartographer: { icon: 'map', palette: 'other' },
  archivist: { icon: 'albums', palette: 'religious' },
  collector: { icon: 'grid', palette: 'leisure' },
  storyteller: { icon: 'chatbubbles', palette: 'civic' },
  critic: { icon: 'star', palette: 'industrial' },
  factChecker: { icon: 'shield-checkmark', palette: 'residential' },
  challenger: { icon: 'trophy', palette: 'medical' },
  guide: { icon: 'trail-sign', palette: 'military' },
  companion: { icon: 'people', palette: 'transport' },
  ambassador: { icon: 'paper-plane', palette: 'religious' },
};

interface BadgeArtworkProps {
  badgeId: BadgeId;
  isEarned?: boolean;
  width?: number;
}

/** Decorative: the caller supplies the name, `achievements:badges.<id>.name`. */
export function BadgeArtwork({
  badgeId,
  isEarned = true,
  width = VIEW_BOX.width,
}: BadgeArtworkProps): React.JSX.Element {
  const { colors, categoryColors } = useTheme();
  const gradientId = useId();
  const { icon, palette } = ARTWORK[badgeId];
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  const fill = isEarned ? categoryColors[palette] : colors.controlBackground;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={colors.onOverlay} stopOpacity={0.26} />
            <Stop offset="0.5" stopColor={colors.onOverlay} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.scrim} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.scrim} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        <Path d={OUTER_ARCH} fill={fill} />
        {isEarned && <Path d={OUTER_ARCH} fill={`url(#${gradientId})`} />}
        <Path
          d={INNER_ARCH}
          fill="none"
          stroke={isEarned ? colors.onOverlay : colors.outline}
          strokeOpacity={0.55}
          strokeDasharray={isEarned ? undefined : '3 3'}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.glyph, { paddingTop: width / 15 }]}>
        <Icon name={icon} size={width * 0.43} color={isEarned ? 'onAccent' : 'outline'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { alignItems: 'center', justifyContent: 'center' } });
