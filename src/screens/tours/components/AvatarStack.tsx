import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Author } from '../../../api/generatedApi';
import { Avatar } from '../../../components/common/Avatar';
import { useStyles, type Theme } from '../../../styles';

const MAX_AVATAR_COUNT = 4;

interface AvatarStackProps {
  members: Author[];
}

export function AvatarStack({ members }: AvatarStackProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stack}>
      {members.slice(0, MAX_AVATAR_COUNT).map(member => (
        <View key={member.id} style={styles.ring}>
          <Avatar user={member} size={28} initialCount={1} />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    stack: { flexDirection: 'row', paddingLeft: spacing.space6 },
    ring: {
      marginLeft: -spacing.space6,
      borderWidth: 2,
      borderColor: colors.cardBackground,
      borderRadius: radii.radiusFull,
    },
  });
