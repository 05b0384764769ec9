import { differenceInDays } from 'date-fns/differenceInDays';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReviewItem } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';

const OVERDUE_DAYS = 3;

interface SubmissionItemProps {
  item: ReviewItem;
  onPress: () => void;
}

export function SubmissionItem({ item, onPress }: SubmissionItemProps): React.JSX.Element {
  const { t } = useTranslation(['review', 'submissions']);
  const styles = useStyles(createStyles);
  const { formatRelativeTime } = useFormatters();
  const { type, place, author, cover, photoCount, createdAt } = item;
  const categoryId = place?.categoryId ?? 'other';
  const isOverdue = differenceInDays(new Date(), createdAt) >= OVERDUE_DAYS;
  const detail =
    type === 'place' || type === 'photos'
      ? t(`submissions:content.${type}`, { count: photoCount })
      : t('submissions:types.update');

  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <PlaceCover
        categoryId={categoryId}
        uri={cover?.thumbnailUrl}
        blurhash={cover?.blurhash}
        style={styles.cover}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <CategoryLabel categoryId={categoryId} />
          <AppText variant="caption" color={isOverdue ? 'error' : 'foregroundSecondary'}>
            {formatRelativeTime(createdAt)}
          </AppText>
        </View>
        <AppText variant="titleMedium">{place?.name}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {t('byline', { author: author?.displayName ?? t('noAuthor'), detail })}
        </AppText>
        <View style={styles.tags}>
          {item.hasEntryInstructions && (
            <Tag
              tone="error"
              icon="warning-outline"
              label={t('queue.entryInstructions')}
              style={styles.tag}
            />
          )}
          {item.hasDuplicate && (
            <Tag tone="warning" icon="copy-outline" label={t('queue.duplicate')} style={styles.tag} />
          )}
          {item.isEdited && <Tag icon="create-outline" label={t('queue.edited')} style={styles.tag} />}
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.space12 },
    cover: { width: 80, height: 80, borderRadius: radii.radius16 },
    text: { flex: 1, gap: spacing.space2 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.space8,
    },
    tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.space4 },
    tag: { marginTop: spacing.space4 },
  });
