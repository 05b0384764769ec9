import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import artwork from '../../../../assets/images/welcome.jpg';
import { PhotoPinShape } from '../../../components/map/PhotoPinShape';
import { PlacePin } from '../../../components/map/PlacePin';
import { type Theme, useStyles, useTheme } from '../../../styles';

const WIDTH = 276;
const HEIGHT = 304;
const CENTER = { cx: 138, cy: 184 };

const PARK_PATH = 'M120 0H276V96C240 112 204 70 160 92ZM196 262l54-6 6 48h-56Z';
const WATER_PATH = 'M0 0H196C176 30 190 62 158 84S70 84 0 72Z';
const STREETS_PATH =
  'M0 150H276M0 186H276M0 256H276M0 286H276M28 104V304M58 108V304M124 120V304M158 112V304M192 104V304M252 116V304';
const ROADS_PATH = 'M0 100C70 116 130 122 170 102S240 110 276 122M0 222H276M90 116V304M224 106L218 304';

const PINS = [
  { categoryId: 'industrial', left: 32, top: 118 },
  { categoryId: 'transport', left: 196, top: 200 },
  { categoryId: 'residential', left: 112, top: 240 },
] as const;

/** A drawn map of no real area, which needs neither tiles nor a position. */
export function NearbyIllustration(): React.JSX.Element {
  const { colors, categoryColors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.map}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={PARK_PATH} fill={colors.success} opacity={0.18} />
          <Path d={WATER_PATH} fill={colors.infoContainer} />
          <Path d={WATER_PATH} fill={colors.info} opacity={0.16} />
          <G fill="none">
            <Path d={STREETS_PATH} stroke={colors.segmentFill} strokeWidth={3} />
            <Path d={ROADS_PATH} stroke={colors.ratingFill} strokeWidth={5} opacity={0.3} />
          </G>
          <Circle
            {...CENTER}
            r={98}
            fill={colors.info}
            fillOpacity={0.08}
            stroke={colors.info}
            strokeOpacity={0.4}
          />
          <Circle {...CENTER} r={28} fill={colors.info} opacity={0.2} />
          <Circle {...CENTER} r={8} fill={colors.info} stroke={colors.cardBackground} strokeWidth={3} />
        </Svg>
        {PINS.map(({ categoryId, left, top }) => (
          <View key={categoryId} style={[styles.pin, { left, top }]}>
            <PlacePin categoryId={categoryId} />
          </View>
        ))}
        <View style={[styles.pin, styles.photoPin]}>
          <PhotoPinShape color={categoryColors.religious}>
            <Image source={artwork} style={styles.photo} />
          </PhotoPinShape>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      padding: 5,
      borderRadius: radii.radius20,
      borderTopLeftRadius: WIDTH / 2 + 5,
      borderTopRightRadius: WIDTH / 2 + 5,
      backgroundColor: colors.cardBackground,
      ...shadows.shadowMedium,
    },
    map: {
      borderRadius: radii.radius16,
      borderTopLeftRadius: WIDTH / 2,
      borderTopRightRadius: WIDTH / 2,
      backgroundColor: colors.controlBackground,
      overflow: 'hidden',
    },
    pin: { position: 'absolute' },
    photoPin: { left: 158, top: 68 },
    photo: { width: '100%', height: '100%' },
  });
