import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CategoryId } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { type Theme, useIsLargeText, useStyles } from '../../../styles';

interface CardSummaryProps {
  title: string;
  details: string;
  categoryId?: CategoryId;
  coverUri?: string;
  blurhash?: string | null;
  onPress?: () => void;
  /** The status tag. */
  children: ReactNode;
}

export function CardSummary({
  title,
  details,
  categoryId = 'other',
  coverUri,
  blurhash,
  onPress,
  children,
}: CardSummaryProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (
        <PlaceCover categoryId={categoryId} uri={coverUri} blurhash={blurhash} style={styles.cover} />
      )}
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {details}
        </AppText>
        <View style={styles.status}>{children}</View>
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="foregroundSecondary" />
    </PressableScale>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.space12 },
    cover: { width: 68, height: 68, borderRadius: radii.radius16 },
    text: { flex: 1, gap: spacing.space2 },
    status: { flexDirection: 'row', marginTop: spacing.space2 },
  });
