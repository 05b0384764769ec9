import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Author, PlaceSummary, ReportCase } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Tag } from '../../../components/common/Tag';
import { PlaceCover } from '../../../components/place/PlaceCover';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';
import { useReportReasonText } from '../hooks/useReportReasonText';
import { HighlightedText } from './HighlightedText';

interface ReportSummaryProps {
  report: ReportCase;
  place: PlaceSummary | null;
  author: Author | null;
  maxCommentLines?: number;
}

/** What was reported, how often and why. */
export function ReportSummary({
  report,
  place,
  author,
  maxCommentLines,
}: ReportSummaryProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const { formatRelativeTime } = useFormatters();
  const getReasonText = useReportReasonText();
  const { targetType, comment, reportCount: count } = report;
  const authorName = author?.displayName ?? t('noAuthor');
  const image = targetType === 'photo' ? report.photo : place?.cover;
  const reasons = [...new Set(report.reports.map(({ reason }) => getReasonText(reason)))].join(', ');
  const reasonText = (
    <AppText variant="caption" color="foregroundSecondary">
      {t('report.reportedAs', { reasons })}
    </AppText>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="overline" color="foregroundSecondary">
          {t('report.overline', {
            target: t(`report.targets.${targetType}`),
            time: formatRelativeTime(report.createdAt),
          })}
        </AppText>
        {report.isHidden ? (
          <Tag tone="error" icon="eye-off-outline" label={t('report.hiddenCount', { count })} />
        ) : (
          <Tag tone="warning" icon="flag-outline" label={t('report.count', { count })} />
        )}
      </View>
      {targetType === 'comment' ? (
        <>
          <View style={styles.quote}>
            <AppText variant="caption" color="foregroundSecondary">
              {t('report.commentSource', { author: authorName, place: place?.name })}
            </AppText>
            <HighlightedText text={comment?.body ?? t('report.deleted')} numberOfLines={maxCommentLines} />
          </View>
          {reasonText}
        </>
      ) : (
        <View style={styles.target}>
          {place ? (
            <PlaceCover
              categoryId={place.categoryId}
              uri={image?.thumbnailUrl}
              blurhash={image?.blurhash}
              style={styles.cover}
            />
          ) : (
            <Avatar user={author} size={64} />
          )}
          <View style={styles.text}>
            <AppText variant="titleMedium">{place?.name ?? authorName}</AppText>
            {reasonText}
          </View>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    summary: { gap: spacing.space10 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.space4,
    },
    quote: {
      gap: spacing.space4,
      padding: spacing.space12,
      borderRadius: radii.radius12,
      backgroundColor: colors.screenBackground,
    },
    target: { flexDirection: 'row', alignItems: 'center', gap: spacing.space12 },
    cover: { width: 64, height: 64, borderRadius: radii.radius16 },
    text: { flex: 1, gap: spacing.space2 },
  });
