import { StyleSheet, View } from 'react-native';
import { type Theme, useStyles } from '../../styles';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

/** An accent glyph on a rounded square. */
export function IconTile({ icon, size = 56 }: IconTileProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentContainer },
  });
