import React from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { avatarTints, useTheme } from '../../styles';
import { Icon } from './Icon';

export interface AvatarUser {
  id: string;
  displayName: string | null;
  avatarUrl: string | null;
}

interface AvatarProps {
  /** `null` stands for a visitor or a deleted account. */
  user: AvatarUser | null;
  size?: number;
  initialCount?: 1 | 2;
}

function getInitials(displayName: string, count: number): string {
  const words = displayName.trim().split(/\s+/).slice(0, count);
  // Array.from splits by code point, which keeps a surrogate pair intact.
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getTint(userId: string): (typeof avatarTints)[number] {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTints[checksum % avatarTints.length];
}

export function Avatar({ user, size = 44, initialCount = 2 }: AvatarProps): React.JSX.Element {
  const { colors } = useTheme();
  const tint = user
    ? getTint(user.id)
    : { background: colors.controlBackground, foreground: colors.foregroundSecondary };
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background },
      ]}
    >
      {user?.displayName ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.36, color: tint.foreground }]}
        >
          {getInitials(user.displayName, initialCount)}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.48} tint={tint.foreground} />
      )}
      {user?.avatarUrl ? <Image source={{ uri: user.avatarUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontWeight: '700' },
});
