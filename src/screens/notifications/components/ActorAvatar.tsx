import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../../api/generatedApi';
import { Avatar } from '../../../components/common/Avatar';
import { Logo } from '../../../components/common/Logo';
import { useStyles, type Theme } from '../../../styles';
import { TypeGlyph } from './TypeGlyph';

const AVATAR_SIZE = 46;

export function ActorAvatar({ type, actor }: Pick<Notification, 'type' | 'actor'>): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View>
      {type === 'badge' ? (
        <View style={styles.logo}>
          <Logo size={26} />
        </View>
      ) : (
        <Avatar user={actor} size={AVATAR_SIZE} />
      )}
      <View style={styles.glyph}>
        <TypeGlyph type={type} size={19} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    logo: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.accentContainer,
    },
    glyph: {
      position: 'absolute',
      right: -5,
      bottom: -6,
      padding: 2,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
  });
