import { Image, StyleSheet, View } from 'react-native';
import viaduct from '../../../../assets/images/paywall-tours.jpg';
import wheel from '../../../../assets/images/paywall-wheel.jpg';
import seaForts from '../../../../assets/images/pro-card.jpg';
import { Icon } from '../../../components/common/Icon';
import { useStyles, type Theme } from '../../../styles';

const BADGE_SIZE = 56;

export function UnlockedArches(): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.arches}>
        <Image source={viaduct} style={styles.arch} />
        <Image source={seaForts} style={[styles.arch, styles.centerArch]} />
        <Image source={wheel} style={styles.arch} />
      </View>
      <View style={styles.badge}>
        <Icon name="lock-open" size={22} color="onProAccent" />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    illustration: { alignItems: 'center' },
    arches: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end', gap: spacing.space8 },
    arch: {
      flexShrink: 1,
      width: 100,
      height: 136,
      borderRadius: radii.radius16,
      borderTopLeftRadius: 50,
      borderTopRightRadius: 50,
    },
    centerArch: { width: 132, height: 176, borderTopLeftRadius: 66, borderTopRightRadius: 66 },
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -BADGE_SIZE / 2,
      borderWidth: 4,
      borderColor: colors.paywallBackground,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.proAccent,
    },
  });
