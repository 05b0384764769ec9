import React, { type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { AvatarUser } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { AuthorAvatar } from '../../../components/community/AuthorAvatar';

interface PostFrameProps {
  author: AvatarUser | null;
  name: string;
  activity: string;
  tag?: ReactNode;
  /** A shortcut for touch. `children` has a labelled control for the same target. */
  onPress(): void;
  children: ReactNode;
}

export function PostFrame({
  author,
  name,
  activity,
  tag,
  onPress,
  children,
}: PostFrameProps): React.JSX.Element {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.post, pressed && styles.pressed]}
    >
      <Card padding="compact" style={styles.card}>
        <View style={styles.header}>
          <AuthorAvatar author={author} size={36} />
          <View style={styles.details}>
            <View style={styles.titles}>
              <AppText variant="labelLarge" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" color="foregroundSecondary">
                {activity}
              </AppText>
            </View>
            {tag ? <View style={styles.tag}>{tag}</View> : null}
          </View>
        </View>
        {children}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  post: { marginHorizontal: 16, marginBottom: 8 },
  pressed: { opacity: 0.85 },
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  titles: { flexGrow: 1, flexBasis: 110 },
  name: { fontWeight: '700' },
  tag: { flexShrink: 1 },
});
