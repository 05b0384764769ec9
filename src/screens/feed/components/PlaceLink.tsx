import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProTag } from '../../../components/common/ProTag';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';

interface PlaceLinkProps {
  place: PlaceSummary;
  /** The accessibility label. */
  label: string;
  hasCommentCount?: boolean;
  onPress(): void;
}

export function PlaceLink({ place, label, hasCommentCount, onPress }: PlaceLinkProps): React.JSX.Element {
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormatters();
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.link}>
      <PlaceCover
        categoryId={place.categoryId}
        uri={place.cover?.thumbnailUrl}
        blurhash={place.cover?.blurhash}
        style={styles.cover}
      />
      <AppText variant="labelLarge" style={styles.name}>
        {place.name}
      </AppText>
      <View style={styles.trailing}>
        {place.proOnly && <ProTag />}
        <Icon
          name={hasCommentCount ? 'chatbubble-outline' : 'chevron-forward'}
          size={15}
          color="foregroundSecondary"
        />
        {hasCommentCount && (
          <AppText variant="caption" color="foregroundSecondary">
            {formatNumber(place.commentCount)}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space10,
      padding: spacing.space6,
      paddingRight: spacing.space12,
      borderRadius: radii.radius16,
      backgroundColor: colors.screenBackground,
    },
    cover: { width: 36, height: 36, borderRadius: radii.radius12 },
    name: { flex: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.space4 },
  });
